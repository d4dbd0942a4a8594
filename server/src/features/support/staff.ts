import { PRESENCE_EVERY_MS, toInstant, type Instant } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { getUser } from "#features/accounts/queries.ts";
import { requirePassword } from "#http/access.ts";
import { ApiError } from "#http/ApiError.ts";
import type { UserCaller } from "#http/caller.ts";

/** One lost report doesn't end it. */
const PRESENCE_LASTS_MS = 3 * PRESENCE_EVERY_MS;

export async function requireStaff(sql: Sql, caller: UserCaller): Promise<void> {
  requirePassword(caller);
  if (!(await getUser(sql, caller.userId)).supportStaff) throw new ApiError("forbidden");
}

export async function staffIds(sql: Sql): Promise<string[]> {
  const staff = await sql.rows<{ id: string }>("select id from users where support_staff");
  return staff.map(({ id }) => id);
}

export async function notePresence(sql: Sql, signInId: string, now: Instant): Promise<void> {
  await sql.run(
    `insert into support_presence select id, $2 from sign_ins where id = $1 for key share
     on conflict (sign_in_id) do update set until = excluded.until`,
    [signInId, toInstant(Date.parse(now) + PRESENCE_LASTS_MS)],
  );
}

export async function endPresence(sql: Sql, signInId: string): Promise<void> {
  await sql.run("delete from support_presence where sign_in_id = $1", [signInId]);
}

export async function isLive(sql: Sql, now: Instant): Promise<boolean> {
  const present = await sql.first(
    `select from support_presence
     join sign_ins on sign_ins.id = sign_in_id join users on users.id = user_id
     where until > $1 and support_staff limit 1`,
    [now],
  );
  return present !== undefined;
}
