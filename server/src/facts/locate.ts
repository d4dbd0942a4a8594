import {
  answersTo,
  extraSession,
  isScheduledSessionId,
  sessionsOn,
  type Fact,
  type Session,
  type SessionFact,
  type Setup,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { setupVersion } from "#db/setupSnapshots.ts";
import { saveSessions } from "#features/sessions/plan.ts";
import { lockSession, type SessionRow } from "#features/sessions/queries.ts";
import { ApiError, found } from "#http/ApiError.ts";

export type Place = {
  session: SessionRow;
  latestSetup: Setup;
  /** The version that the fact names, if the restaurant has it. */
  namedSetup: Setup | null;
};

/** Finds a fact's session and locks its restaurant, whose facts are then stored one at a time. */
export async function locate(sql: Sql, fact: SessionFact): Promise<Place> {
  const [locked, planned] = await Promise.all([
    lockRestaurantOf(sql, fact),
    lockSession(sql, fact.sessionId),
  ]);
  const restaurant = found(locked);
  const named = fact.setupVersion ?? restaurant.version;
  const setups = {
    latestSetup: await setupVersion(sql, restaurant.id, restaurant.version),
    namedSetup: named > restaurant.version ? null : await setupVersion(sql, restaurant.id, named),
  };

  if (planned || fact.kind !== "start") return { session: found(planned), ...setups };
  await saveSessions(sql, [sessionStartedBy(fact, setups)]);
  return { session: found(await lockSession(sql, fact.sessionId)), ...setups };
}

function lockRestaurantOf(
  sql: Sql,
  fact: SessionFact,
): Promise<{ id: string; version: number } | undefined> {
  return sql.first(
    `select id, setup_version as version from restaurants
     where id = coalesce(
       (select restaurant_id from sessions
        where id = coalesce((select session_id from former_sessions where id = $1), $1)),
       (select restaurant_id from areas where id = $2))
     for no key update`,
    [fact.sessionId, fact.kind === "start" ? fact.areaId : null],
  );
}

/** Work on a time that has since left the schedule is kept as an extra check. */
function sessionStartedBy(
  { sessionId, areaId, date }: Fact<"start">,
  { latestSetup, namedSetup }: Omit<Place, "session">,
): Session {
  const scheduledIn = (setup: Setup) =>
    sessionsOn(setup, date).find(
      (session) => session.areaId === areaId && answersTo(session, sessionId),
    );

  const scheduled = scheduledIn(latestSetup);
  if (scheduled) return scheduled;
  // An extra check mustn't take the id of a session that some schedule has yet to make.
  if (isScheduledSessionId(sessionId) && !(namedSetup && scheduledIn(namedSetup)))
    throw new ApiError("not_found");
  return extraSession(sessionId, areaId, date);
}
