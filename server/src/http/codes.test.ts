import { expect, test } from "vitest";
import { normalizeCode, randomCode } from "./codes.ts";

test("a code is already in its normal form", () => {
  const codes = Array.from({ length: 200 }, randomCode);
  expect(codes.map(normalizeCode)).toEqual(codes);
  expect(new Set(codes).size).toBe(codes.length);
});

test.each(["k01m-7q1z", " K01M 7Q1Z\n", "KOIM–7QlZ"])("%j reads as K01M7Q1Z", (typed) => {
  expect(normalizeCode(typed)).toBe("K01M7Q1Z");
});
