import { randomUUID } from "node:crypto";
import type { CatalogItem, InventoryAccount } from "@holdline/core";
import { listen } from "@holdline/server/http/listen.ts";
import { Hono } from "hono";
import { DEMO_INVENTORY, DEMO_STOCK } from "./demoAccount.ts";

/** A test changes its fields to change what the service answers. */
export type StandInAccount = {
  login: InventoryAccount;
  products: CatalogItem[];
  /** Fewer than the client asks for, as the contract allows. */
  pageSize?: number;
  /** May answer in place of the page that begins at that product. */
  intercept?(offset: number): Promise<Response | undefined> | Response | undefined;
};

export type StandInInventory = {
  url: string;
  openAccount(products: CatalogItem[]): StandInAccount;
  stop(): Promise<void>;
};

/** The inventory contract of docs/catalog.md, on a loopback port, with the demo's account. */
export async function startInventory(): Promise<StandInInventory> {
  const accounts: StandInAccount[] = [{ login: DEMO_INVENTORY, products: DEMO_STOCK, pageSize: 8 }];

  const app = new Hono().get("/v1/accounts/:id/products", async (context) => {
    const { req } = context;
    const account = accounts.find(({ login }) => login.accountId === req.param("id"));
    if (!account) return context.body(null, 404);
    if (req.header("authorization") !== `Bearer ${account.login.key}`)
      return context.body(null, 401);

    const { products, pageSize = Number(req.query("limit") ?? 100) } = account;
    const start = Number(req.query("cursor") ?? 0);
    const end = start + pageSize;
    const page = {
      products: products.slice(start, end),
      next: end < products.length ? String(end) : null,
    };
    return (await account.intercept?.(start)) ?? context.json(page);
  });
  const http = await listen(app.fetch, "127.0.0.1", 0);

  return {
    url: `${http.url}/v1`,
    openAccount(products) {
      const account = { login: { accountId: randomUUID(), key: randomUUID() }, products };
      accounts.push(account);
      return account;
    },
    stop: () => http.drain(0),
  };
}
