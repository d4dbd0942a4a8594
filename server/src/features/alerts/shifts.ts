import { countedAt, earlierOf, type Instant, type Shift } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import type { LogEvent } from "#features/feature.ts";
import type { UserCaller } from "#http/caller.ts";

export type ShiftChange = {
  userId: string;
  /** Null means each restaurant where they are crew or a manager. */
  restaurantId: string | null;
  onShift: boolean;
  /** For something done offline. It gives way to any later word. */
  since?: Instant;
};

export async function changeShift(sql: Sql, change: ShiftChange, now: Instant): Promise<void> {
  await sql.send(
    `insert into shifts (restaurant_id, user_id, on_shift, since)
     select restaurant_id, user_id, $3, $4 from memberships
     where user_id = $1 and restaurant_id = coalesce($2, restaurant_id)
       and ended_at is null and role <> 'franchisee'
     order by restaurant_id
     on conflict (restaurant_id, user_id) do update
     set on_shift = excluded.on_shift, since = excluded.since
     where shifts.since <= excluded.since or shifts.since > $5`,
    [change.userId, change.restaurantId, change.onShift, earlierOf(change.since ?? now, now), now],
  );
}

/** Handing a shared device on doesn't end the shift of someone whose own phone is signed in. */
export async function endShiftAtSignOut(sql: Sql, caller: UserCaller, now: Instant): Promise<void> {
  const { userId, deviceId, onlyRestaurantId } = caller;
  const ownPhones = await sql.run(
    `with shared as not materialized (select device_id from device_links where unlinked_at is null)
     select from sign_ins
     where user_id = $1 and device_id <> $2 and exists (select from shared where device_id = $2)
       and not exists (select from shared where device_id = sign_ins.device_id)`,
    [userId, deviceId],
  );
  if (ownPhones === 0)
    await changeShift(sql, { userId, restaurantId: onlyRestaurantId, onShift: false }, now);
}

/** Opening a session begins a shift, and so does joining one that somebody else opened. */
export async function noteWhoIsWorking(sql: Sql, { entry, state, now }: LogEvent): Promise<void> {
  const { id, kind, authorId: userId, restaurantId } = entry;
  const isTheirFirst = !state.entries.some((other) => other.authorId === userId && other.id !== id);
  if (kind === "start" || (kind === "reading" && isTheirFirst)) {
    await changeShift(sql, { userId, restaurantId, onShift: true, since: countedAt(entry) }, now);
  }
}

export function shiftsOf(sql: Sql, userId: string): Promise<Shift[]> {
  return sql.rows(
    `select restaurant_id, on_shift, since from memberships join shifts using (restaurant_id, user_id)
     where user_id = $1 and ended_at is null and role <> 'franchisee'`,
    [userId],
  );
}
