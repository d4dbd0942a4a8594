import {
  daysAfter,
  instantAt,
  laterOf,
  localDateOf,
  minutesAfter,
  OPENS_EARLY_MIN,
  sessionsBetween,
  type Instant,
  type LocalDate,
  type Session,
  type Setup,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { areaDayLog, type AreaDay } from "./areaDayLog.ts";
import { stateToStore, storeState } from "./storedState.ts";

const PLANS_PER_CLAIM = 250;
/** How far back the sessions of a server that was switched off are made up for. */
const CATCH_UP_DAYS = 35;

type Plan = { setup: Setup; plannedThrough: LocalDate };

/** Takes the restaurants' locks, so that no edit slips between reading a setup and using it. */
export async function claimDuePlans(sql: Sql, now: Instant): Promise<Plan[]> {
  const claimed = await sql.rows<{ id: string }>(
    `select r.id from session_plans p join restaurants r on r.id = p.restaurant_id
     where p.renew_at <= $1 order by p.renew_at limit $2 for no key update skip locked`,
    [now, PLANS_PER_CLAIM],
  );
  return sql.rows(
    `select v.setup, p.planned_through from restaurants r
     join session_plans p on p.restaurant_id = r.id
     join setup_versions v on v.restaurant_id = r.id and v.version = r.setup_version
     where r.id = any($1)`,
    [claimed.map(({ id }) => id)],
  );
}

/** Makes each restaurant's sessions from where its plan ends through its tomorrow. */
export async function extendPlans(sql: Sql, plans: Plan[], now: Instant): Promise<Session[]> {
  const extended = plans.map(({ setup, plannedThrough }) => {
    const tomorrow = daysAfter(localDateOf(now, setup.timezone), 1);
    const first = laterOf(daysAfter(plannedThrough, 1), daysAfter(tomorrow, -CATCH_UP_DAYS));
    return { setup, tomorrow, sessions: sessionsBetween(setup, first, tomorrow) };
  });
  const sessions = extended.flatMap((plan) => plan.sessions);
  await saveSessions(sql, sessions);
  await sql.run(
    `insert into session_plans select * from unnest($1::uuid[], $2::date[], $3::timestamptz[])
     on conflict (restaurant_id) do update
     set planned_through = excluded.planned_through, renew_at = excluded.renew_at`,
    [
      extended.map(({ setup }) => setup.restaurantId),
      extended.map(({ tomorrow }) => tomorrow),
      extended.map(({ setup, tomorrow }) => instantAt(tomorrow, "00:00", setup.timezone)),
    ],
  );
  return sessions;
}

export async function saveSessions(sql: Sql, sessions: Session[]): Promise<void> {
  await sql.run(
    `with given as (
       select * from jsonb_to_recordset($1) as given (
         id uuid, "areaId" uuid, date date, "dueAt" timestamptz, deadline timestamptz, formerly jsonb)
     ), saved as (
       insert into sessions (id, restaurant_id, area_id, date, due_at, deadline, formerly)
       select given.id, areas.restaurant_id, areas.id, date, "dueAt", deadline, formerly
       from given join areas on areas.id = "areaId"
       on conflict (id) do update
       set due_at = excluded.due_at, deadline = excluded.deadline, formerly = excluded.formerly
       where sessions.submitted_at is null
     ), current_again as (
       delete from former_sessions where id in (select id from given)
     )
     insert into former_sessions
     select (former ->> 'id')::uuid, given.id from given, jsonb_array_elements(formerly) former
     on conflict (id) do update set session_id = excluded.session_id`,
    [JSON.stringify(sessions)],
  );
}

/**
 * Brings the sessions in line with an edit, in its transaction and under the restaurant's lock.
 * Those that can already be opened stay as they are, so that no edit erases a miss.
 */
export async function replanSessions(
  sql: Sql,
  previous: Setup | null,
  setup: Setup,
): Promise<void> {
  const { restaurantId, savedAt: now } = setup;
  const overdue = await sql.first<{ plannedThrough: LocalDate }>(
    "select planned_through from session_plans where restaurant_id = $1 and renew_at <= $2",
    [restaurantId, now],
  );
  if (previous && overdue) await extendPlans(sql, [{ setup: previous, ...overdue }], now);

  const yesterday = daysAfter(localDateOf(now, setup.timezone), -1);
  const planned = await extendPlans(sql, [{ setup, plannedThrough: yesterday }], now);
  const droppedWithWork = await sql.rows<AreaDay>(
    `with dropped as (
       delete from sessions
       where restaurant_id = $1 and date >= $2 and due_at > $3 and id <> all($4) returning *
     )
     select distinct restaurant_id, area_id, date from dropped where started_at is not null`,
    [restaurantId, yesterday, minutesAfter(now, OPENS_EARLY_MIN), planned.map(({ id }) => id)],
  );

  // A time that is moved twice hands on the work that it had inherited.
  for (const day of droppedWithWork) {
    const log = await areaDayLog(sql, day);
    for (const heir of planned.filter(
      ({ areaId, date }) => areaId === day.areaId && date === day.date,
    )) {
      await storeState(sql, day.restaurantId, stateToStore(heir, setup, log, now));
    }
  }
}
