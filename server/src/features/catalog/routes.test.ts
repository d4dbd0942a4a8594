import { batchesOf, MAX_CATALOG_ITEMS, productsOf } from "@holdline/core";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";
import { BEEF, CHICKEN, openCatalog, PINEAPPLE, STOCK } from "./test/stock.ts";

const server = await startTestServer();

async function stocked(items = STOCK) {
  const types = { Line: "hot_hold", Window: "hot_hold", Dock: "receiving", Cooler: "cold_hold" };
  const areas = Object.entries(types).map(([name, type]) => ({ name, type, products: [] }));
  const kitchen = await openCatalog(server, { areas });
  const { api, params } = kitchen;
  const keep = (items) => api.keepCatalogItems({ params, body: { items } });
  await keep(items);

  async function add(areaName, items, holding) {
    const { id } = kitchen.area(areaName);
    const { setup } = await api.addCatalogProducts({ params: { id }, body: { items, holding } });
    return productsOf(setup, id);
  }
  return { ...kitchen, keep, add };
}

test("items are kept once, listed by name, and only in their own restaurant", async () => {
  const { keep, names } = await stocked([PINEAPPLE, BEEF, BEEF]);
  await keep(STOCK);

  expect(await names()).toEqual(["Bœuf haché", "Chicken thigh", "Piña, diced"]);
  expect(await (await openCatalog(server)).names()).toEqual([]);
});

test("many items join an area in one edit, and sending it again adds nothing", async () => {
  const { add, api, params, setup } = await stocked();
  const products = await add("Line", [CHICKEN, BEEF, CHICKEN]);

  expect(products).toMatchObject([
    { name: "Chicken thigh", catalogSku: "88120", minF: 135, maxF: null },
    { name: "Bœuf haché", catalogSku: "00417", minF: 135, maxF: null },
  ]);
  expect((await api.getSetup({ params })).version).toBe(setup.version + 1);
  expect(await add("Line", [CHICKEN, BEEF])).toEqual(products);
});

test("one SKU is a product for each way of holding it, whatever it is renamed to", async () => {
  const { add, api } = await stocked();
  const [hot] = await add("Line", [CHICKEN]);
  const [frozen] = await add("Dock", [CHICKEN], "frozen");
  await api.updateProduct({ params: { id: hot.id }, body: { name: "Grilled thigh" } });

  expect(frozen).toMatchObject({ catalogSku: "88120", minF: null, maxF: 0 });
  expect(await add("Window", [CHICKEN])).toMatchObject([{ id: hot.id, minF: 135 }]);
});

test("food in the cooler doesn't inherit the dock's rule of refusing the delivery", async () => {
  const { add, setup } = await stocked();
  const ruleOf = ([product]) => setup.rules.find(({ id }) => id === product.correctiveRuleId).kind;

  expect(ruleOf(await add("Dock", [BEEF], "chilled"))).toBe("refuse");
  expect(ruleOf(await add("Cooler", [BEEF]))).toBe("chill");
});

test("items that share a SKU or a name stay apart", async () => {
  const [sameSku, sameName] = [
    { ...CHICKEN, name: "Gravy" },
    { sku: "5", name: "Gravy" },
  ];
  const { add } = await stocked([CHICKEN, sameSku, sameName]);
  await add("Line", [CHICKEN]);

  const labels = (await add("Line", [sameSku, sameName])).map((each) => each.recognitionLabel);
  expect(labels).toEqual(["chicken_thigh", "gravy", "gravy_2"]);
});

test("an unknown item, or no limit, adds none of the items", async () => {
  const { add, api, params } = await stocked();

  await expect(add("Line", [BEEF, { sku: "1", name: "Ghost" }])).rejects.toMatchObject({
    status: 404,
  });
  await expect(add("Dock", [BEEF])).rejects.toMatchObject({ reason: "limit_required" });
  expect((await api.getSetup({ params })).products).toEqual([]);
});

test("removing an item leaves its product", async () => {
  const { add, api, params, names } = await stocked();
  const products = await add("Line", [BEEF]);
  await api.removeCatalogItems({ params, body: { items: [BEEF, PINEAPPLE] } });

  expect(await names()).toEqual(["Chicken thigh"]);
  expect((await api.getSetup({ params })).products).toEqual(products);
});

test("batches of the longest items fit in a request, until the catalog is full", async () => {
  const { api, params, keep, names } = await stocked([BEEF]);
  const many = (length, text) =>
    Array.from({ length }, (_, index) => ({
      sku: `${index}`.padEnd(40, text),
      name: text.repeat(120),
    }));
  for (const batch of batchesOf(many(1200, "鶏"))) await keep(batch);
  const { login } = server.inventory.openAccount(many(MAX_CATALOG_ITEMS - 1201, "x"));
  await api.linkInventory({ params, body: login });

  await expect(keep([CHICKEN])).rejects.toMatchObject({
    reason: "catalog_full",
  });
  expect(await names()).toHaveLength(MAX_CATALOG_ITEMS);
});
