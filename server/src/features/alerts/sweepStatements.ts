import { GIVE_UP_AT } from "./deliveries.ts";
import { RAISING } from "./raise.ts";

/** Few enough that a fact never waits long for its restaurant, and that servers share the work. */
const RESTAURANTS_PER_CLAIM = 500;

/**
 * Claims whole restaurants, with the lock that a fact takes too. So a submit and its deadline take
 * turns, and two servers can't split one minute's areas into two alerts.
 */
function claiming(table: string, moment: string, due: string): string {
  return `claimed as materialized (
    select restaurant.*, due.at from (
      select distinct ${moment} as at, restaurant_id from ${table} where ${due} order by 1, 2
    ) due, lateral (
      select id, name, timezone from restaurants where id = due.restaurant_id
      for no key update skip locked
    ) restaurant
    limit ${RESTAURANTS_PER_CLAIM}
  )`;
}

const SWEPT_SESSION = `sessions.*, claimed.name as restaurant_name, claimed.timezone,
  (select name from areas where id = area_id) as area_name`;
const PLACE = `'restaurantId', swept.restaurant_id, 'restaurantName', restaurant_name,
  'timezone', timezone`;
const SESSION =
  "'id', id, 'areaName', area_name, 'date', date, 'dueAt', due_at, 'deadline', deadline";

const MANAGERS = `array(select user_id from memberships
  where restaurant_id = swept.restaurant_id and ended_at is null and role = 'manager')`;
const LINKED_DEVICES = `device_links join devices on devices.id = device_id
  where restaurant_id = swept.restaurant_id and unlinked_at is null`;

/**
 * Takes the time, the start of the oldest shift that is still on, and the start of today by zone.
 * A session whose deadline has also passed gets no reminder.
 */
export const SWEEP_REMINDERS = `
  with ${claiming("sessions", "due_at", "not reminder_swept and submitted_at is null and due_at <= $1")},
  marked as (
    update sessions set reminder_swept = true from claimed
    where restaurant_id = claimed.id and due_at = claimed.at
      and not reminder_swept and submitted_at is null
    returning ${SWEPT_SESSION}
  ), swept as (
    select restaurant_id, restaurant_name, timezone, due_at, max(deadline) as expires_at,
      array_agg(id) as session_ids, json_agg(json_build_object(${SESSION})) as sessions
    from marked where deadline > $1 group by 1, 2, 3, 4
  ), drafts as (
    select array[restaurant_id] as restaurant_ids, due_at as at, expires_at, session_ids,
      json_build_object('kind', 'reminder', ${PLACE}, 'sessions', sessions) as content,
      linked.ids || case
        when working.ids is not null or linked.heard_at >= ($3::jsonb ->> timezone)::timestamptz
        then working.ids else ${MANAGERS} end as recipient_ids
    from swept,
    lateral (select array_agg(device_id) as ids, max(last_seen_at) as heard_at from ${LINKED_DEVICES}) linked,
    lateral (
      select array_agg(user_id) as ids from shifts join memberships using (restaurant_id, user_id)
      where restaurant_id = swept.restaurant_id and on_shift and since > $2
        and ended_at is null and role <> 'franchisee'
    ) working
  ), ${RAISING}`;

/** Takes the time, and the minutes without a word after which a device counts as silent. */
export const SWEEP_MISSES = `
  with ${claiming("sessions", "deadline", "not deadline_swept and submitted_at is null and deadline <= $1")},
  marked as (
    update sessions set deadline_swept = true, reminder_swept = true from claimed
    where restaurant_id = claimed.id and deadline = claimed.at
      and not deadline_swept and submitted_at is null
    returning ${SWEPT_SESSION}
  ), swept as (
    select restaurant_id, restaurant_name, timezone, deadline, array_agg(id) as session_ids,
      json_agg(json_build_object(${SESSION}, 'started', started_at is not null,
        'done', items_done, 'total', items_total, 'heldUpByRetemp', held_up_by_retemp)) as sessions
    from marked group by 1, 2, 3, 4
  ), drafts as (
    select array[restaurant_id] as restaurant_ids, deadline as at, ${GIVE_UP_AT} as expires_at,
      session_ids, ${MANAGERS} as recipient_ids,
      json_build_object('kind', 'missed', ${PLACE}, 'sessions', sessions, 'silentSince', (
        select max(last_seen_at) from ${LINKED_DEVICES}
        having max(last_seen_at) < deadline - make_interval(mins => $2))) as content
    from swept
  ), ${RAISING}`;

/** Takes the time. A re-temp at exactly the deadline still counts. */
export const SWEEP_DISCARDS = `
  with ${claiming("corrections", "deadline", "not deadline_swept and not settled and deadline < $1")},
  swept as (
    update corrections set deadline_swept = true from claimed
    where restaurant_id = claimed.id and deadline = claimed.at
      and not deadline_swept and not settled
    returning corrections.*, claimed.name as restaurant_name, claimed.timezone
  ), drafts as (
    select array[swept.restaurant_id] as restaurant_ids, deadline as at,
      ${GIVE_UP_AT} as expires_at, array[session_id] as session_ids, ${MANAGERS} as recipient_ids,
      json_build_object('kind', 'discard', ${PLACE}, 'food', json_build_object(
        'readingId', swept.reading_id, 'productName', entry ->> 'productName',
        'areaName', areas.name, 'deadline', deadline)) as content
    from swept join facts on facts.id = swept.reading_id join areas on areas.id = area_id
  ), ${RAISING}`;
