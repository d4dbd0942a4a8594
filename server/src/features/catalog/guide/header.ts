import { ApiError } from "#http/ApiError.ts";

/** Rows of cells, with the empty rows in place so that errors can give a row's number. */
export type Table = string[][];

/** A column is undefined when no heading names it, or two name it equally well. */
export type Header = { row: number; sku?: number; name?: number; doubt: number };

export const HEADER_WITHIN_ROWS = 100;
const HEADER_WITHIN_COLUMNS = 200;
const LONGEST_HEADING = 60;

const THING =
  "(item|product|prod|article|art|produit|producto|articulo|material|part|stock|catalog|ingredient)";
const CODE = "(sku|code|codigo|cod|clave|ref|reference|referencia)";
const NUMBER = `(${CODE}|#|n|no|nr|nbr|num|number|numero|id)`;
const SUPPLIER = "(supplier|vendor|distributor|dist|fournisseur|proveedor)";
const NAME = "(name|nom|nombre)";
const DESCRIPTION =
  "(desc|descr|description|descripcion|designation|libelle|denomination|denominacion)";

function whole(...patterns: string[]): RegExp[] {
  return patterns.map((pattern) => new RegExp(`^(${pattern})$`));
}

/** The surest first. They match whole, so "Customer Product Number" and "Class Description" don't. */
const SKU_HEADINGS = whole(
  "sku",
  `(sku|supc|ugs)${NUMBER}?`,
  `${THING}${NUMBER}|${NUMBER}${THING}`,
  `${SUPPLIER}(sku|ref|${THING}${NUMBER}?)|${NUMBER}${THING}${SUPPLIER}`,
  CODE,
  `ref(erence|erencia)?${SUPPLIER}`,
  "id",
  "upc|gtin|ean",
);
const NAME_HEADINGS = whole(
  "productname|nombreproducto|nomproduit",
  `${THING}${NAME}|${NAME}${THING}`,
  NAME,
  `${THING}${DESCRIPTION}|${DESCRIPTION}${THING}`,
  `${DESCRIPTION}1?`,
  THING,
);
const [BARE_THING] = whole(THING) as [RegExp];
const LOOKS_LIKE_CODE = /^(?=.*\d)[\w./-]+$/;

const DOUBT_OF_A_TIE = 50;
const DOUBT_OF_NO_COLUMN = 100;

/** "N° de l’article" gives `narticle`. */
function fold(heading: string): string {
  return heading
    .slice(0, LONGEST_HEADING)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{Mark}/gu, "")
    .replace(/\(.*\)|\b(d|de|del|du|l|la)\b|[^a-z\d#]/g, "");
}

function findColumn(headings: string[], patterns: RegExp[]): { column?: number; doubt: number } {
  for (const [doubt, pattern] of patterns.entries()) {
    const columns = headings.flatMap((heading, column) => (pattern.test(heading) ? column : []));
    if (columns.length > 1) return { doubt: DOUBT_OF_A_TIE };
    if (columns.length === 1) return { column: columns[0], doubt };
  }
  return { doubt: DOUBT_OF_NO_COLUMN };
}

function readAsHeader(cells: string[], row: number, top: Table): Header {
  const headings = cells.slice(0, HEADER_WITHIN_COLUMNS).map(fold);
  // A bare "Item" heads numbers in one guide and names in the next, so what is under it decides.
  const overCodes = headings.map((heading, column) => {
    if (!BARE_THING.test(heading)) return false;
    const below = top.slice(row + 1).flatMap((other) => other[column]?.trim() || []);
    return below.filter((cell) => LOOKS_LIKE_CODE.test(cell)).length > below.length / 2;
  });
  const forSku = headings.map((heading, column) =>
    BARE_THING.test(heading) && !overCodes[column] ? "" : heading,
  );
  const forName = headings.map((heading, column) => (overCodes[column] ? "" : heading));
  const sku = findColumn(forSku, [...SKU_HEADINGS, BARE_THING]);
  const name = findColumn(forName, NAME_HEADINGS);
  return { row, sku: sku.column, name: name.column, doubt: sku.doubt + name.doubt };
}

const NO_HEADER: Header = { row: 0, doubt: 2 * DOUBT_OF_NO_COLUMN };

function surest(headers: Header[]): Header {
  return headers.reduce((best, header) => (header.doubt < best.doubt ? header : best), NO_HEADER);
}

/** The row that is most like a header, under any titles and account details. */
export function findHeader(table: Table): Header {
  return surest(table.slice(0, HEADER_WITHIN_ROWS).map(readAsHeader));
}

export function isComplete(header: Header): header is Required<Header> {
  return header.sku !== undefined && header.name !== undefined;
}

export function missingColumns(tables: Table[]): ApiError {
  const { sku, name } = surest(tables.map(findHeader));
  if (sku !== undefined) return new ApiError("guide_needs_name");
  return new ApiError(name === undefined ? "guide_needs_columns" : "guide_needs_sku");
}
