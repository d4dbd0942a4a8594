import { localDateOf, localTimeOf, type Instant, type LoggedReading } from "@holdline/core";
import Papa from "papaparse";
import type { Chapter } from "./chapters.ts";
import type { Edition } from "./edition.ts";
import { slotText, standingText } from "./wording.ts";

/** What a spreadsheet would run as a formula. A temperature below zero isn't one. */
const FORMULA = /^(?!-\d+[.,]\d+$)[=+\-@\t\r]/;

type Cell = (reading: LoggedReading, chapter: Chapter) => string | null | undefined;

/** One row a reading, written as spreadsheets in the reader's language expect it. */
export function weekAsCsv({ report, chapters, format, t, result, method, notes }: Edition): string {
  const date = (at: Instant) => localDateOf(at, format.timezone);
  const time = (at: Instant) => localTimeOf(at, format.timezone);
  const degrees = (tempF: number | null, { limits }: LoggedReading) =>
    tempF === null ? null : format.degrees(tempF, limits).replace("−", "-");

  const columns: [string, Cell][] = [
    [t("columns.date"), ({ capturedAt }) => date(capturedAt)],
    [t("columns.time"), ({ capturedAt }) => time(capturedAt)],
    [t("columns.area"), ({ areaId }) => report.areaNames[areaId]],
    [t("columns.product"), ({ productName }) => productName],
    [t("columns.temperature"), (reading) => degrees(reading.tempF, reading)],
    [t("columns.unit"), () => `°${format.unit}`],
    [t("columns.min"), (reading) => degrees(reading.limits.minF, reading)],
    [t("columns.max"), (reading) => degrees(reading.limits.maxF, reading)],
    [t("columns.result"), result],
    [t("columns.method"), method],
    [t("columns.thermometer"), ({ probeSerial }) => probeSerial],
    [t("columns.takenBy"), ({ authorName }) => authorName],
    [t("columns.notes"), notes],
    [t("columns.session"), (_, chapter) => slotText(chapter, format)],
    [t("columns.standing"), (_, chapter) => standingText(chapter, format)],
    [t("columns.signedOffBy"), (_, { session }) => session?.signedOffBy],
    [t("columns.syncedAt"), ({ receivedAt: at }) => at && `${date(at)} ${time(at)}`],
  ];
  const rows = chapters.flatMap((chapter) =>
    chapter.readings.map((reading) => columns.map(([, cell]) => cell(reading, chapter))),
  );
  const table = Papa.unparse([columns.map(([heading]) => heading), ...rows], {
    delimiter: format.degrees(0).includes(",") ? ";" : ",",
    escapeFormulae: FORMULA,
    // Whichever of the two a spreadsheet splits on, a name that holds one stays in its cell.
    quotes: (cell) => /[,;]/.test(cell),
  });
  // Without the mark, Excel doesn't read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + table;
}
