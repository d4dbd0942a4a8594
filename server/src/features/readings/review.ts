import {
  awaitsSignOff,
  daysAfter,
  groupBy,
  localDateOf,
  loggedReadings,
  type Instant,
  type Review,
  type Setup,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import type { LogEvent } from "#features/feature.ts";
import { sessionRows, summarize } from "#features/sessions/queries.ts";
import {
  awaitApproval,
  countHeldFacts,
  entriesAwaitingApproval,
  stopAwaitingApproval,
} from "./queries.ts";

/** Older days can still be signed off, but nobody is reminded of them. */
const SIGN_OFF_REMINDER_DAYS = 7;

export async function reviewOf(
  sql: Sql,
  { restaurantId, timezone }: Setup,
  now: Instant,
): Promise<Review> {
  const today = localDateOf(now, timezone);
  const [manual, sessions, heldFacts] = await Promise.all([
    entriesAwaitingApproval(sql, restaurantId),
    sessionRows(sql, [restaurantId], daysAfter(today, 1 - SIGN_OFF_REMINDER_DAYS), today),
    countHeldFacts(sql, restaurantId),
  ]);
  const unsigned = sessions.map((session) => summarize(session, now)).filter(awaitsSignOff);
  return {
    awaitingApproval: loggedReadings(manual, now),
    unsigned: [...groupBy(unsigned, ({ date }) => date)]
      .map(([date, { length }]) => ({ date, sessions: length }))
      .sort((one, other) => other.date.localeCompare(one.date)),
    heldFacts,
  };
}

export async function trackApprovals(sql: Sql, { entry, now }: LogEvent): Promise<void> {
  if (entry.kind === "approval" || entry.kind === "void")
    await stopAwaitingApproval(sql, entry.readingId);
  else if (loggedReadings([entry], now)[0]?.awaitsApproval) await awaitApproval(sql, entry);
}
