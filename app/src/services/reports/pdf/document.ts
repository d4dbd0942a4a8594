import type { Edition } from "../edition.ts";
import { dotted } from "../wording.ts";
import { chapterTable, refusedTable } from "./logTables.ts";
import { markup } from "./markup.ts";
import { STYLE } from "./style.ts";
import { figures, missedSessions } from "./summary.ts";

/** The page that the phone prints to a PDF. It loads nothing. */
export function weekAsHtml(edition: Edition): string {
  const { report, chapters, format, t } = edition;
  const { name, timezone } = report.restaurant;
  const week = `${format.date(report.from, "full")} – ${format.date(report.to, "full")}`;
  const tables = chapters
    .filter(({ readings, offLine }) => readings.length + offLine.length > 0)
    .map((chapter) => chapterTable(chapter, edition));
  const legend = markup`<b class="manual">${t("document.manual")}</b> ${t("document.legend")}`;

  return markup`<!doctype html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8">
        <title>${dotted([t("document.title"), name, week])}</title>
        <style>${STYLE}</style>
      </head>
      <body>
        <header>
          <div><b class="brand">Holdline · ${t("document.title")}</b><h1>${name}</h1></div>
          <div>
            <b>${week}</b>
            <p class="muted">${t("asOf", { when: format.dateTime(report.generatedAt, "withYear") })}</p>
            <p class="muted">${t("document.timezone", { timezone })}</p>
          </div>
        </header>
        ${figures(edition)}
        <h2>${t("document.missed")}</h2>
        ${missedSessions(edition)}
        <h2>${t("readings")} (${format.number(report.readings.length)})</h2>
        <p>${tables.length > 0 ? legend : t("empty")}</p>
        ${tables}
        ${report.refused.length > 0 && refusedTable(edition)}
      </body>
    </html>`.html;
}
