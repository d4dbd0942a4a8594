import { endpoints, minutesAfter } from "@holdline/core";
import { createClient, send } from "@holdline/dev/server/client.ts";
import { startDevServer } from "@holdline/dev/server/devServer.ts";
import { startTestServer, TEST_MORNING } from "@holdline/dev/server/testServer.ts";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { BEEF, CHICKEN, openCatalog, STOCK } from "../test/stock.ts";

const logged = [];
const log = pino({ level: "debug" }, { write: (line) => logged.push(line) });
const server = await startTestServer({ log, inventoryPageMs: 2000 });

const ALL = STOCK.map(({ name }) => name);
const FRIES = { sku: "7", name: "Fries" };
const hoursOn = (hours) => minutesAfter(TEST_MORNING, hours * 60);

async function linked() {
  const kitchen = await openCatalog(server);
  const { api, params } = kitchen;
  const account = server.inventory.openAccount(STOCK);
  account.pageSize = 2;
  await api.linkInventory({ params, body: account.login });
  onTestFinished(() => api.unlinkInventory({ params }));
  return { ...kitchen, account, refresh: () => api.refreshCatalog({ params }) };
}

async function anotherServer(options) {
  const other = await startDevServer({
    databaseUrl: server.databaseUrl,
    now: TEST_MORNING,
    ticking: false,
    inventoryUrl: server.inventory.url,
    ...options,
  });
  onTestFinished(() => other.stop());
  return other;
}

test("linking fills the catalog from every page", async () => {
  const { account, catalog } = await linked();

  expect(await catalog()).toMatchObject({
    linkable: true,
    link: { accountId: account.login.accountId, failure: null },
    items: STOCK,
  });
});

test("the key is in no answer, log line or row", async () => {
  const { account, manager, params, refresh } = await linked();
  const { key, accountId } = account.login;
  account.intercept = () => new Response(`Key ${key}`);
  await expect(refresh()).rejects.toMatchObject({ status: 502 });

  const answer = await (
    await send(server.url, manager.token, endpoints.getCatalog, { params })
  ).text();
  const rows = JSON.stringify(await server.db.rows("select * from inventory_links"));
  expect(rows).toContain(accountId);
  expect(logged.join()).toContain("The inventory service failed");
  expect([answer, rows, ...logged].join()).not.toContain(key.slice(0, 8));
});

test.each([
  [{ key: "wrong" }, "inventory_refused"],
  [{ accountId: "nobody" }, "inventory_refused"],
  [{ accountId: ".." }, "invalid_request"],
  [{ key: "two\nlines" }, "invalid_request"],
])("linking with %j is refused, and the old link works on", async (typo, reason) => {
  const { account, api, params, refresh, names } = await linked();

  await expect(
    api.linkInventory({ params, body: { ...account.login, ...typo } }),
  ).rejects.toMatchObject({ reason });
  await refresh();
  expect(await names()).toEqual(ALL);
});

test("a refresh follows the account, and neither it nor unlinking touches a guide's items", async () => {
  const { account, api, params, refresh, names, catalog } = await linked();
  await api.keepCatalogItems({ params, body: { items: [BEEF] } });
  account.products = [{ ...CHICKEN, name: "Chicken leg" }, FRIES, FRIES];

  await refresh();
  expect(await names()).toEqual(["Bœuf haché", "Chicken leg", "Fries"]);
  await api.unlinkInventory({ params });
  expect(await catalog()).toMatchObject({ link: null, items: [BEEF] });
});

test.each([
  ["an error", () => new Response(null, { status: 500 }), "inventory_unavailable"],
  ["a revoked key", () => new Response(null, { status: 401 }), "inventory_refused"],
  ["a web page", () => new Response("<html>"), "inventory_unavailable"],
  ["no word of the next page", () => Response.json({ products: [] }), "inventory_unavailable"],
  [
    "a cursor that loops",
    () => Response.json({ products: [], next: "2" }),
    "inventory_unavailable",
  ],
  ["a redirect", () => Response.redirect(server.inventory.url), "inventory_unavailable"],
  ["silence", () => new Promise(() => {}), "inventory_unavailable"],
])("%s on the second page removes nothing", async (_, answer, reason) => {
  const { account, refresh, catalog } = await linked();
  account.intercept = (offset) => (offset > 0 ? answer() : undefined);

  await expect(refresh()).rejects.toMatchObject({ reason });
  expect(await catalog()).toMatchObject({ link: { failure: reason }, items: STOCK });
});

test("an empty daily refresh removes nothing, and is tried again in an hour", async () => {
  const { account, catalog } = await linked();
  account.products = [];
  await server.setClock(hoursOn(25));
  expect(await catalog()).toMatchObject({ link: { failure: "inventory_empty" }, items: STOCK });

  account.products = [FRIES];
  await server.setClock(hoursOn(26.1));
  expect(await catalog()).toMatchObject({ link: { failure: null }, items: [FRIES] });
});

test("two servers refresh an account once a day between them", async () => {
  const { account, names } = await linked();
  const servers = [server, await anotherServer()];
  let reads = 0;
  account.products = [FRIES];
  account.intercept = () => void reads++;

  await Promise.all(servers.map((each) => each.setClock(hoursOn(23))));
  expect(reads).toBe(0);
  await Promise.all(servers.map((each) => each.setClock(hoursOn(24.1))));
  expect(reads).toBe(1);
  expect(await names()).toEqual(["Fries"]);
});

test("a refresh that unlinking overtakes brings nothing back", async () => {
  const { account, api, params, refresh, names } = await linked();
  account.intercept = async () => void (await api.unlinkInventory({ params }));

  await refresh();
  expect(await names()).toEqual([]);
});

test("under a new secret, the manager is asked for the key again", async () => {
  const { catalog } = await linked();
  await (await anotherServer({ jwtSecret: "another secret altogether" })).setClock(hoursOn(25));

  expect(await catalog()).toMatchObject({ link: { failure: "inventory_refused" }, items: STOCK });
});

test("a server without the service's address offers no link", async () => {
  const { account, manager, params } = await linked();
  const api = createClient((await anotherServer({ inventoryUrl: undefined })).url, manager.token);

  await expect(api.linkInventory({ params, body: account.login })).rejects.toMatchObject({
    reason: "inventory_not_offered",
  });
  expect(await api.getCatalog({ params })).toMatchObject({ linkable: false, items: STOCK });
});
