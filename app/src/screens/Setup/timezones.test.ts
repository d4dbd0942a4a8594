import { expect, test } from "vitest";
import { searchTimezones } from "./timezones.ts";

const namesFor = (search, current) => searchTimezones(search, current).map(({ name }) => name);

test("the zones of one's own country are offered before anything is typed", () => {
  expect(namesFor(" ", "Europe/Madrid")).toEqual(["Atlantic/Canary", "Europe/Madrid"]);
});

test.each([
  ["eastern", "America/New_York"],
  ["detroit", "America/New_York"],
  ["Montreal", "America/Toronto"],
  ["paris ", "Europe/Paris"],
])("from Chicago, %j finds %s first", (search, zone) => {
  expect(namesFor(search, "America/Chicago")[0]).toBe(zone);
});
