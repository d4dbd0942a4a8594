import { expect, test } from "vitest";
import { dialStringOf, phoneNumberSchema } from "./phoneNumber.ts";

test.each([
  ["4155550123", "4155550123"],
  [" (415) 555-0123 ", "4155550123"],
  ["415–555–0123", "4155550123"],
  ["\u202a+1\u00a0(415)\u00a0555\u20110123\u202c", "+14155550123"],
  ["＋１ ４１５ ５５５ ０１２３", "+14155550123"],
  ["06.39.98.12.34", "0639981234"],
  ["+33 (0)6 39 98 12 34", "+33639981234"],
  ["(0)6 39 98 12 34", "0639981234"],
  ["(+1) 415/555 0123", "+14155550123"],
  ["415-555-0123, Ext. 12", "4155550123,12"],
  ["415 555 0123x4", "4155550123,4"],
  ["514 555-0123 poste 204", "5145550123,204"],
  ["415 555 0123 extensión 7", "4155550123,7"],
])("%s dials %s", (typed, dialled) => {
  expect(dialStringOf(phoneNumberSchema.parse(typed))).toBe(dialled);
});

test.each([
  "",
  "555 012",
  "call me",
  "415 555 0123 / 415 555 0124",
  "*21*4155550123#",
  "41+55550123",
])("%j is refused", (typed) => {
  expect(phoneNumberSchema.safeParse(typed).success).toBe(false);
});
