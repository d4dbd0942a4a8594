import type { Membership, Role, SignIn, SignInMethod } from "@holdline/core";
import type { Secrets } from "./vault.ts";

export type Person = {
  id: string;
  name: string;
  email: string | null;
  method: SignInMethod;
  isSupport: boolean;
};

/** Whoever a fact is recorded for. */
export type Author = { id: string; name: string; role: Role };

export type AuthState = {
  person: Person | null;
  memberships: Membership[];
  /** Set on a shared device. */
  link: { restaurantId: string; restaurantName: string } | null;
  /** The open restaurant. At the PIN pad it is the linked one. */
  restaurantId: string | null;
  role: Role | null;
  deviceId: string | null;
};

export function stateOf(secrets: Secrets): AuthState {
  const { signIn, link, device } = secrets;
  const memberships = signIn?.memberships ?? [];
  const open = openMembership(secrets);
  return {
    person: signIn && {
      id: signIn.user.id,
      name: signIn.user.name,
      email: signIn.user.email,
      method: signIn.method,
      isSupport: signIn.user.supportStaff,
    },
    memberships,
    link: link && { restaurantId: link.restaurantId, restaurantName: link.restaurantName },
    restaurantId: (signIn ? open : link)?.restaurantId ?? null,
    role: open?.role ?? null,
    deviceId: device?.id ?? null,
  };
}

/** Those whose log and photos the phone may keep. */
export function visibleRestaurantIds({ memberships, link }: AuthState): string[] {
  return [...memberships, ...(link ? [link] : [])].map(({ restaurantId }) => restaurantId);
}

/** The same sign-in with the server's news, which must not close the restaurant that is open. */
export function withNews(secrets: Secrets, news: Partial<SignIn>): Secrets["signIn"] {
  const { signIn } = secrets;
  const chosenRestaurantId = openMembership(secrets)?.restaurantId ?? signIn?.chosenRestaurantId;
  return signIn && { ...signIn, ...news, chosenRestaurantId };
}

/** Until someone chooses, a shared device opens its own restaurant. An only restaurant is always open. */
function openMembership({ signIn, link }: Secrets): Membership | undefined {
  if (!signIn) return undefined;
  const { memberships, chosenRestaurantId = link?.restaurantId } = signIn;
  if (memberships.length === 1) return memberships[0];
  return memberships.find(({ restaurantId }) => restaurantId === chosenRestaurantId);
}
