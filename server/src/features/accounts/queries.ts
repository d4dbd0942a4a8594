import type { Account, Locale, Membership, User } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { reaches } from "#http/access.ts";
import type { UserCaller } from "#http/caller.ts";

type NewUser = { name: string; locale: Locale; email?: string; passwordHash?: string };

/** Gives nothing if the email is taken. */
export async function insertUser(sql: Sql, user: NewUser): Promise<string | undefined> {
  const inserted = await sql.first<{ id: string }>(
    `insert into users (name, locale, email, password_hash) values ($1, $2, $3, $4)
     on conflict (email) do nothing returning id`,
    [user.name, user.locale, user.email, user.passwordHash],
  );
  return inserted?.id;
}

export function getUser(sql: Sql, id: string): Promise<User> {
  return sql.one("select id, name, email, locale, support_staff from users where id = $1", [id]);
}

export type Credentials = { userId: string; passwordHash: string };

export function findCredentials(sql: Sql, email: string): Promise<Credentials | undefined> {
  return sql.first("select id as user_id, password_hash from users where email = $1", [email]);
}

/** False if the password has changed. Otherwise it can't until the transaction ends. */
export async function lockCredentials(
  sql: Sql,
  { userId, passwordHash }: Credentials,
): Promise<boolean> {
  const locked = await sql.run("select from users where id = $1 and password_hash = $2 for share", [
    userId,
    passwordHash,
  ]);
  return locked > 0;
}

type UserChanges = Partial<Omit<User, "id" | "email"> & { passwordHash: string }>;

export async function updateUser(sql: Sql, id: string, changes: UserChanges): Promise<void> {
  await sql.run(
    `update users set name = coalesce($2, name), locale = coalesce($3, locale),
       password_hash = coalesce($4, password_hash), support_staff = coalesce($5, support_staff)
     where id = $1`,
    [id, changes.name, changes.locale, changes.passwordHash, changes.supportStaff],
  );
}

export function membershipsOf(sql: Sql, userId: string): Promise<Membership[]> {
  return sql.rows(
    `select restaurant_id, name as restaurant_name, role
     from memberships join restaurants on restaurants.id = restaurant_id
     where user_id = $1 and ended_at is null order by lower(name), restaurant_id`,
    [userId],
  );
}

/** As far as the sign-in reaches: a PIN shows one restaurant, and never the support inbox. */
export async function accountOf(sql: Sql, caller: UserCaller): Promise<Account> {
  const user = await getUser(sql, caller.userId);
  const memberships = await membershipsOf(sql, caller.userId);
  return {
    user: { ...user, supportStaff: user.supportStaff && caller.method === "password" },
    memberships: memberships.filter(({ restaurantId }) => reaches(caller, restaurantId)),
  };
}
