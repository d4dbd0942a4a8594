import type { Locale, WeeklyReport } from "@holdline/core";
import { withoutAccents } from "#i18n/search.ts";
import type { Documents } from "#platform/documents.ts";
import { weekAsCsv } from "./csv.ts";
import { editionOf } from "./edition.ts";
import { weekAsHtml } from "./pdf/document.ts";

export type ExportKind = "pdf" | "csv";

export function shareWeek(
  documents: Documents,
  report: WeeklyReport,
  kind: ExportKind,
  locale: Locale,
): Promise<void> {
  const edition = editionOf(report, locale);
  const plainWords = withoutAccents(report.restaurant.name).match(/\w+/g);
  const fileName = `${[edition.t("document.fileName"), ...(plainWords ?? []), report.from].join("-")}.${kind}`;
  return kind === "pdf"
    ? documents.sharePdf(fileName, weekAsHtml(edition))
    : documents.shareCsv(fileName, weekAsCsv(edition));
}
