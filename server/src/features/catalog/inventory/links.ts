import type { Instant, InventoryLink } from "@holdline/core";
import type { Sql } from "#db/database.ts";

type StoredAccount = { restaurantId: string; accountId: string; sealedKey: string };

/** The right to store one refresh, until the link is claimed again, replaced or removed. */
export type Claim = StoredAccount & { attempt: string };

/** Unless it succeeds, it comes due again in an hour, also if its server stops halfway. */
const RETRY_AT = "$1::timestamptz + interval '1 hour'";
const CLAIM = `update inventory_links set attempt = default, due_at = ${RETRY_AT}`;
const CLAIMED = "returning restaurant_id, account_id, sealed_key, attempt";

export function findLink(sql: Sql, restaurantId: string): Promise<InventoryLink | undefined> {
  return sql.first(
    "select account_id, refreshed_at, failure from inventory_links where restaurant_id = $1",
    [restaurantId],
  );
}

export function insertLink(sql: Sql, account: StoredAccount, now: Instant): Promise<Claim> {
  return sql.one(
    `insert into inventory_links (due_at, restaurant_id, account_id, sealed_key)
     values (${RETRY_AT}, $2, $3, $4) ${CLAIMED}`,
    [now, account.restaurantId, account.accountId, account.sealedKey],
  );
}

export async function deleteLink(sql: Sql, restaurantId: string): Promise<void> {
  await sql.run("delete from inventory_links where restaurant_id = $1", [restaurantId]);
}

export function claimLink(
  sql: Sql,
  restaurantId: string,
  now: Instant,
): Promise<Claim | undefined> {
  return sql.first(`${CLAIM} where restaurant_id = $2 ${CLAIMED}`, [now, restaurantId]);
}

export function claimDueLinks(sql: Sql, now: Instant, most: number): Promise<Claim[]> {
  return sql.rows(
    `${CLAIM} where restaurant_id = any(array(
       select restaurant_id from inventory_links where due_at <= $1
       order by due_at limit $2 for update skip locked)) ${CLAIMED}`,
    [now, most],
  );
}

/** False if the claim has lapsed. */
export async function noteSuccess(sql: Sql, claim: Claim, now: Instant): Promise<boolean> {
  const noted = await sql.run(
    `update inventory_links
     set refreshed_at = $3, due_at = $3::timestamptz + interval '24 hours', failure = null
     where restaurant_id = $1 and attempt = $2`,
    [claim.restaurantId, claim.attempt, now],
  );
  return noted > 0;
}

export async function noteFailure(sql: Sql, claim: Claim, reason: string): Promise<void> {
  await sql.run(
    "update inventory_links set failure = $3 where restaurant_id = $1 and attempt = $2",
    [claim.restaurantId, claim.attempt, reason],
  );
}
