import {
  daysAfter,
  findArea,
  instantAt,
  localDateOf,
  recordsOf,
  statusAt,
  type DisplayedDay,
  type DisplayedReading,
  type Instant,
  type LoggedReading,
  type Setup,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { entriesIn } from "#features/readings/queries.ts";
import { sessionRows } from "#features/sessions/queries.ts";
import { found } from "#http/ApiError.ts";
import { entriesLeftUnresolved } from "./queries.ts";

export async function displayedDay(sql: Sql, setup: Setup, now: Instant): Promise<DisplayedDay> {
  const { restaurantId, name, timezone, unit } = setup;
  const date = localDateOf(now, timezone);
  const yesterday = daysAfter(date, -1);
  const [log, leftOver, sessions] = await Promise.all([
    entriesIn(sql, restaurantId, { from: date, to: date }),
    entriesLeftUnresolved(sql, restaurantId, yesterday),
    sessionRows(sql, [restaurantId], yesterday, date),
  ]);
  const { readings, refused } = recordsOf([...leftOver, ...log], setup, now);
  const areaName = (id: string) => found(findArea(setup, id)).name;
  const displayed = (reading: LoggedReading) => displayedReading(reading, areaName(reading.areaId));

  // Yesterday's last session is today's business if its grace ran past midnight.
  const midnight = instantAt(date, "00:00", timezone);
  const owed = sessions
    .filter((session) => session.dueAt !== null)
    .filter(({ submittedAt, deadline }) => submittedAt === null && deadline >= midnight);
  const cameDue = (missed: boolean) =>
    owed
      .filter((session) => session.dueAt <= now)
      .filter((session) => (statusAt(session, now).status === "missed") === missed)
      .map(({ areaId, dueAt }) => ({ areaName: areaName(areaId), dueAt }));

  return {
    restaurant: { name, timezone, unit },
    date,
    now,
    overdue: cameDue(true),
    dueNow: cameDue(false),
    nextDueAt: owed.find(({ dueAt }) => dueAt > now)?.dueAt ?? null,
    unresolved: [...readings, ...refused]
      .filter(({ outcome, awaitsDiscard }) => outcome === "open" || awaitsDiscard)
      .map(displayed),
    readings: readings.filter((reading) => reading.date === date).map(displayed),
  };
}

function displayedReading(reading: LoggedReading, areaName: string): DisplayedReading {
  return {
    id: reading.id,
    capturedAt: reading.capturedAt,
    areaName,
    productName: reading.productName,
    tempF: reading.tempF,
    limits: reading.limits,
    inRange: reading.inRange,
    source: reading.source,
    outcome: reading.outcome,
    awaitsDiscard: reading.awaitsDiscard,
    initials: initialsOf(reading.authorName),
    voided: reading.voided !== null,
  };
}

function initialsOf(name: string): string {
  const [first = "", ...rest] = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return (first + (rest.at(-1) ?? "")).toUpperCase();
}
