import {
  catalogItemSchema,
  itemKey,
  MAX_CATALOG_ITEMS,
  type CatalogItem,
  type GuidePreview,
} from "@holdline/core";
import { ApiError } from "#http/ApiError.ts";
import { readCsv } from "./csv.ts";
import { findHeader, isComplete, missingColumns, type Header, type Table } from "./header.ts";
import { rowError } from "./rowError.ts";
import { readWorkbook } from "./workbook.ts";

const ZIP_SIGNATURE = "PK\x03\x04";
const SKIPPED_EXAMPLES = 3;
const EXAMPLE_LENGTH = 40;
/** `="0048211"` and `'0048211` are how exports keep a spreadsheet from dropping the zeros. */
const FORCED_TEXT = /^="(.*)"$|^'(.*)$/;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

type Line = CatalogItem & { row: number; overflows: boolean };

function tidy(cell = ""): string {
  return cell.replace(/[\s\p{Control}\u200b]+/gu, " ").trim();
}

/** The rows under a header that have a SKU or a name. A guide laid out for print repeats its header. */
function linesOf(table: Table, header: Required<Header>): Line[] {
  const headings = table[header.row] ?? [];
  const skuHeading = tidy(headings[header.sku]);
  return table
    .map((cells, row) => ({
      row,
      sku: tidy(cells[header.sku]).replace(FORCED_TEXT, "$1$2"),
      name: tidy(cells[header.name]),
      overflows: cells.slice(headings.length).some((cell) => cell.trim()),
    }))
    .filter(({ row, sku, name }) => row > header.row && (sku || name) && sku !== skuHeading);
}

function itemOf(line: Line): CatalogItem {
  if (line.overflows) throw rowError("guide_row_broken", line.row);
  if (ROUNDED_NUMBER.test(line.sku)) throw rowError("guide_sku_rounded", line.row);
  const { data } = catalogItemSchema.safeParse(line);
  if (!data) throw rowError("guide_row_too_long", line.row);
  return data;
}

function previewOf(lines: Line[]): GuidePreview {
  const items = new Map<string, CatalogItem>();
  const skipped: string[] = [];
  for (const line of lines) {
    if (line.sku && line.name) {
      const item = itemOf(line);
      if (items.set(itemKey(item), item).size > MAX_CATALOG_ITEMS)
        throw new ApiError("guide_too_large");
    } else {
      skipped.push((line.sku || line.name).slice(0, EXAMPLE_LENGTH));
    }
  }
  if (items.size === 0) throw new ApiError("guide_empty");
  return {
    items: [...items.values()],
    skipped: { count: skipped.length, examples: skipped.slice(0, SKIPPED_EXAMPLES) },
  };
}

/** Goes by the content, since phones and mail programs change a file's name and type. */
export async function readGuide(bytes: Buffer): Promise<GuidePreview> {
  const isWorkbook = bytes.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const tables = isWorkbook ? await readWorkbook(bytes) : [readCsv(bytes)];
  const sheets = tables.flatMap((table) => {
    const header = findHeader(table);
    return isComplete(header) ? [linesOf(table, header)] : [];
  });
  if (sheets.length === 0) throw missingColumns(tables);
  return previewOf(sheets.flat());
}
