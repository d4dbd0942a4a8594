import { describe, expect, test } from "vitest";
import { THEMES } from "./theme.ts";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isHardToRead([ink, behind]) {
  const [darker, lighter] = [luminance(ink), luminance(behind)].sort((one, other) => one - other);
  return (lighter + 0.05) / (darker + 0.05) < 4.5;
}

describe.each(Object.values(THEMES))("the $scheme theme holds 4.5:1", ({ surface, ink, tint }) => {
  const { inverse, ...inks } = ink;

  test("for every ink on every surface, and as a fill", () => {
    const pairs = Object.values(inks).flatMap((colour) =>
      [...Object.values(surface), inverse].map((behind) => [colour, behind]),
    );
    expect(pairs.filter(isHardToRead)).toEqual([]);
  });

  test("on each tint, for plain text, muted text and the tint's own ink", () => {
    const pairs = Object.entries(tint).flatMap(([tone, behind]) =>
      [ink.text, ink.muted, ink[tone]].map((colour) => [colour, behind]),
    );
    expect(pairs.filter(isHardToRead)).toEqual([]);
  });
});
