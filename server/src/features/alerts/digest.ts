import {
  daysAfter,
  earlierOf,
  instantAt,
  laterOf,
  localDateOf,
  localTimeOf,
  statusAt,
  type AlertFood,
  type AlertPlace,
  type DigestPart,
  type Instant,
  type LocalDate,
  type SessionTimes,
} from "@holdline/core";
import type { Database, Sql } from "#db/database.ts";
import { raise, type Draft } from "./raise.ts";
import type { PushSender } from "./sender.ts";

const MORNING = "07:00";

type Franchisee = { userId: string; since: Instant; places: AlertPlace[] };

/** When it is the morning after `date` in every one of the places. */
function morningAfter(date: LocalDate, places: AlertPlace[]): Instant {
  return places
    .map(({ timezone }) => instantAt(daysAfter(date, 1), MORNING, timezone))
    .reduce(laterOf);
}

function lastDayToReport(places: AlertPlace[], now: Instant): LocalDate {
  return places
    .map(({ timezone }) =>
      daysAfter(localDateOf(now, timezone), localTimeOf(now, timezone) < MORNING ? -2 : -1),
    )
    .reduce(earlierOf);
}

function franchiseesDue(sql: Sql, now: Instant): Promise<Franchisee[]> {
  return sql.rows(
    `select user_id, min(began_at) as since, json_agg(json_build_object(
       'restaurantId', restaurant_id, 'restaurantName', name, 'timezone', timezone
     ) order by name) as places
     from memberships join restaurants on restaurants.id = restaurant_id
     left join digest_days using (user_id) left join session_plans using (restaurant_id)
     where role = 'franchisee' and ended_at is null and coalesce(next_at <= $1, true)
     group by user_id
     -- After downtime, wait until the sessions of the lost days have been made.
     having coalesce(min(renew_at) > $1, true)`,
    [now],
  );
}

/** True for exactly one caller a day, however many servers ask. */
async function claimDay(
  sql: Sql,
  { userId, places }: Franchisee,
  date: LocalDate,
): Promise<boolean> {
  const claimed = await sql.run(
    `insert into digest_days values ($1, $2, $3) on conflict (user_id) do update
     set date = excluded.date, next_at = excluded.next_at where digest_days.date < excluded.date`,
    [userId, date, morningAfter(daysAfter(date, 1), places)],
  );
  return claimed > 0;
}

async function troubleAt(
  sql: Sql,
  places: AlertPlace[],
  date: LocalDate,
  now: Instant,
): Promise<DigestPart[]> {
  type Placed<Row> = Row & { restaurantId: string };
  const restaurantIds = places.map(({ restaurantId }) => restaurantId);
  const sessions = await sql.rows<Placed<DigestPart["missed"][number] & SessionTimes>>(
    `select s.id, s.restaurant_id, areas.name as area_name, date, due_at, deadline, started_at,
       submitted_at
     from sessions s join areas on areas.id = area_id
     where s.restaurant_id = any($1) and date between $2::date - 1 and $2
       -- With a long grace, a session can be missed after its own day's digest.
       and (date = $2 or deadline > $3)
     order by due_at, areas.name`,
    [restaurantIds, date, morningAfter(daysAfter(date, -1), places)],
  );
  const missed = sessions.filter((session) => {
    const { status, late } = statusAt(session, now);
    return status === "missed" || late;
  });
  const unresolved = await sql.rows<Placed<AlertFood>>(
    `select c.reading_id, c.restaurant_id, entry ->> 'productName' as product_name,
       areas.name as area_name, deadline
     from corrections c join facts on facts.id = c.reading_id join areas on areas.id = area_id
     where c.restaurant_id = any($1) and not settled order by deadline`,
    [restaurantIds],
  );

  return places
    .map((place) => {
      const isHere = ({ restaurantId }: Placed<unknown>) => restaurantId === place.restaurantId;
      return { ...place, missed: missed.filter(isHere), unresolved: unresolved.filter(isHere) };
    })
    .filter((part) => part.missed.length + part.unresolved.length > 0);
}

/** One digest a morning for each franchisee who has something to hear. */
export async function sendDigests(db: Database, sender: PushSender, now: Instant): Promise<void> {
  for (const franchisee of await franchiseesDue(db, now)) {
    const { userId, since, places } = franchisee;
    const date = lastDayToReport(places, now);
    await db.transaction(async (tx) => {
      if (!(await claimDay(tx, franchisee, date)) || morningAfter(date, places) < since) return;
      const restaurants = await troubleAt(tx, places, date, now);
      if (restaurants.length === 0) return;
      const digest: Draft = {
        content: { kind: "digest", date, restaurants },
        recipientIds: [userId],
        restaurantIds: restaurants.map(({ restaurantId }) => restaurantId),
        sessionIds: restaurants.flatMap(({ missed }) => missed.map(({ id }) => id)),
      };
      await raise(tx, sender, [digest], now);
    });
  }
}
