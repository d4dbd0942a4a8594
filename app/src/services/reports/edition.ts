import {
  msBetween,
  type Instant,
  type Locale,
  type LoggedReading,
  type WeeklyReport,
} from "@holdline/core";
import type { TFunction } from "i18next";
import { errorText } from "#i18n/errorText.ts";
import { createFormat, type Format } from "#i18n/format.ts";
import { translatorFor } from "#i18n/index.ts";
import { chaptersOf, type Chapter } from "./chapters.ts";
import { marksOf, type Mark } from "./marks.ts";
import { deedsOf, dotted, manualReasonText, momentText } from "./wording.ts";

/** A week's report in one language, with the words that the PDF and the CSV share. */
export type Edition = {
  report: WeeklyReport;
  chapters: Chapter[];
  format: Format;
  t: TFunction<"reports">;
  result(reading: LoggedReading): string;
  method(reading: LoggedReading): string;
  /** Everything else that is known of it; empty for an ordinary reading. */
  notes(reading: LoggedReading): string;
};

export function editionOf(report: WeeklyReport, locale: Locale): Edition {
  const format = createFormat({ ...report.restaurant, locale });
  const t = translatorFor(locale, "reports");
  const logs = translatorFor(locale, "logs");
  const common = translatorFor(locale, "common");
  const results = {
    voided: logs("marks.voided"),
    inRange: common("verdict.inRange"),
    outOfRange: common("verdict.outOfRange"),
  };
  const methods = { manual: t("document.manual"), probe: t("document.infrared") };
  const trails = new Map(report.corrections.map((trail) => [trail.readingId, trail]));
  const readings = new Map(report.readings.map((reading) => [reading.id, reading]));

  function markInFull(mark: Mark, reading: LoggedReading): string {
    const { approval, voided, refusal } = reading;
    const act = ({ authorName, at }: { authorName: string; at: Instant }) => ({
      name: authorName,
      when: momentText(at, reading.date, format),
    });
    if (mark === "manual") return manualReasonText(reading, format);
    if (mark === "refused") return errorText({ reason: refusal }, locale);
    if (mark === "approved" && approval) return logs("reading.approvedBy", act(approval));
    if (mark === "voided" && voided)
      return `${logs("reading.voidedBy", act(voided))} (${voided.reason})`;
    return logs(`marks.${mark}`);
  }

  function correctiveAction(reading: LoggedReading): string {
    const trail = trails.get(reading.id);
    if (!trail) return "";
    const retemps = trail.retempIds
      .flatMap((id) => readings.get(id) ?? [])
      .filter(({ voided }) => !voided)
      .map(({ tempF, limits, authorName, capturedAt }) => ({
        text: `${logs("marks.retemp")} ${format.temperature(tempF, limits)}`,
        authorName,
        at: capturedAt,
      }));
    return [...deedsOf(trail, reading, format), ...retemps]
      .sort((one, other) => msBetween(other.at, one.at))
      .map(
        ({ text, authorName, at }) =>
          `${text} (${authorName}, ${momentText(at, reading.date, format)})`,
      )
      .join(" → ");
  }

  return {
    report,
    chapters: chaptersOf(report, report.generatedAt),
    format,
    t,
    result: ({ voided, inRange }) =>
      results[voided ? "voided" : inRange ? "inRange" : "outOfRange"],
    method: ({ source }) => methods[source],
    notes(reading) {
      // The result column says "out of range" unless it says "voided".
      const marks = marksOf(reading).filter((mark) => mark !== "outOfRange" || reading.voided);
      return dotted([...marks.map((mark) => markInFull(mark, reading)), correctiveAction(reading)]);
    },
  };
}
