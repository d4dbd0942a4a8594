import { minutesAfter, type Instant } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { hashCode, randomCode } from "#http/codes.ts";

export const RESET_CODE_LIFE_HOURS = 24;

/** It replaces any earlier code of theirs. */
export async function issueResetCode(sql: Sql, userId: string, now: Instant): Promise<string> {
  const code = randomCode();
  await sql.run(
    `insert into password_resets values ($1, $2, $3)
     on conflict (user_id) do update set code_hash = $2, expires_at = $3`,
    [userId, hashCode(code), minutesAfter(now, RESET_CODE_LIFE_HOURS * 60)],
  );
  return code;
}

/** Uses the code up and gives its user's id, if it is good. */
export async function redeemResetCode(
  sql: Sql,
  { email, code }: { email: string; code: string },
  now: Instant,
): Promise<string | undefined> {
  const redeemed = await sql.first<{ userId: string }>(
    `delete from password_resets
     where user_id = (select id from users where email = $1) and code_hash = $2 and expires_at > $3
     returning user_id`,
    [email, hashCode(code), now],
  );
  return redeemed?.userId;
}
