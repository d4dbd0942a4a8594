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
import { LRUCache } from "lru-cache";
import type { Sql } from "#db/database.ts";
import { setupVersion } from "#db/setupSnapshots.ts";
import type { AreaDay } from "#features/sessions/areaDayLog.ts";
import { saveSessions } from "#features/sessions/plan.ts";
import { findSession, lockSession, type PlannedSession } from "#features/sessions/queries.ts";
import { ApiError, found } from "#http/ApiError.ts";

export type Place = {
  session: PlannedSession;
  latestSetup: Setup;
  /** The version that the fact names, if the restaurant has it. */
  namedSetup: Setup | null;
};

/** A session's id never passes to another area or date. */
const areaDays = new LRUCache<string, AreaDay>({ max: 50_000 });

export async function areaDayOf(sql: Sql, fact: SessionFact): Promise<AreaDay> {
  const known = areaDays.get(fact.sessionId) ?? (await findSession(sql, fact.sessionId));
  if (known) {
    areaDays.set(fact.sessionId, known);
    return known;
  }
  if (fact.kind !== "start") throw new ApiError("not_found");
  return found(
    await sql.first<AreaDay>(
      "select restaurant_id, id as area_id, $2::date as date from areas where id = $1",
      [fact.areaId, fact.date],
    ),
  );
}

/** Finds a fact's session and locks its restaurant, whose facts are then stored one at a time. */
export async function locate(sql: Sql, fact: SessionFact, day: AreaDay): Promise<Place> {
  const { restaurantId } = day;
  const [{ version }, planned] = await Promise.all([
    sql.one<{ version: number }>(
      "select setup_version as version from restaurants where id = $1 for no key update",
      [restaurantId],
    ),
    lockSession(sql, fact.sessionId),
  ]);
  const named = fact.setupVersion ?? version;
  const setups = {
    latestSetup: await setupVersion(sql, restaurantId, version),
    namedSetup: named > version ? null : await setupVersion(sql, restaurantId, named),
  };

  if (!planned && fact.kind === "start") await saveSessions(sql, [sessionStartedBy(fact, setups)]);
  const session = found(planned ?? (await lockSession(sql, fact.sessionId)));
  // Another start took the id while this one waited for the lock.
  if (session.areaId !== day.areaId || session.date !== day.date) throw new ApiError("id_taken");
  return { session, ...setups };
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
