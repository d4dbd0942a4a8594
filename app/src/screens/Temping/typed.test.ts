import { parseTemperature } from "@holdline/core";
import { expect, test } from "vitest";
import { switchSign } from "./typed.ts";

test.each([
  ["18,5", -18.5],
  ["-18", 18],
  [" −4", 4],
  ["+3", -3],
])("the sign key turns %j into %d", (typed, tempF) => {
  expect(parseTemperature(switchSign(typed), "F")).toBe(tempF);
});

test("the sign key can be pressed before the digits", () => {
  expect(parseTemperature(`${switchSign("")}5`, "F")).toBe(-5);
});
