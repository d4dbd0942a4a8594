import type { Instant, SignIn } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { changeShift, endShiftAtSignOut } from "#features/alerts/shifts.ts";
import { ApiError } from "#http/ApiError.ts";
import type { UserCaller } from "#http/caller.ts";
import { accountOf } from "./queries.ts";
import { hashToken, randomToken, type Tokens } from "./tokens.ts";

const IDLE_DAYS = 180;

const COLUMNS = "'user' as kind, id as sign_in_id, user_id, method, device_id, only_restaurant_id";

async function answerWithTokens(
  sql: Sql,
  tokens: Tokens,
  row: UserCaller,
  refreshToken: string,
): Promise<SignIn> {
  const account = await accountOf(sql, row);
  const roles = account.memberships.map(({ restaurantId, role }) => [restaurantId, role]);
  const token = await tokens.sign(row.userId, row.signInId, Object.fromEntries(roles));
  return { ...account, token, refreshToken, method: row.method, deviceId: row.deviceId };
}

export function findSignIn(sql: Sql, id: string): Promise<UserCaller | undefined> {
  return sql.first(`select ${COLUMNS} from sign_ins where id = $1`, [id]);
}

export async function findDeviceId(sql: Sql, token: string): Promise<string | null> {
  const device = await sql.first<{ id: string }>("select id from devices where token_hash = $1", [
    hashToken(token),
  ]);
  return device?.id ?? null;
}

export async function beginSignIn(
  sql: Sql,
  tokens: Tokens,
  { userId, method, deviceId, onlyRestaurantId }: Omit<UserCaller, "kind" | "signInId">,
  now: Instant,
): Promise<SignIn> {
  const refreshToken = randomToken();
  const row = await sql.one<UserCaller>(
    `insert into sign_ins
       (user_id, method, device_id, only_restaurant_id, refresh_hash, signed_in_at, refreshed_at)
     values ($1, $2, $3, $4, $5, $6, $6) returning ${COLUMNS}`,
    [userId, method, deviceId, onlyRestaurantId, hashToken(refreshToken), now],
  );
  await changeShift(sql, { userId, restaurantId: onlyRestaurantId, onShift: true }, now);
  return answerWithTokens(sql, tokens, row, refreshToken);
}

export async function refreshSignIn(
  sql: Sql,
  tokens: Tokens,
  refreshToken: string,
  now: Instant,
): Promise<SignIn> {
  const row = await sql.first<UserCaller>(
    `update sign_ins set refreshed_at = $2 where refresh_hash = $1 returning ${COLUMNS}`,
    [hashToken(refreshToken), now],
  );
  if (!row) throw new ApiError("unauthenticated");
  return answerWithTokens(sql, tokens, row, refreshToken);
}

/** The device may now upload their facts. A manager's password also clears its PIN delay. */
export async function notePasswordOnDevice(
  sql: Sql,
  { userId, deviceId }: { userId: string; deviceId: string },
  now: Instant,
): Promise<void> {
  await sql.run(
    `with noted as (
       insert into device_users (device_id, user_id, signed_in_at) values ($1, $2, $3)
       on conflict (device_id, user_id) do update set signed_in_at = $3, password_current = true
     )
     update devices set wrong_pins = 0
     where id = $1 and exists (
       select from device_links join memberships using (restaurant_id)
       where device_id = $1 and unlinked_at is null
         and user_id = $2 and role = 'manager' and ended_at is null)`,
    [deviceId, userId, now],
  );
}

/** A phone registers just after its first sign-in, which could not name it yet. */
export async function placeSignIn(sql: Sql, signInId: string, deviceId: string): Promise<void> {
  const live = await sql.run(
    "update sign_ins set device_id = coalesce(device_id, $2) where id = $1",
    [signInId, deviceId],
  );
  if (!live) throw new ApiError("unauthenticated");
}

export async function signOut(sql: Sql, caller: UserCaller, now: Instant): Promise<void> {
  await sql.run("delete from sign_ins where id = $1", [caller.signInId]);
  await endShiftAtSignOut(sql, caller, now);
}

/** Shuts out whoever knew the old password, everywhere but in the sign-in that is `kept`. */
export async function endSignInsOfUser(
  sql: Sql,
  userId: string,
  kept: UserCaller | null,
): Promise<void> {
  await sql.run("delete from sign_ins where user_id = $1 and id is distinct from $2", [
    userId,
    kept?.signInId,
  ]);
  await sql.run(
    `update device_users set password_current = false
     where user_id = $1 and device_id is distinct from $2`,
    [userId, kept?.deviceId],
  );
}

type Member = { restaurantId: string; userId: string };

export async function endPinSignIns(sql: Sql, { restaurantId, userId }: Member): Promise<void> {
  await sql.run("delete from sign_ins where user_id = $2 and only_restaurant_id = $1", [
    restaurantId,
    userId,
  ]);
}

/** Their own phone stays signed in, since the account outlives the membership. */
export async function endSignInsOnSharedDevices(
  sql: Sql,
  { restaurantId, userId }: Member,
): Promise<void> {
  await sql.run(
    `delete from sign_ins where user_id = $2 and device_id in (
       select device_id from device_links where restaurant_id = $1 and unlinked_at is null)`,
    [restaurantId, userId],
  );
}

export async function endMembersSignInsOnDevice(
  sql: Sql,
  { restaurantId, deviceId }: { restaurantId: string; deviceId: string },
  kept: UserCaller,
): Promise<void> {
  await sql.run(
    `delete from sign_ins where device_id = $2 and id <> $3 and user_id in (
       select user_id from memberships where restaurant_id = $1 and ended_at is null)`,
    [restaurantId, deviceId, kept.signInId],
  );
}

export async function endIdleSignIns(sql: Sql, now: Instant): Promise<void> {
  await sql.run(
    "delete from sign_ins where refreshed_at < $1::timestamptz - make_interval(days => $2)",
    [now, IDLE_DAYS],
  );
}
