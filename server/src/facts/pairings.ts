import type { Fact, Instant, Receipt } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { ApiError } from "#http/ApiError.ts";
import { digestOf } from "./digest.ts";

/** A pairing belongs to a device, not to a restaurant's log. */
export async function acceptPairing(
  sql: Sql,
  fact: Fact<"pairing">,
  sentByDevice: boolean,
  now: Instant,
): Promise<Receipt> {
  const { known } = await sql.one<{ known: boolean }>(
    `select exists (select from device_users where device_id = $1 and user_id = $2)
       or $3 and exists (
         select from device_links join memberships using (restaurant_id)
         where device_id = $1 and user_id = $2
       ) as known`,
    [fact.deviceId, fact.authorId, sentByDevice],
  );
  if (!known) throw new ApiError("not_found");

  const digest = digestOf(fact);
  await sql.run(
    "insert into pairings values ($1, $2, $3, $4, $5, $6, $7, $8) on conflict do nothing",
    [fact.id, fact.deviceId, fact.authorId, fact.serial, fact.sequence, fact.at, now, digest],
  );
  const stored = await sql.one<{ digest: string; receivedAt: Instant }>(
    "select digest, received_at from pairings where id = $1",
    [fact.id],
  );
  if (stored.digest !== digest) throw new ApiError("id_taken");
  return { factId: fact.id, standing: "accepted", receivedAt: stored.receivedAt, entry: null };
}
