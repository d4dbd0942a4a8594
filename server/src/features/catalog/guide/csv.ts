import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { ensureString } from "ensure-string";
import { MAX_CATALOG_ITEMS } from "@holdline/core";
import Papa from "papaparse";
import { ApiError } from "#http/ApiError.ts";
import { findHeader, HEADER_WITHIN_ROWS, type Table } from "./header.ts";
import { rowError } from "./rowError.ts";

// Node 20's own misreads œ, ’ and € in Windows-1252, which is what Excel's plain "CSV" is.
Object.assign(globalThis, { TextDecoder });

const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_WITHIN_CHARACTERS = 64_000;
/** Leaves room for empty rows, section titles and items that are listed twice. */
const MAX_ROWS = 5 * MAX_CATALOG_ITEMS;

/** The one that brings out a header. Counting them is misled by titles and decimal commas. */
function separatorOf(text: string): string {
  const top = text.slice(0, HEADER_WITHIN_CHARACTERS);
  return SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(top, { delimiter, preview: HEADER_WITHIN_ROWS });
    return { delimiter, doubt: findHeader(data).doubt };
  }).reduce((best, other) => (other.doubt < best.doubt ? other : best)).delimiter;
}

export function readCsv(bytes: Buffer): Table {
  const text = ensureString(bytes).replace(/\r\n?/g, "\n");
  if (text.includes("\0")) throw new ApiError("guide_unreadable");
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: "\n",
    preview: MAX_ROWS + 1,
  });
  if (errors[0]) throw rowError("guide_row_broken", errors[0].row ?? 0);
  if (data.length > MAX_ROWS) throw new ApiError("guide_too_large");
  return data;
}
