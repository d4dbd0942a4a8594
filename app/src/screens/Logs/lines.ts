import type { Instant, Logbook, LoggedReading, OffLineRecord } from "@holdline/core";
import { chaptersOf, type Chapter } from "#services/reports/chapters.ts";

export type Line = { id: string } & (
  | { kind: "chapter"; chapter: Chapter }
  | { kind: "reading"; reading: LoggedReading }
  | { kind: "offLine"; record: OffLineRecord }
  | { kind: "refusedHeading" }
);

/** A day as one flat list. While it isn't `whole`, the list ends where its readings do. */
export function linesOf(logbook: Logbook, now: Instant, whole: boolean): Line[] {
  const loadedUpTo = logbook.readings.at(-1)?.capturedAt ?? now;
  const readingLine = (reading: LoggedReading): Line => ({
    id: reading.id,
    kind: "reading",
    reading,
  });
  const lines = chaptersOf(logbook, now)
    .filter(({ at }) => whole || at <= loadedUpTo)
    .flatMap((chapter): Line[] => [
      { id: chapter.id, kind: "chapter", chapter },
      ...chapter.readings.map(readingLine),
      ...chapter.offLine.map((record): Line => ({ id: record.id, kind: "offLine", record })),
    ]);
  if (!whole || logbook.refused.length === 0) return lines;
  return [...lines, { id: "refused", kind: "refusedHeading" }, ...logbook.refused.map(readingLine)];
}
