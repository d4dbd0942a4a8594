import { openRestaurant, signUp } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";

const server = await startTestServer();
const manager = await signUp(server);
const { api } = manager;

const open = (plan) => openRestaurant(server, { manager, ...plan });
const withProduct = (type, choices, plan) =>
  open({ areas: [{ type, products: [{ name: "Food", ...choices }] }], ...plan });
const ruleOf = ({ rules, products: [product] }) =>
  rules.find(({ id }) => id === product.correctiveRuleId);

describe("a new product", () => {
  test.each([
    ["hot_hold", {}, 135, null, "reheat"],
    ["hot_hold", { minF: 140.04 }, 140, null, "reheat"],
    ["hot_hold", { maxF: 41 }, null, 41, "chill"],
    ["cold_hold", {}, null, 41, "chill"],
    ["cold_hold", { minF: 33 }, 33, 41, "chill"],
    ["cold_hold", { maxF: 0 }, null, 0, "discard"],
    ["receiving", { holding: "frozen" }, null, 0, "refuse"],
    ["receiving", { maxF: 41 }, null, 41, "refuse"],
    ["prep", { holding: "hot" }, 135, null, "reheat"],
  ])(
    "in %s with %j is held from %s to %s by the %s rule",
    async (type, choices, minF, maxF, kind) => {
      const { product, setup } = await withProduct(type, choices);
      expect(product()).toMatchObject({ minF, maxF });
      expect(ruleOf(setup).kind).toBe(kind);
    },
  );

  test.each([
    ["prep", {}, "limit_required"],
    ["hot_hold", { minF: null }, "limit_required"],
    ["hot_hold", { minF: 150, maxF: 140 }, "limits_crossed"],
  ])("in %s with %j is refused as %s", async (type, choices, reason) => {
    await expect(withProduct(type, choices)).rejects.toMatchObject({ status: 422, reason });
  });

  test("with a limit that no food has is told which", async () => {
    await expect(withProduct("hot_hold", { minF: 501 })).rejects.toThrow(/422.*minF/);
  });

  test("takes its limits from the restaurant's preset, whatever the unit", async () => {
    const french = await withProduct("hot_hold", {}, { unit: "C", preset: "france" });
    const unplaced = await withProduct("hot_hold", {}, { unit: "C" });

    expect(french.product().minF).toBe(145.4);
    expect(ruleOf(french.setup)).toMatchObject({ reheatToF: 145.4, reTempWithinMin: 60 });
    expect(unplaced.product().minF).toBe(135);
  });

  test("gets a label of its own, and its name stays as typed", async () => {
    const typed = [
      "Jalapeño Poppers",
      "jalapeno poppers!",
      "寿司",
      "🌮",
      `<b>'; drop table "products"`,
    ];
    const { product } = await open({ areas: [{ products: typed }] });

    expect(typed.map((name) => product(name).recognitionLabel)).toEqual([
      "jalapeno_poppers",
      "jalapeno_poppers_2",
      "寿司",
      "product",
      "b_drop_table_products",
    ]);
  });
});

describe("a product that the restaurant has", () => {
  test("can be in several areas, once each, and leave one of them", async () => {
    const { area, product } = await open({ areas: [{}, { name: "Drive-through", products: [] }] });
    const productId = product().id;
    const add = () =>
      api.addProduct({ params: { id: area("Drive-through").id }, body: { productId } });

    await add();
    await add();
    const { setup } = await api.removeProduct({ params: { id: area().id, productId } });

    expect(setup.areas.map(({ productIds }) => productIds)).toEqual([[], [productId]]);
  });

  test("is no use to another restaurant, and nor is its rule", async () => {
    const [theirs, ours] = [await open(), await open()];
    const { id: productId, correctiveRuleId } = theirs.product();

    for (const body of [{ productId }, { name: "Fries", correctiveRuleId }]) {
      await expect(api.addProduct({ params: { id: ours.area().id }, body })).rejects.toMatchObject({
        status: 404,
      });
    }
  });

  test("keeps its label when renamed, and gets the remedy for its new limits", async () => {
    const { product } = await open();

    const { setup } = await api.updateProduct({
      params: { id: product().id },
      body: { name: "Chicken salad", minF: null, maxF: 41 },
    });

    expect(setup.products).toMatchObject([{ name: "Chicken salad", recognitionLabel: "chicken" }]);
    expect(ruleOf(setup).kind).toBe("chill");
  });

  test("can't lose its last limit or take a rule for another kind of food", async () => {
    const { id, product, setup } = await open();
    const update = (body) => api.updateProduct({ params: { id: product().id }, body });
    const chill = setup.rules.find(({ kind }) => kind === "chill");

    await expect(update({ minF: null })).rejects.toMatchObject({ reason: "limit_required" });
    await expect(update({ correctiveRuleId: chill.id })).rejects.toMatchObject({
      reason: "rule_does_not_fit",
    });
    expect(await api.getSetup({ params: { id } })).toEqual(setup);
  });

  test("once archived leaves an empty area with nothing due, until it is restored", async () => {
    const { product, sessions } = await open({ areas: [{ timesOfDay: ["15:00"] }] });
    const setActive = (active) =>
      api.updateProduct({ params: { id: product().id }, body: { active } });

    await setActive(false);
    expect(await sessions()).toEqual([]);
    await setActive(true);
    expect(await sessions()).toHaveLength(1);
  });
});

test("a rule's window can change, and its target if it reheats", async () => {
  const [reheat, chill] = (await open()).setup.rules;
  const body = { reheatToF: 170, reTempWithinMin: 45 };

  await api.updateRule({ params: { id: reheat.id }, body });
  const { setup } = await api.updateRule({ params: { id: chill.id }, body });

  expect(setup.rules.slice(0, 2)).toMatchObject([body, { ...body, reheatToF: null }]);
});
