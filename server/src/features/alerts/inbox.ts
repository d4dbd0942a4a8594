import { ALERTS_PER_PAGE, alertSchema, type Alert } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { idOf, type Caller } from "#http/caller.ts";

/** Asked at each reading, so whoever is removed from a restaurant hears nothing more of it. */
export const LISTENER_MAY_READ = `alerts.restaurant_ids <@ array(
    select restaurant_id from recipient_restaurants where recipient_id = listener.recipient_id)
  and (listener.only_restaurant_id is null
    or alerts.restaurant_ids = array[listener.only_restaurant_id])`;

export const ALERT_COLUMNS =
  "alerts.id, alerts.at, session_ids, content, settlements, alerts.revision";

export type AlertRow = { content: object };

export function toAlert({ content, ...envelope }: AlertRow): Alert {
  return alertSchema.parse({ ...content, ...envelope });
}

/** A person also sees what was sent to the device in their hand. */
function recipientsOf(caller: Caller): string[] {
  return [...new Set([idOf(caller), caller.deviceId ?? idOf(caller)])];
}

export async function inboxPage(
  sql: Sql,
  caller: Caller,
  beforeId: string | undefined,
): Promise<{ alerts: Alert[]; more: boolean }> {
  const rows = await sql.rows<AlertRow>(
    `select distinct on (at, id) page.*
     from (select unnest($1::uuid[]) as recipient_id, $2::uuid as only_restaurant_id) listener,
     lateral (
       select ${ALERT_COLUMNS}, read, array[recipient_id] as recipient_ids
       -- As a join, the planner expects few to be readable, and sorts the whole inbox.
       from inbox, lateral (
         select * from alerts where id = alert_id and ${LISTENER_MAY_READ} limit 1) alerts
       where recipient_id = listener.recipient_id
         and (inbox.at, alert_id)
           < (coalesce((select at from alerts where id = $3), 'infinity'), $3)
       order by inbox.at desc, alert_id desc limit ${ALERTS_PER_PAGE + 1}
     ) page
     order by at desc, id desc, read desc limit ${ALERTS_PER_PAGE + 1}`,
    [recipientsOf(caller), caller.kind === "user" ? caller.onlyRestaurantId : null, beforeId],
  );
  return {
    alerts: rows.slice(0, ALERTS_PER_PAGE).map(toAlert),
    more: rows.length > ALERTS_PER_PAGE,
  };
}

export async function markRead(sql: Sql, caller: Caller, ids: string[]): Promise<void> {
  await sql.run(
    "update inbox set read = true where recipient_id = any($1) and alert_id = any($2) and not read",
    [recipientsOf(caller), ids],
  );
}
