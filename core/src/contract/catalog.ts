import { z } from "zod";
import { nameSchema, textSchema } from "../primitives.ts";
import { groupBy } from "../records/groupBy.ts";
import { holdingSchema } from "../setup/productDefaults.ts";
import { setupSchema, type Product } from "../setup/setup.ts";
import { instantSchema, SECOND_MS } from "../time.ts";
import { emptySchema, idParamsSchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";

export const MAX_CATALOG_ITEMS = 20_000;
/** This many items of the greatest length still fit in a JSON body. */
export const MAX_ADDED_AT_ONCE = 500;
export const MAX_GUIDE_BYTES = 8 * 1024 * 1024;
/** The longest that the server spends reading an inventory account. */
export const INVENTORY_READ_MS = 45 * SECOND_MS;

/** SKU and name together tell an item apart: suppliers reuse each other's numbers. */
export const catalogItemSchema = z.object({ sku: textSchema(40), name: nameSchema });
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export function itemKey({ sku, name }: CatalogItem): string {
  return `${sku}\0${name}`;
}

const BATCH_BYTES = 255_000;
const EMPTY_ITEM_BYTES = '{"sku":"","name":""},'.length;
const MOST_BYTES_A_CHARACTER = 3;

/** Splits items into lists that each fit in a JSON body. */
export function batchesOf(items: CatalogItem[]): CatalogItem[][] {
  const batches: CatalogItem[][] = [];
  let room = 0;
  for (const { sku, name } of items) {
    const bytes = EMPTY_ITEM_BYTES + MOST_BYTES_A_CHARACTER * (sku.length + name.length);
    if (bytes > room) {
      batches.push([]);
      room = BATCH_BYTES;
    }
    batches.at(-1)?.push({ sku, name });
    room -= bytes;
  }
  return batches;
}

/** Finds the products made from an item. They can be renamed, so names count only for a shared SKU. */
export function productFinder(
  catalog: CatalogItem[],
  products: Product[],
): (item: CatalogItem) => Product[] {
  const itemsBySku = groupBy(catalog, ({ sku }) => sku);
  const productsBySku = groupBy(products, ({ catalogSku }) => catalogSku);
  return ({ sku, name }) =>
    (productsBySku.get(sku) ?? []).filter(
      (product) => itemsBySku.get(sku)?.length === 1 || product.name === name,
    );
}

export const inventoryAccountSchema = z.object({
  accountId: textSchema(120).regex(/^\w[\w.@-]*$/),
  key: textSchema(500).regex(/^[!-~]+$/),
});
export type InventoryAccount = z.infer<typeof inventoryAccountSchema>;

const inventoryLinkSchema = z.object({
  accountId: z.string(),
  /** When its products last came in. */
  refreshedAt: instantSchema.nullable(),
  /** The `reason` for which the latest refresh changed nothing. */
  failure: z.string().nullable(),
});
export type InventoryLink = z.infer<typeof inventoryLinkSchema>;

const listedItemSchema = z.object({ sku: z.string(), name: z.string() });

const catalogSchema = z.object({
  /** False on a server with no inventory service. */
  linkable: z.boolean(),
  link: inventoryLinkSchema.nullable(),
  items: z.array(listedItemSchema.extend({ source: z.enum(["inventory", "guide"]) })),
});
export type Catalog = z.infer<typeof catalogSchema>;

const guidePreviewSchema = z.object({
  items: z.array(listedItemSchema),
  /** Rows with only a SKU or only a name, such as section titles, and the text of the first few. */
  skipped: z.object({ count: z.int(), examples: z.array(z.string()) }),
});
export type GuidePreview = z.infer<typeof guidePreviewSchema>;

const someItemsSchema = z.object({
  items: z.array(catalogItemSchema).min(1),
});
const change = { params: idParamsSchema, response: emptySchema };

export const catalogEndpoints = {
  getCatalog: {
    method: "get",
    path: "/restaurants/{id}/catalog",
    summary: "What the restaurant carries, by name, and the state of its inventory link",
    params: idParamsSchema,
    response: catalogSchema,
  },
  linkInventory: {
    method: "put",
    path: "/restaurants/{id}/inventory-link",
    summary: "Link an inventory account, in place of any other, and take in its products",
    body: inventoryAccountSchema,
    ...change,
  },
  unlinkInventory: {
    method: "delete",
    path: "/restaurants/{id}/inventory-link",
    summary: "Forget the account, its key and its items; products made from them stay",
    ...change,
  },
  refreshCatalog: {
    method: "post",
    path: "/restaurants/{id}/catalog/refresh",
    summary: "Take in the linked account's products now",
    ...change,
  },
  previewOrderGuide: {
    method: "post",
    path: "/restaurants/{id}/catalog/preview",
    summary: "Read the items of a CSV or XLSX order guide, storing nothing",
    params: idParamsSchema,
    upload: { file: "file", maxBytes: MAX_GUIDE_BYTES },
    response: guidePreviewSchema,
  },
  keepCatalogItems: {
    method: "post",
    path: "/restaurants/{id}/catalog/items",
    summary: "Keep items of an order guide in the catalog",
    body: someItemsSchema,
    ...change,
  },
  removeCatalogItems: {
    method: "post",
    path: "/restaurants/{id}/catalog/removals",
    summary: "Remove items that came from order guides; products made from them stay",
    body: someItemsSchema,
    ...change,
  },
  addCatalogProducts: {
    method: "post",
    path: "/areas/{id}/catalog-products",
    summary: "Put catalog items at the end of an area, reusing products that are held alike",
    params: idParamsSchema,
    body: z.object({
      items: someItemsSchema.shape.items.max(MAX_ADDED_AT_ONCE),
      holding: holdingSchema.optional(),
    }),
    response: z.object({ setup: setupSchema }),
  },
} as const satisfies Record<string, Endpoint>;

export const catalogProblems = {
  catalog_full: { status: 409, message: "A catalog holds at most 20,000 items." },
  inventory_not_offered: { status: 409, message: "This server has no inventory service." },
  inventory_refused: { status: 422, message: "The inventory service refused the id or the key." },
  inventory_unavailable: { status: 502, message: "The inventory service gave no usable answer." },
  inventory_empty: { status: 409, message: "The inventory account lists no products." },
  guide_unreadable: { status: 415, message: "The file is not a readable CSV or XLSX file." },
  guide_too_large: { status: 413, message: "An order guide may have 20,000 items and 8 MB." },
  guide_empty: { status: 422, message: "No row has both a SKU and a name." },
  guide_needs_columns: { status: 422, message: "Head one column SKU and another Name." },
  guide_needs_sku: { status: 422, message: "Head exactly one column, the item numbers, SKU." },
  guide_needs_name: { status: 422, message: "Head exactly one column, the names, Product name." },
  guide_row_broken: { status: 422, message: "It has a stray quotation mark or separator." },
  guide_row_too_long: { status: 422, message: "A SKU may have 40 characters, and a name 120." },
  guide_sku_rounded: { status: 422, message: "A spreadsheet rounded its SKU, as in 1.2E+11." },
} as const satisfies Problems;
