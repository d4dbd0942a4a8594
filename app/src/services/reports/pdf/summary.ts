import { EXCEPTION_KINDS, weekdayOf } from "@holdline/core";
import { wasMissed } from "../chapters.ts";
import type { Edition } from "../edition.ts";
import { dotted, historyText, onTimeText, slotText, standingText } from "../wording.ts";
import { markup, type Markup } from "./markup.ts";

export function figures({ report, format, t }: Edition): Markup {
  const bars = report.days.map(
    ({ date, compliance }) => markup`
      <div>
        <b>${format.percent(compliance)}</b>
        <div class="track"><div style="height: ${compliance ?? 0}%"></div></div>
        ${format.weekday(weekdayOf(date))}
      </div>`,
  );
  const counts = EXCEPTION_KINDS.map(
    (kind) => markup`
      <tbody><tr>
        <td>${t(`counts.${kind}`)}</td>
        <td class="figure"><b>${format.number(report.counts[kind])}</b></td>
      </tr></tbody>`,
  );
  return markup`
    <div class="summary">
      <div>
        <h2>${t("compliance")}</h2>
        <p class="headline"><b>${format.percent(report.compliance)}</b> ${onTimeText(report, format)}</p>
        <div class="chart">${bars}</div>
      </div>
      <div>
        <h2>${t("behind")}</h2>
        <table><col style="width: 85%">${counts}</table>
      </div>
    </div>`;
}

export function missedSessions({ report, chapters, format, t }: Edition): Markup {
  const rows = chapters.filter(wasMissed).map((chapter) => {
    const unfinished = !chapter.session?.submittedAt && t("document.notSubmitted");
    return markup`
      <tbody><tr>
        <td>${format.date(chapter.date)}</td>
        <td>${slotText(chapter, format)}</td>
        <td>${report.areaNames[chapter.areaId]}</td>
        <td class="failed">${standingText(chapter, format)}</td>
        <td>${dotted([unfinished, historyText(chapter, format)])}</td>
      </tr></tbody>`;
  });
  if (rows.length === 0) return markup`<p>${t("document.noneMissed")}</p>`;
  return markup`
    <table>
      <thead><tr class="columns">
        <th style="width: 13%">${t("columns.date")}</th>
        <th style="width: 10%">${t("columns.time")}</th>
        <th style="width: 20%">${t("columns.area")}</th>
        <th style="width: 11%">${t("columns.result")}</th>
        <th>${t("columns.notes")}</th>
      </tr></thead>
      ${rows}
    </table>`;
}
