import { HOUR_MS, MINUTE_MS } from "@holdline/core";
import { expect, test } from "vitest";
import { createFormat } from "./format.ts";

const chicago = createFormat({ locale: "en", timezone: "America/Chicago", unit: "F" });
const paris = createFormat({ locale: "fr", timezone: "Europe/Paris", unit: "C" });
const plain = (text) => text.replace(/\s/g, " ");

test("an instant shows on the restaurant's clock", () => {
  expect(plain(chicago.dateTime("2027-01-08T01:05:00.000Z"))).toBe("Jan 7, 7:05 PM");
  expect(paris.time("2027-01-07T17:05:00.000Z")).toBe("18:05");
});

test("no zone shifts a date, a weekday or a time of day", () => {
  expect(chicago.date("2027-01-07")).toBe("Thu, Jan 7");
  expect(chicago.weekday(1)).toBe("Mon");
  expect(plain(chicago.timeOfDay("00:30"))).toBe("12:30 AM");
  expect(paris.day("2027-01-06", "2027-01-07")).toBe("Hier");
});

test("a day or a week of another year names it", () => {
  expect(chicago.day("2026-03-02", "2027-03-05")).toBe("Mar 2, 2026");
  expect(chicago.days("2026-03-02", "2026-03-08", "2027-03-05")).toBe("Mar 2 – Mar 8, 2026");
  expect(chicago.days("2027-03-01", "2027-03-07", "2027-03-05")).toBe("Mar 1 – Mar 7");
});

test.each([
  [-5, "0 s"],
  [59_999, "59 s"],
  [MINUTE_MS, "1 min"],
  [2 * HOUR_MS, "2 h"],
  [65 * MINUTE_MS, "1 h 5 min"],
  [75 * HOUR_MS, "3 days"],
])("%i ms is %s", (ms, text) => {
  expect(plain(chicago.duration(ms))).toBe(text);
});

test("numbers follow the language, and the unit follows the restaurant", () => {
  expect(plain(paris.percent(87.5))).toBe("87,5 %");
  expect(paris.percent(null)).toBe("–");
  expect(plain(paris.limits({ minF: 135, maxF: null }))).toBe("57,2 °C ou plus");
  expect(plain(chicago.limits({ minF: null, maxF: 0 }))).toBe("0.0 °F or below");
});
