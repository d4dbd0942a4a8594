import { loggedReadings, type LoggedReading, type SessionSummary } from "@holdline/core";
import { areaDayLog, type AreaDay } from "#features/sessions/areaDayLog.ts";
import { findSession, summarize } from "#features/sessions/queries.ts";
import { found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";

export async function readingAsItStands(
  { db, clock }: Base,
  reading: AreaDay & { id: string },
): Promise<LoggedReading> {
  const readings = loggedReadings(await areaDayLog(db, reading), clock.now());
  return found(readings.find(({ id }) => id === reading.id));
}

export async function sessionAsItStands({ db, clock }: Base, id: string): Promise<SessionSummary> {
  return summarize(found(await findSession(db, id)), clock.now());
}
