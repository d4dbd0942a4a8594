import type { Ability, Instant } from "@holdline/core";
import type { Transaction } from "#db/database.ts";
import { RESTAURANT_CHANGED } from "#db/signals.ts";
import { authorize, type Access, type Owned } from "./access.ts";
import type { Base } from "./base.ts";
import type { Caller } from "./caller.ts";

/**
 * Makes the transaction take its turn with the restaurant's other changes and its facts, and tells
 * the servers once it has committed. Gives the time at which its turn came.
 */
export async function lockForChange(
  { signals, clock }: Base,
  tx: Transaction,
  restaurantId: string,
): Promise<Instant> {
  await tx.run("select from restaurants where id = $1 for no key update", [restaurantId]);
  tx.afterCommit(() => signals.send(RESTAURANT_CHANGED, restaurantId));
  return clock.now();
}

/** A call whose path names a restaurant, or something that belongs to one. */
export type CallAbout = { caller: Caller; params: { id: string } };
export type Change = Access & { tx: Transaction; now: Instant };

export function changeRestaurant<Result>(
  parts: Base,
  { caller, params }: CallAbout,
  { ability, owned = "restaurant" }: { ability: Ability; owned?: Owned },
  apply: (change: Change) => Promise<Result>,
): Promise<Result> {
  return parts.db.transaction(async (tx) => {
    const checkAccess = () => authorize(tx, caller, ability, owned, params.id);
    const now = await lockForChange(parts, tx, (await checkAccess()).restaurantId);
    // Checked again, or two managers could remove each other at the same moment.
    return apply({ ...(await checkAccess()), tx, now });
  });
}
