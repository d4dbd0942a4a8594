import { expect, test } from "vitest";
import { instantAt, localDateOf, mondayOf, timezoneSchema } from "./calendar.ts";
import { instantSchema } from "./time.ts";

test.each([
  ["an ordinary time", "2027-01-07", "11:00", "America/Chicago", "2027-01-07T17:00:00.000Z"],
  ["a skipped time", "2027-03-14", "02:30", "America/New_York", "2027-03-14T07:30:00.000Z"],
  ["a time after the skip", "2027-03-14", "11:00", "America/New_York", "2027-03-14T15:00:00.000Z"],
  ["a repeated time", "2027-11-07", "01:30", "America/New_York", "2027-11-07T05:30:00.000Z"],
  ["a repeated time in Paris", "2027-10-31", "02:30", "Europe/Paris", "2027-10-31T00:30:00.000Z"],
  ["a quarter-hour zone", "2027-01-07", "00:00", "Asia/Kathmandu", "2027-01-06T18:15:00.000Z"],
])("%s has one instant", (_, date, time, zone, instant) => {
  expect(instantAt(date, time, zone)).toBe(instant);
});

test("days and weeks are the restaurant's", () => {
  const sundayNight = localDateOf("2027-01-11T05:59:59.999Z", "America/Chicago");
  const mondayMorning = localDateOf("2027-01-11T06:00:00.000Z", "America/Chicago");
  expect([sundayNight, mondayMorning].map(mondayOf)).toEqual(["2027-01-04", "2027-01-11"]);
});

test("instants come in with any offset, and nonsense is refused", () => {
  expect(instantSchema.parse("2027-01-07T11:00:00-06:00")).toBe("2027-01-07T17:00:00.000Z");
  expect(instantSchema.safeParse("yesterday").success).toBe(false);
  expect(instantSchema.safeParse("0000-01-01T00:00:00+01:00").success).toBe(false);
  expect(timezoneSchema.safeParse("Mars/Olympus").success).toBe(false);
});
