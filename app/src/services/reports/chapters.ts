import {
  groupBy,
  type Instant,
  type LocalDate,
  type Logbook,
  type LoggedReading,
  type OffLineRecord,
  type SessionSummary,
} from "@holdline/core";

/** One session's part of a logbook. */
export type Chapter = {
  id: string;
  areaId: string;
  date: LocalDate;
  /** When work on it began, or else when it was due. */
  at: Instant;
  /** Null for an extra check that no list of sessions has, as none of its readings counts. */
  session: SessionSummary | null;
  readings: LoggedReading[];
  refused: LoggedReading[];
  offLine: OffLineRecord[];
};

/** The sessions that have come due or hold any work, in the order that they happened. */
export function chaptersOf(logbook: Logbook, now: Instant): Chapter[] {
  const sessions = new Map(
    logbook.sessions.flatMap((session) =>
      [session.id, ...session.formerIds].map((id) => [id, session] as const),
    ),
  );
  const chapterId = ({ sessionId }: { sessionId: string }) =>
    sessions.get(sessionId)?.id ?? sessionId;
  const readings = groupBy(logbook.readings, chapterId);
  const refused = groupBy(logbook.refused, chapterId);
  const offLine = groupBy(logbook.offLine, chapterId);

  const openers = [
    ...logbook.sessions.flatMap(({ id, areaId, date, startedAt, dueAt }) => {
      const at = startedAt ?? (dueAt !== null && dueAt <= now ? dueAt : null);
      return at ? { sessionId: id, areaId, date, at } : [];
    }),
    ...[...readings.values()].flatMap(([first]) =>
      first ? { ...first, at: first.capturedAt } : [],
    ),
    ...logbook.offLine,
  ];
  const firstOpeners = new Map(openers.reverse().map((opener) => [chapterId(opener), opener]));
  return [...firstOpeners]
    .map(([id, { areaId, date, at }]) => ({
      id,
      areaId,
      date,
      at,
      session: sessions.get(id) ?? null,
      readings: readings.get(id) ?? [],
      refused: refused.get(id) ?? [],
      offLine: offLine.get(id) ?? [],
    }))
    .sort((one, other) =>
      one.date + one.at + one.areaId < other.date + other.at + other.areaId ? -1 : 1,
    );
}

/** Missed, whether or not it was finished afterwards. */
export function wasMissed({ session }: Chapter): boolean {
  return session !== null && (session.late || session.status === "missed");
}
