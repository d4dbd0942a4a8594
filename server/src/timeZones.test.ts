import "./timeZones.ts";
import { readFileSync } from "node:fs";
import { instantAt, timezoneSchema } from "@holdline/core";
import { expect, test } from "vitest";

test.each([
  // Since 2026 it keeps summer time all year, which Node 20 doesn't know.
  ["America/Vancouver", "18:00"],
  ["America/Los_Angeles", "19:00"],
  ["America/St_Johns", "14:30"],
  ["Europe/Paris", "10:00"],
  ["UTC", "11:00"],
])("11:00 on a January day in %s is %s UTC", (zone, utc) => {
  expect(instantAt("2027-01-15", "11:00", timezoneSchema.parse(zone))).toBe(
    `2027-01-15T${utc}:00.000Z`,
  );
});

test("a zone may have spaces around it, and a bare offset is no zone", () => {
  expect(timezoneSchema.parse(" Europe/Paris ")).toBe("Europe/Paris");
  expect(timezoneSchema.safeParse("-05:00").success).toBe(false);
});

test("the server and the app carry the same release of the rules", () => {
  const [server, app] = ["../package.json", "../../app/package.json"].map(
    (path) => JSON.parse(readFileSync(new URL(path, import.meta.url))).dependencies,
  );
  const name = "@formatjs/intl-datetimeformat";
  expect(server).toHaveProperty([name], app[name]);
});
