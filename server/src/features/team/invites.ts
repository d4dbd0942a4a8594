import {
  minutesAfter,
  type Instant,
  type Invite,
  type Membership,
  type Role,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { hashCode, randomCode } from "#http/codes.ts";

const INVITE_LIFE_MIN = 7 * 24 * 60;

export type OpenInvite = Membership & { id: string };

export async function insertInvite(
  sql: Sql,
  { restaurantId, role, invitedBy }: { restaurantId: string; role: Role; invitedBy: string },
  now: Instant,
): Promise<Invite & { code: string }> {
  const code = randomCode();
  const invite = await sql.one<Invite>(
    `with expired as (delete from invites where restaurant_id = $1 and expires_at <= $6)
     insert into invites (restaurant_id, role, invited_by, code_hash, expires_at)
     values ($1, $2, $3, $4, $5) returning id, role, expires_at`,
    [restaurantId, role, invitedBy, hashCode(code), minutesAfter(now, INVITE_LIFE_MIN), now],
  );
  return { ...invite, code };
}

export function openInvites(sql: Sql, restaurantId: string, now: Instant): Promise<Invite[]> {
  return sql.rows(
    `select id, role, expires_at from invites
     where restaurant_id = $1 and expires_at > $2 order by expires_at desc`,
    [restaurantId, now],
  );
}

export function findInvite(sql: Sql, code: string, now: Instant): Promise<OpenInvite | undefined> {
  return sql.first(
    `select invites.id, restaurant_id, name as restaurant_name, role
     from invites join restaurants on restaurants.id = restaurant_id
     where code_hash = $1 and expires_at > $2`,
    [hashCode(code), now],
  );
}

export function deleteInvite(
  sql: Sql,
  restaurantId: string,
  id: string,
): Promise<{ role: Role } | undefined> {
  return sql.first("delete from invites where restaurant_id = $1 and id = $2 returning role", [
    restaurantId,
    id,
  ]);
}

/** A manager may invite only the first franchisee. */
export async function withdrawManagersFranchiseeInvites(
  sql: Sql,
  restaurantId: string,
): Promise<void> {
  await sql.run(
    `delete from invites where restaurant_id = $1 and role = 'franchisee' and invited_by in (
       select user_id from memberships
       where restaurant_id = $1 and role = 'manager' and ended_at is null)`,
    [restaurantId],
  );
}
