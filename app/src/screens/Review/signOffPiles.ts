import { awaitsSignOff, type LoggedReading } from "@holdline/core";
import { wasMissed, type Chapter } from "#services/reports/chapters.ts";
import { marksOf } from "#services/reports/marks.ts";

export type Piles = Record<"exceptions" | "routine" | "signed", Chapter[]>;

/** The readings that a manager should see before signing. */
export function remarkable(
  { readings, refused }: Chapter,
  photosToCheck: string[],
): LoggedReading[] {
  return [...readings, ...refused].filter(
    (reading) => marksOf(reading, photosToCheck.includes(reading.id)).length > 0,
  );
}

/** A day's finished sessions. Those that are still running are in no pile. */
export function pilesOf(chapters: Chapter[], photosToCheck: string[]): Piles {
  const unsigned = chapters.filter(({ session }) => session && awaitsSignOff(session));
  const exceptions = unsigned.filter(
    (chapter) =>
      wasMissed(chapter) ||
      chapter.session?.onTimeByDeviceClock ||
      chapter.offLine.length > 0 ||
      remarkable(chapter, photosToCheck).length > 0,
  );
  return {
    exceptions,
    routine: unsigned.filter((chapter) => !exceptions.includes(chapter)),
    signed: chapters.filter(({ session }) => session?.signedOffAt),
  };
}
