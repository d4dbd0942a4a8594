import fc from "fast-check";
import { expect, test } from "vitest";
import { formatDegrees, isInRange, parseTemperature, toTempF } from "./temperature.ts";

test.each([
  [134.999998, "F", 135],
  [57.2, "C", 135],
  [-0.25, "F", -0.3],
  [-17.8, "C", 0],
  [-21.25, "C", -6.3],
])("%d °%s is stored as %d °F", (value, unit, tempF) => {
  expect(toTempF(value, unit)).toBe(tempF);
});

test("a limit is inside the range, and zero is a limit", () => {
  expect(isInRange(135, { minF: 135, maxF: null })).toBe(true);
  expect(isInRange(134.9, { minF: 135, maxF: null })).toBe(false);
  expect(isInRange(0, { minF: null, maxF: 0 })).toBe(true);
  expect(isInRange(0.1, { minF: null, maxF: 0 })).toBe(false);
});

test("a failing figure gets hundredths where tenths would show its limit", () => {
  const style = { unit: "C", locale: "fr", limits: { minF: 135, maxF: null } };
  expect([134.9, 135].map((tempF) => formatDegrees(tempF, style))).toEqual(["57,17", "57,2"]);
});

test("no figure contradicts its verdict", () => {
  const tenths = fc.integer({ min: -400, max: 5000 });
  fc.assert(
    fc.property(tenths, fc.integer({ min: -3, max: 3 }), fc.boolean(), (limit, off, isMinimum) => {
      const limitsAt = (value) => ({
        minF: null,
        maxF: null,
        [isMinimum ? "minF" : "maxF"]: value,
      });
      const limits = limitsAt(limit / 10);
      const shown = (tempF) =>
        Number(formatDegrees(tempF, { unit: "C", locale: "en", limits }).replace("−", "-"));
      const tempF = (limit + off) / 10;
      expect(isInRange(shown(tempF), limitsAt(shown(limit / 10)))).toBe(isInRange(tempF, limits));
    }),
    { numRuns: 5000 },
  );
});

test.each([
  ["150", "F", 150],
  [" 3,5 ", "C", 38.3],
  ["−18", "C", -0.4],
  ["- 5.", "F", -5],
  ["60°c", "F", 140],
  ["-0", "F", 0],
  ["", "F", null],
  ["1,234", "F", null],
  ["1e2", "F", null],
  ["hot", "F", null],
])("typing %j where °%s is expected gives %j", (text, unit, tempF) => {
  expect(parseTemperature(text, unit)).toBe(tempF);
});
