import type { Customer } from "@holdline/core";
import type { Sql } from "#db/database.ts";

/** A `Customer`, in a statement that has `users`. */
export const CUSTOMER = `json_build_object(
  'name', users.name, 'email', users.email, 'locale', users.locale, 'restaurants', array(
    select json_build_object('name', restaurants.name, 'role', role)
    from memberships join restaurants on restaurants.id = restaurant_id
    where memberships.user_id = users.id and ended_at is null order by restaurants.name))`;

export async function getCustomer(sql: Sql, id: string): Promise<Customer> {
  const { customer } = await sql.one<{ customer: Customer }>(
    `select ${CUSTOMER} as customer from users where id = $1`,
    [id],
  );
  return customer;
}
