import { may, type Ability, type Role } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { ApiError, found } from "./ApiError.ts";
import { idOf, type Caller, type UserCaller } from "./caller.ts";

const RESTAURANT_OF = {
  restaurant: "$2::uuid",
  area: "(select restaurant_id from areas where id = $2)",
  product: "(select restaurant_id from products where id = $2)",
  rule: "(select restaurant_id from corrective_rules where id = $2)",
  session: "(select restaurant_id from sessions where id = $2)",
  reading: "(select restaurant_id from facts where id = $2 and kind = 'reading')",
};

export type Owned = keyof typeof RESTAURANT_OF;
export type Access = { restaurantId: string; role: Role };

/** A linked device sees what its crew may see. */
const ROLES_OF = {
  user: "select restaurant_id, role from memberships where user_id = $1 and ended_at is null",
  device: `select restaurant_id, 'crew' as role from device_links
           where device_id = $1 and unlinked_at is null`,
};

export function reaches(caller: Caller, restaurantId: string): boolean {
  return caller.kind === "device" || (caller.onlyRestaurantId ?? restaurantId) === restaurantId;
}

/** For what reaches beyond one restaurant: the account itself, its devices and its memberships. */
export function requirePassword(caller: UserCaller): void {
  if (caller.method !== "password") throw new ApiError("forbidden");
}

/** Another restaurant's things answer 404, and a role that may not gets 403. */
export async function authorize(
  sql: Sql,
  caller: Caller,
  ability: Ability,
  owned: Owned,
  id: string,
): Promise<Access> {
  const access = found(
    await sql.first<Access>(
      `${ROLES_OF[caller.kind]} and restaurant_id = ${RESTAURANT_OF[owned]}`,
      [idOf(caller), id],
    ),
  );
  if (!reaches(caller, access.restaurantId)) throw new ApiError("not_found");
  const method = caller.kind === "user" ? caller.method : "pin";
  if (!may({ role: access.role, method }, ability)) throw new ApiError("forbidden");
  return access;
}
