import type { AlertContent, Instant } from "@holdline/core";
import type { Transaction } from "#db/database.ts";
import { DELIVERING, GIVE_UP_AT } from "./deliveries.ts";
import type { Push, PushSender } from "./sender.ts";

/**
 * Ends a statement that has `drafts` and the time as $1. Each draft becomes an alert, an entry in
 * each recipient's inbox and a delivery to each of their devices, all or nothing.
 */
export const RAISING = `
  changed as materialized (select gen_random_uuid() as id, 0 as revision, * from drafts),
  stored as (
    insert into alerts (id, restaurant_ids, at, session_ids, content, recipient_ids)
    select id, restaurant_ids, at, session_ids, content, recipient_ids from changed
  ), addressed as (
    insert into inbox (recipient_id, at, alert_id) select unnest(recipient_ids), at, id from changed
  ), ${DELIVERING}`;

export type Draft = {
  content: AlertContent;
  recipientIds: string[];
  restaurantIds?: string[];
  sessionIds?: string[];
};

export async function raise(
  tx: Transaction,
  sender: PushSender,
  drafts: Draft[],
  now: Instant,
): Promise<Push[]> {
  const rows = drafts.map(({ content, recipientIds, restaurantIds = [], sessionIds = [] }) => ({
    content,
    recipient_ids: [...new Set(recipientIds)],
    restaurant_ids: restaurantIds,
    session_ids: sessionIds,
  }));
  const pushes = await tx.rows<Push>(
    `with drafts as (
       select *, $1::timestamptz as at, ${GIVE_UP_AT} as expires_at
       from json_to_recordset($2)
         as given (content json, recipient_ids uuid[], restaurant_ids uuid[], session_ids uuid[])
     ), ${RAISING}`,
    [now, JSON.stringify(rows)],
  );
  tx.afterCommit(() => sender.send(pushes));
  return pushes;
}
