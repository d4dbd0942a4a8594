import { roleMay, type Instant, type Member, type Role } from "@holdline/core";
import type { Sql } from "#db/database.ts";

export type MemberKey = { restaurantId: string; userId: string };

export function membersOf(sql: Sql, restaurantId: string): Promise<Member[]> {
  return sql.rows(
    `select user_id, name, email, role, pin_hash is not null as has_pin
     from memberships join users on users.id = user_id
     where restaurant_id = $1 and ended_at is null order by lower(name), user_id`,
    [restaurantId],
  );
}

export async function beginMembership(
  sql: Sql,
  { restaurantId, userId, role, pinHash }: MemberKey & { role: Role; pinHash?: string | null },
  now: Instant,
): Promise<void> {
  await sql.run(
    `insert into memberships (restaurant_id, user_id, role, pin_hash, began_at)
     values ($1, $2, $3, $4, $5)`,
    [restaurantId, userId, role, pinHash, now],
  );
}

/** The invites that they made go too, or they could let themselves back in. */
export function endMembership(
  sql: Sql,
  { restaurantId, userId }: MemberKey,
  now: Instant,
): Promise<{ pinHash: string | null }> {
  return sql.one(
    `with withdrawn as (delete from invites where restaurant_id = $1 and invited_by = $2)
     update memberships set ended_at = $3
     where restaurant_id = $1 and user_id = $2 and ended_at is null returning pin_hash`,
    [restaurantId, userId, now],
  );
}

export async function switchRole(
  sql: Sql,
  member: MemberKey,
  role: Role,
  now: Instant,
): Promise<void> {
  const ended = await endMembership(sql, member, now);
  const pinHash = roleMay(role, "capture") ? ended.pinHash : null;
  await beginMembership(sql, { ...member, role, pinHash }, now);
}
