import type { DeviceLink, Instant, ListedDevice, RosterMember, WrongPins } from "@holdline/core";
import type { Sql } from "#db/database.ts";

const LISTED_FOR_DAYS = 30;

type Link = { restaurantId: string; deviceId: string };

export async function insertDevice(
  sql: Sql,
  device: { name: string; tokenHash: string },
  now: Instant,
): Promise<string> {
  const { id } = await sql.one<{ id: string }>(
    `insert into devices (name, token_hash, last_seen_at, last_synced_at)
     values ($1, $2, $3, $3) returning id`,
    [device.name, device.tokenHash, now],
  );
  return id;
}

export async function noteSynced(sql: Sql, deviceId: string, now: Instant): Promise<void> {
  await sql.run("update devices set last_seen_at = $2, last_synced_at = $2 where id = $1", [
    deviceId,
    now,
  ]);
}

export async function linkOf(sql: Sql, deviceId: string): Promise<DeviceLink | null> {
  const link = await sql.first<Omit<DeviceLink, "roster">>(
    `select restaurant_id, name as restaurant_name, pin_salt
     from device_links join restaurants on restaurants.id = restaurant_id
     where device_id = $1 and unlinked_at is null`,
    [deviceId],
  );
  if (!link) return null;
  const roster = await sql.rows<RosterMember>(
    `select user_id, name, role, locale, pin_hash from memberships join users on users.id = user_id
     where restaurant_id = $1 and ended_at is null and pin_hash is not null order by user_id`,
    [link.restaurantId],
  );
  return { ...link, roster };
}

/** Locks a device that the user has signed in on, names it and clears its delay. False for any other. */
export async function prepareForLink(
  sql: Sql,
  { deviceId, userId, name }: { deviceId: string; userId: string; name?: string },
): Promise<boolean> {
  const prepared = await sql.run(
    `update devices set name = coalesce($3, name), wrong_pins = 0
     where id = (select device_id from device_users where device_id = $1 and user_id = $2)`,
    [deviceId, userId, name],
  );
  return prepared > 0;
}

export async function insertLink(sql: Sql, link: Link, now: Instant): Promise<void> {
  await sql.run(
    "insert into device_links (restaurant_id, device_id, linked_at) values ($1, $2, $3)",
    [link.restaurantId, link.deviceId, now],
  );
}

/** False if it wasn't linked there. */
export async function endLink(sql: Sql, link: Link, now: Instant): Promise<boolean> {
  const ended = await sql.run(
    `update device_links set unlinked_at = $3
     where restaurant_id = $1 and device_id = $2 and unlinked_at is null`,
    [link.restaurantId, link.deviceId, now],
  );
  return ended > 0;
}

export function devicesOf(sql: Sql, restaurantId: string, now: Instant): Promise<ListedDevice[]> {
  return sql.rows(
    `with shared as (
       select device_id, linked_at, null as owner_name from device_links
       where restaurant_id = $1 and unlinked_at is null
     ), personal as (
       select distinct on (device_id) device_id, null::timestamptz, users.name
       from memberships join device_users used using (user_id) join users on users.id = user_id
       where restaurant_id = $1 and ended_at is null and role <> 'franchisee'
         and not exists (
           select from device_links where device_id = used.device_id
             and (unlinked_at is null or unlinked_at >= used.signed_in_at))
       order by device_id, signed_in_at desc
     )
     select id, name, linked_at, owner_name, last_synced_at
     from (table shared union all table personal) listed join devices on id = device_id
     where linked_at is not null or last_seen_at > $2::timestamptz - make_interval(days => $3)
     order by linked_at nulls last, owner_name, id`,
    [restaurantId, now, LISTED_FOR_DAYS],
  );
}

/**
 * Makes tries on one device take turns, so that none slips past the delay. They also wait for any
 * change to its restaurant, so that no sign-in outlives the unlinking or removal that it raced.
 */
export async function lockForPinTry(sql: Sql, deviceId: string): Promise<WrongPins | undefined> {
  await sql.run(
    `select from restaurants where id = (
       select restaurant_id from device_links where device_id = $1 and unlinked_at is null)
     for share`,
    [deviceId],
  );
  return sql.first(
    `select wrong_pins as count, last_wrong_pin_at as last_at from devices
     where id = $1 for no key update`,
    [deviceId],
  );
}

export async function saveWrongPins(sql: Sql, deviceId: string, wrong: WrongPins): Promise<void> {
  await sql.run("update devices set wrong_pins = $2, last_wrong_pin_at = $3 where id = $1", [
    deviceId,
    wrong.count,
    wrong.lastAt,
  ]);
}
