import { ALERTS_PER_PAGE, type Alert, type Instant } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { ALERT_COLUMNS, LISTENER_MAY_READ, toAlert, type AlertRow } from "./inbox.ts";

/** A phone that has been away for longer finds the alert on its Alerts screen. */
export const GIVE_UP_AT = "$1::timestamptz + interval '7 days'";

/** Ends a statement that has `changed` alerts: queues each for its devices, and gives the pushes. */
export const DELIVERING = `
  pushes as (
    select id as alert_id, revision, expires_at, array(
      select distinct device_id from listeners
      where recipient_id = any(recipient_ids) and device_id is not null) as device_ids
    from changed
  ), queued as (
    insert into deliveries (device_id, alert_id, revision, expires_at)
    select unnest(device_ids), alert_id, revision, expires_at from pushes
    on conflict (device_id, alert_id) do update set revision = excluded.revision
  )
  select alert_id, device_ids from pushes`;

export async function waitingFor(
  sql: Sql,
  deviceIds: string[],
  now: Instant,
): Promise<Map<string, Alert[]>> {
  const rows = await sql.rows<AlertRow & { deviceId: string }>(
    `select device.id as device_id, waiting.* from unnest($1::uuid[]) device (id), lateral (
       select ${ALERT_COLUMNS}, bool_or(read) as read, array_agg(inbox.recipient_id) as recipient_ids
       from deliveries join alerts on alerts.id = deliveries.alert_id
       join listeners listener using (device_id)
       join inbox on (inbox.recipient_id, inbox.at, inbox.alert_id)
         = (listener.recipient_id, alerts.at, alerts.id)
       where device_id = device.id and expires_at > $2 and ${LISTENER_MAY_READ}
       group by alerts.id order by alerts.at desc limit ${ALERTS_PER_PAGE}
     ) waiting`,
    [deviceIds, now],
  );
  const waiting = new Map(deviceIds.map((id): [string, Alert[]] => [id, []]));
  for (const row of rows) waiting.get(row.deviceId)?.push(toAlert(row));
  return waiting;
}

export async function acknowledge(
  sql: Sql,
  deviceId: string,
  alerts: Pick<Alert, "id" | "revision">[],
): Promise<void> {
  await sql.run(
    `delete from deliveries using unnest($2::uuid[], $3::integer[]) seen (id, revision)
     where device_id = $1 and alert_id = seen.id and deliveries.revision = seen.revision`,
    [deviceId, alerts.map(({ id }) => id), alerts.map(({ revision }) => revision)],
  );
}

export async function dropExpiredDeliveries(sql: Sql, now: Instant): Promise<void> {
  await sql.run("delete from deliveries where expires_at <= $1", [now]);
}

/** The devices that may be showing these restaurants. */
export function watchersOf(
  sql: Sql,
  restaurantIds: string[],
): Promise<{ deviceId: string; restaurantId: string }[]> {
  return sql.rows(
    `select distinct restaurant_id, unnest(array(
       select device_id from listeners
       where recipient_id = member.recipient_id and device_id is not null
         and restaurant_id = coalesce(only_restaurant_id, restaurant_id))) as device_id
     from recipient_restaurants member where restaurant_id = any($1)`,
    [restaurantIds],
  );
}
