import { expect, test } from "vitest";
import { foodWordsOf } from "./name.ts";

test.each([
  ["Pizza slices", "Pizza"],
  ["Wings 6 pc", "Wings"],
  ["Hot and sour soup, quart", "Hot and sour soup"],
  ["CREAM SOUR 4/5LB", "CREAM SOUR"],
  ["Rebanadas de pizza", "pizza"],
  ["Pointes de pizza", "pizza"],
  ["2% milk quarts", "2% milk"],
  ["Lait 2 %", "Lait 2 %"],
  ["Cupcakes", "Cupcakes"],
  ["2 gâteaux", "gâteaux"],
  ["Large cup", "Large cup"],
])("the food in %s is %s", (name, food) => {
  expect(foodWordsOf(name)).toBe(food);
});
