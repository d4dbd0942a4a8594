import { expect, test } from "vitest";
import { matchesSearch } from "./search.ts";

test.each([
  ["Jalapeño poppers", " POP  jalapeno", true],
  ["Rosa's Diner", "rosa’s", true],
  ["Rosa’s Diner", "rosas", true],
  ["Steak de bœuf", "boeuf", true],
  ["MAC & CHEESE", "mac&cheese", true],
  ["Chicken wings", "chicken thigh", false],
])("%j, searched for as %j, is found: %s", (text, search, found) => {
  expect(matchesSearch(text, search)).toBe(found);
});
