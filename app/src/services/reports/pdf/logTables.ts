import { awaitsSignOff, type Limits, type LoggedReading, type OffLineRecord } from "@holdline/core";
import type { Format } from "#i18n/format.ts";
import { translatorFor } from "#i18n/index.ts";
import { wasMissed, type Chapter } from "../chapters.ts";
import type { Edition } from "../edition.ts";
import {
  dotted,
  historyText,
  momentText,
  offLineReasonText,
  slotText,
  standingText,
} from "../wording.ts";
import { markup, type Markup } from "./markup.ts";

/** With their widths in percent. */
const COLUMNS = [
  ["time", 9],
  ["product", 23],
  ["temperature", 10],
  ["limit", 11],
  ["result", 15],
  ["takenBy", 15],
  ["method", 17],
] as const;

export function chapterTable(chapter: Chapter, edition: Edition): Markup {
  const { report, format, t } = edition;
  const { date, areaId, session, readings, offLine } = chapter;
  const serials = [...new Set(readings.flatMap(({ probeSerial }) => probeSerial ?? []))].join(", ");
  const particulars = dotted([
    report.restaurant.name,
    serials && t("document.thermometers", { serials }),
    historyText(chapter, format),
    session && awaitsSignOff(session) && t("document.notSignedOff"),
  ]);
  const title = markup`
    <div>
      <span>${dotted([format.date(date, "full"), slotText(chapter, format), report.areaNames[areaId]])}</span>
      <span class="${wasMissed(chapter) && "failed"}">${standingText(chapter, format)}</span>
    </div>
    <p class="muted">${particulars}</p>`;
  return logTable(title, edition, [
    ...readings.map((reading) => readingRows(reading, edition.notes(reading), edition)),
    ...offLine.map((record) => offLineRow(record, format)),
  ]);
}

export function refusedTable(edition: Edition): Markup {
  const { report, format } = edition;
  const t = translatorFor(format.locale, "logs");
  const rows = report.refused.map((reading) => {
    const place = [format.date(reading.date), report.areaNames[reading.areaId]];
    return readingRows(reading, dotted([...place, edition.notes(reading)]), edition);
  });
  return logTable(
    markup`<div>${t("refusedTitle")}</div><p class="muted">${t("refusedText")}</p>`,
    edition,
    rows,
  );
}

function logTable(title: Markup, { t }: Edition, rows: Markup[]): Markup {
  const headings = COLUMNS.map(
    ([name]) =>
      markup`<th class="${name === "temperature" && "figure"}">${t(`columns.${name}`)}</th>`,
  );
  return markup`
    <table class="log">
      <colgroup>${COLUMNS.map(([, width]) => markup`<col style="width: ${width}%">`)}</colgroup>
      <thead>
        <tr class="title"><th colspan="${COLUMNS.length}">${title}</th></tr>
        <tr class="columns">${headings}</tr>
      </thead>
      ${rows}
    </table>`;
}

function readingRows(
  reading: LoggedReading,
  notes: string,
  { format, result, method }: Edition,
): Markup {
  const failed = !reading.inRange && !reading.voided && "failed";
  return markup`
    <tbody class="${reading.source} ${reading.voided !== null && "voided"}">
      <tr>
        <td>${momentText(reading.capturedAt, reading.date, format)}</td>
        <td class="struck">${reading.productName}</td>
        <td class="struck figure ${failed}"><b>${format.temperature(reading.tempF, reading.limits)}</b></td>
        <td>${limitsInShort(reading.limits, format)}</td>
        <td class="${failed}">${failed && "▲ "}${result(reading)}</td>
        <td>${reading.authorName}</td>
        <td class="method">${method(reading)}</td>
      </tr>
      ${notes && markup`<tr class="notes"><td></td><td colspan="6">${notes}</td></tr>`}
    </tbody>`;
}

function offLineRow(record: OffLineRecord, format: Format): Markup {
  const scope = translatorFor(format.locale, "logs")(`offLine.${record.scope}`);
  return markup`
    <tbody>
      <tr>
        <td>${momentText(record.at, record.date, format)}</td>
        <td>${record.productNames.join(", ")}</td>
        <td class="figure">–</td>
        <td colspan="2"><b>${scope}</b> · ${offLineReasonText(record, format)}</td>
        <td colspan="2">${record.authorName}</td>
      </tr>
    </tbody>`;
}

function limitsInShort({ minF, maxF }: Limits, format: Format): string {
  const bound = (sign: string, limit: number | null) =>
    limit === null ? "" : `${sign}\u00a0${format.temperature(limit)}`;
  return `${bound("≥", minF)} ${bound("≤", maxF)}`;
}
