import {
  catalogItemSchema,
  INVENTORY_READ_MS,
  MAX_CATALOG_ITEMS,
  SECOND_MS,
  type CatalogItem,
  type InventoryAccount,
} from "@holdline/core";
import { z } from "zod";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";

export type InventoryOptions = {
  /** Left out, no account can be linked. */
  inventoryUrl?: string;
  inventoryPageMs?: number;
};

export type InventoryClient = {
  /** All of them or, if any page fails, none. */
  productsOf(account: InventoryAccount): Promise<CatalogItem[]>;
  isOpen(): boolean;
  close(): void;
};

const PAGE_SIZE = 500;
const REFUSALS = [401, 403, 404];

const pageSchema = z.object({
  products: z.array(catalogItemSchema),
  next: z.string().min(1).nullable(),
});
type Page = z.infer<typeof pageSchema>;

export function createInventoryClient({
  inventoryUrl,
  inventoryPageMs = 10 * SECOND_MS,
  log,
}: Pick<Base, "log"> & InventoryOptions): InventoryClient {
  const life = new AbortController();
  const base = inventoryUrl?.replace(/\/?$/, "/");

  async function fetchPage(
    { accountId, key }: InventoryAccount,
    cursor: string | null,
    withinMs: number,
  ): Promise<Page> {
    const url = new URL(`accounts/${encodeURIComponent(accountId)}/products`, base);
    url.searchParams.set("limit", String(PAGE_SIZE));
    if (cursor) url.searchParams.set("cursor", cursor);
    // Inside `any`, Node 20 can collect an `AbortSignal.timeout` before it fires.
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(new Error("Timed out")), withinMs);
    try {
      const response = await fetch(url, {
        headers: { authorization: `Bearer ${key}`, accept: "application/json" },
        // The key goes to the operator's address and nowhere else.
        redirect: "manual",
        signal: AbortSignal.any([life.signal, patience.signal]),
      });
      if (response.ok) return pageSchema.parse(await response.json());
      await response.body?.cancel();
      throw REFUSALS.includes(response.status)
        ? new ApiError("inventory_refused")
        : new Error(`Answered ${response.status}`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function fetchAll(account: InventoryAccount): Promise<CatalogItem[]> {
    const deadline = performance.now() + INVENTORY_READ_MS;
    const products: CatalogItem[] = [];
    const cursors = new Set<string | null>();
    let cursor: string | null = null;
    do {
      if (cursors.has(cursor)) throw new Error("Gave the same cursor twice");
      cursors.add(cursor);
      const leftMs = deadline - performance.now();
      if (leftMs <= 0) throw new Error("Timed out");
      const page: Page = await fetchPage(account, cursor, Math.min(inventoryPageMs, leftMs));
      if (products.length + page.products.length > MAX_CATALOG_ITEMS)
        throw new ApiError("catalog_full");
      products.push(...page.products);
      cursor = page.next;
    } while (cursor);
    return products;
  }

  return {
    async productsOf(account) {
      if (!base) throw new ApiError("inventory_not_offered");
      return fetchAll(account).catch((error: Error) => {
        if (error instanceof ApiError) throw error;
        // A syntax error quotes the answer, which could be an echo of the key.
        const cause = error instanceof SyntaxError ? "Not JSON" : String(error.cause ?? error);
        log.warn({ cause: cause.slice(0, 500) }, "The inventory service failed");
        throw new ApiError("inventory_unavailable");
      });
    },
    isOpen: () => base !== undefined && !life.signal.aborted,
    close: () => life.abort(),
  };
}
