import type {
  Arrival,
  HoldReason,
  Instant,
  Refusal,
  SessionFact,
  SetAsideFact,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { digestOf } from "./digest.ts";

export type Delivery = { fact: SessionFact; arrival: Arrival };
type Why = { standing: "held"; reason: HoldReason } | { standing: "refused"; reason: Refusal };

const MOST_LISTED = 500;

export async function setAside(
  sql: Sql,
  restaurantId: string,
  { fact, arrival }: Delivery,
  { standing, reason }: Why,
): Promise<void> {
  await sql.send(
    `insert into set_aside_facts
       (id, standing, restaurant_id, reason, received_at, device_time, digest, fact)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      fact.id,
      standing,
      restaurantId,
      reason,
      arrival.receivedAt,
      arrival.deviceTime,
      digestOf(fact),
      fact,
    ],
  );
}

export async function holdsWorkOn(
  sql: Sql,
  restaurantId: string,
  { sessionId, deviceId }: SessionFact,
): Promise<boolean> {
  const held = await sql.first(
    "select id from held_facts where restaurant_id = $1 and fact @> $2 limit 1",
    [restaurantId, { sessionId, deviceId }],
  );
  return held !== undefined;
}

/** A step or a discard can follow a reading that was itself set aside. */
export async function sessionIdOfReading(sql: Sql, readingId: string): Promise<string | undefined> {
  const row = await sql.first<{ sessionId: string }>(
    `select session_id from facts where id = $1
     union all select (fact ->> 'sessionId')::uuid from set_aside_facts where id = $1`,
    [readingId],
  );
  return row?.sessionId;
}

/** Those held, in their order of arrival, then those refused since `since`, latest first. */
export function listSetAside(
  sql: Sql,
  restaurantId: string,
  since: Instant,
): Promise<SetAsideFact[]> {
  return sql.rows(
    `select fact, standing, reason, received_at,
       (select name from users where id = (fact ->> 'authorId')::uuid) as author_name,
       (select name from devices where id = (fact ->> 'deviceId')::uuid) as device_name
     from (
       (select * from held_facts where restaurant_id = $1 order by arrival limit $3)
       union all
       (select * from set_aside_facts
        where restaurant_id = $1 and standing = 'refused' and received_at >= $2
        order by received_at desc limit $3)
     ) listed
     order by standing, case standing when 'held' then arrival else -arrival end`,
    [restaurantId, since, MOST_LISTED],
  );
}

export async function heldDeliveries(
  sql: Sql,
  restaurantId: string,
  factIds: string[],
): Promise<Delivery[]> {
  const rows = await sql.rows<Arrival & { fact: SessionFact }>(
    `select fact, received_at, device_time from held_facts
     where restaurant_id = $1 and id = any($2) order by arrival`,
    [restaurantId, factIds],
  );
  return rows.map(({ fact, ...arrival }) => ({ fact, arrival }));
}
