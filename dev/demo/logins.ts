type WithPassword = { email: string; password: string };
export type DemoLogin = { role: string; name: string; pin?: string } & Partial<WithPassword>;

function account(mailbox: string): WithPassword {
  return { email: `${mailbox}@holdline.test`, password: "holdline-demo" };
}

export const DEMO_PEOPLE = {
  manager: { role: "manager", name: "Day Manager", ...account("manager"), pin: "1111" },
  nightManager: { role: "manager", name: "Night Manager", ...account("night"), pin: "2222" },
  grill: { role: "crew", name: "Grill Crew", ...account("crew"), pin: "3333" },
  prep: { role: "crew", name: "Prep Crew", pin: "4444" },
  franchisee: { role: "franchisee", name: "Demo Franchisee", ...account("franchisee") },
  support: { role: "support", name: "Demo Support", ...account("support") },
} satisfies Record<string, DemoLogin>;

export const DEMO_LOGINS: DemoLogin[] = Object.values(DEMO_PEOPLE);

/** The developer's own, so that the demo's day is theirs. */
export const DEMO_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
