import { PRESETS, readyRules } from "@holdline/core";
import { expect, test } from "vitest";
import { createFormat } from "#i18n/format.ts";
import { productDraft } from "./productDraft.ts";

const setup = {
  preset: "us",
  rules: readyRules(PRESETS.us).map((rule) => ({ ...rule, id: rule.kind })),
  products: [{ id: "mac", name: "Mac & cheese", active: true }],
};

function save(typed, { areaType = "hot_hold", unit = "F", product } = {}) {
  const format = createFormat({ locale: "fr", timezone: "UTC", unit });
  const area = { id: "area", type: areaType, productIds: ["mac"] };
  const { schema, values } = productDraft({
    setup: { ...setup, areas: [area] },
    area,
    product,
    format,
  });
  return schema.safeParse({ ...values, name: "Chicken", ...typed });
}

test("a new product takes its area's limit and rule", () => {
  expect(save({}).data).toMatchObject({ minF: 135, maxF: null, correctiveRuleId: "reheat" });
});

test("renaming a product in a Celsius restaurant leaves its limit exactly as it was", () => {
  const product = { minF: 134.9, maxF: null, correctiveRuleId: "discard" };
  expect(save({}, { unit: "C", product }).data).toMatchObject(product);
});

test.each([
  ["0", "F", 0],
  [" −18,0 ", "C", -0.4],
  ["4 °c", "F", 39.2],
])("a maximum typed as %j in °%s is %d °F", (maxF, unit, stored) => {
  expect(save({ maxF }, { areaType: "receiving", unit }).data).toMatchObject({
    minF: null,
    maxF: stored,
    correctiveRuleId: "refuse",
  });
});

test("a rule that no longer suits the limits gives way to one that does", () => {
  const product = { minF: 135, maxF: null, correctiveRuleId: "reheat" };
  expect(save({ minF: "", maxF: "41" }, { product }).data.correctiveRuleId).toBe("chill");
});

test.each(["hot", "1350", "1.2.3"])("%j is refused, not dropped", (minF) => {
  expect(save({ minF }).error.issues).toMatchObject([{ path: ["minF"] }]);
});

test("an area takes no second product of the same name, but a product keeps its own", () => {
  expect(save({ name: " mac  & Cheese" }).error.issues).toMatchObject([{ path: ["name"] }]);

  const product = { name: "Mac & cheese", minF: 135, maxF: null };
  expect(save({ name: product.name }, { product }).data).toMatchObject(product);
});

test.each([
  ["C", { minF: "", maxF: "41" }, "maxF"],
  ["F", { minF: "60" }, "minF"],
  ["F", { minF: "", maxF: "135" }, "maxF"],
])("in °%s, %j is refused because lukewarm food would pass", (unit, typed, field) => {
  expect(save(typed, { unit }).error.issues).toMatchObject([{ path: [field] }]);
});

test("dough may be lukewarm between two limits", () => {
  expect(save({ minF: "75", maxF: "95" }).data).toMatchObject({ minF: 75, maxF: 95 });
});
