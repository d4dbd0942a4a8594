import { pbkdf2Sync } from "node:crypto";
import { expect, test } from "vitest";
import { hashPin, pinWaitSeconds } from "./pin.ts";

const lastAt = "2027-03-01T11:00:00.000Z";

test("the hash is PBKDF2 as Node computes it, so stored hashes outlive a change of library", () => {
  expect(hashPin("0042", "salt")).toBe(
    pbkdf2Sync("0042", "salt", 1000, 32, "sha256").toString("hex"),
  );
});

test("the delay begins at the fifth wrong PIN and doubles up to 15 minutes", () => {
  const delays = [4, 5, 6, 7, 9, 10, 5000].map((count) =>
    pinWaitSeconds({ count, lastAt }, lastAt),
  );
  expect(delays).toEqual([0, 30, 60, 120, 480, 900, 900]);
});

test.each([
  ["2027-03-01T11:00:29.999Z", 1],
  ["2027-03-01T11:00:30.000Z", 0],
  ["2027-02-28T11:00:00.000Z", 0],
])("at %s, %i s of the first delay are left", (now, left) => {
  expect(pinWaitSeconds({ count: 5, lastAt }, now)).toBe(left);
});
