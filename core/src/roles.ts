import { z } from "zod";

export const roleSchema = z.enum(["crew", "manager", "franchisee"]);
export type Role = z.infer<typeof roleSchema>;

export const signInMethodSchema = z.enum(["password", "pin"]);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

export type Ability =
  "capture" | "readLogs" | "readReports" | "takeOffLine" | "manage" | "manageTeam";

// Some need a password sign-in because a short PIN's hash on a phone can be guessed.
const ABILITIES: Record<Ability, { roles: Role[]; needsPassword: boolean }> = {
  capture: { roles: ["crew", "manager"], needsPassword: false },
  readLogs: { roles: ["crew", "manager", "franchisee"], needsPassword: false },
  readReports: { roles: ["manager", "franchisee"], needsPassword: false },
  takeOffLine: { roles: ["manager"], needsPassword: false },
  manage: { roles: ["manager"], needsPassword: true },
  manageTeam: { roles: ["manager", "franchisee"], needsPassword: true },
};

export function roleMay(role: Role, ability: Ability): boolean {
  return ABILITIES[ability].roles.includes(role);
}

export function may(who: { role: Role; method: SignInMethod }, ability: Ability): boolean {
  return (
    roleMay(who.role, ability) && (who.method === "password" || !ABILITIES[ability].needsPassword)
  );
}

/** The roles that each role may invite, remove and assign. */
export const MANAGED_ROLES: Record<Role, Role[]> = {
  crew: [],
  manager: ["crew", "manager"],
  franchisee: ["manager", "franchisee"],
};
