import { MAX_CATALOG_ITEMS, MAX_GUIDE_BYTES } from "@holdline/core";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { BEEF, CHICKEN, openCatalog, PINEAPPLE, STOCK } from "../test/stock.ts";

const server = await startTestServer();
const { api, params, names } = await openCatalog(server);

const preview = (content) => api.previewOrderGuide({ params, file: new Blob([content]) });
const workbook = (...sheets) =>
  writeWorkbook(sheets.map((data, index) => ({ data, sheet: `Sheet ${index}` }))).toBuffer();

const ROWS = '00417,Bœuf haché\n88120,Chicken thigh\nP-9,"Piña, diced"\n';
const PLAIN = `SKU,Name\n${ROWS}`;
const laidOut = (header, rowOf) => [header, ...STOCK.map(rowOf)].join("\r\n");

test.each(
  Object.entries({
    plain: PLAIN,
    "a byte-order mark": `\ufeff${PLAIN}`,
    "mixed line ends": PLAIN.replace("\n", "\r").replace("\n", "\r\n"),
    "Excel's Unicode text": Buffer.from(
      laidOut("\ufeffsku\tNAME", ({ sku, name }) => `${sku}\t${name}`),
      "utf16le",
    ),
    "French Excel": Buffer.from(
      laidOut(
        "Tarif, mars, 2027\n;;\nN° d'article;Libellé;Prix",
        ({ sku, name }) => `${sku};${name};4,50\n;;`,
      ).replace("œ", "\x9c"),
      "latin1",
    ),
    "Spanish headings": `Código del artículo,Descripción\n${ROWS}`,
    "account details above": `Name,Test Kitchen,Code,44\n\nItem #,Item Name\n${ROWS}`,
    "look-alike columns": laidOut(
      "Line Number|Group Name|Product Description|Customer Product Number|Product Number|Mfr #",
      ({ sku, name }) => `1|Meat|${name}|55|${sku}|66`,
    ),
    "Item over numbers": `Item,Description\n${ROWS}`,
    "Item over names": `Code,Item\n${ROWS}`,
    "a repeated header and rows": PLAIN + PLAIN,
    "padded and wrapped cells": laidOut(
      " SKU , Name ",
      ({ sku, name }) => ` ${sku}\u00a0,"${name.replace(" ", " \n")}"`,
    ),
    "zeros kept by a formula": laidOut("SKU;Name", ({ sku, name }) => `="${sku}";${name}`),
  }),
)("reads a guide with %s", async (_, content) => {
  expect(await preview(content)).toEqual({ items: STOCK, skipped: { count: 0, examples: [] } });
});

test("reads every sheet of a workbook that has the columns, and stores nothing", async () => {
  const file = await workbook(
    [["Spring prices"]],
    [
      ["Meat"],
      [null],
      ["SUPC", "Desc"],
      [BEEF.sku, BEEF.name],
      [Number(CHICKEN.sku), CHICKEN.name],
    ],
    [
      ["Product", "Item No."],
      [PINEAPPLE.name, PINEAPPLE.sku],
    ],
  );

  expect((await preview(file)).items).toEqual(STOCK);
  expect(await names()).toEqual([]);
});

test("says which rows it left out, and keeps a SKU's two names", async () => {
  expect(await preview("SKU,Name\nPOULTRY\n1,Wings frozen\n1,Wings hot\n,House sauce")).toEqual({
    items: [
      { sku: "1", name: "Wings frozen" },
      { sku: "1", name: "Wings hot" },
    ],
    skipped: { count: 2, examples: ["POULTRY", "House sauce"] },
  });
});

test.each([
  ["", "guide_needs_columns"],
  [ROWS, "guide_needs_columns"],
  ["SKU,Name\n", "guide_empty"],
  ["Product;Description\nFries;Crinkle cut", "guide_needs_sku"],
  ["Item No,Product Code,Name\n1,2,Fries", "guide_needs_sku"],
  ["SKU;Price\n1;4,50", "guide_needs_name"],
  ["%PDF-1.7\n\0\0", "guide_unreadable"],
  ["PK\x03\x04 cut short", "guide_unreadable"],
])("%j is refused as %s", async (content, reason) => {
  await expect(preview(content)).rejects.toMatchObject({ reason });
});

test.each([
  ["2,Onion, diced", "guide_row_broken"],
  ['2,"Onion', "guide_row_broken"],
  ["1.23457E+11,Onion", "guide_sku_rounded"],
  [`2,${"n".repeat(121)}`, "guide_row_too_long"],
])("the row %s is named as %s", async (row, reason) => {
  await expect(preview(`SKU,Name\n\n${row}\n3,Fries\n`)).rejects.toMatchObject({
    reason,
    details: { row: 3 },
  });
});

test("takes a guide at the limit, and none beyond", async () => {
  const rows = Array.from({ length: MAX_CATALOG_ITEMS }, (_, sku) => `${sku},Fries`);
  const full = ["SKU,Name", ...rows].join("\n");

  expect((await preview(full)).items).toHaveLength(MAX_CATALOG_ITEMS);
  await expect(preview(`${full}\nx,Fries`)).rejects.toMatchObject({ reason: "guide_too_large" });
  await expect(preview("\n".repeat(MAX_GUIDE_BYTES))).rejects.toMatchObject({ status: 413 });
});

test.each([
  ["unpacks to too much", " ".repeat(65 * 1024 * 1024)],
  ["has a value in its far corner", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
])(
  "a small workbook that %s is refused",
  async (_, rows) => {
    const sheet = strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
    const file = zipSync(
      { ...unzipSync(await workbook([["SKU"]])), "xl/worksheets/sheet1.xml": sheet },
      { level: 1 },
    );

    await expect(preview(file)).rejects.toMatchObject({ reason: "guide_too_large" });
  },
  60_000,
);
