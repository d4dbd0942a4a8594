import fc from "fast-check";
import { describe, expect, test } from "vitest";
import * as packets from "./packets.ts";

const bytes = (hex) => Buffer.from(hex.replaceAll(" ", ""), "hex");
const outcome = (parsed) => (parsed.ok ? parsed.value : parsed.error);

describe("a Health Thermometer sample", () => {
  test.each([
    ["01 F30500 FF", 152.3],
    ["00 E40200 FF", 165.2],
    ["00 38FFFF FF", -4],
    ["01 0F0000 01", 150],
    ["01 D3FFFF FE", -0.5],
    ["00 0EF9FF FE", 0],
    ["F5 F30500 FF 09", 152.3],
  ])("%s is %d °F", (hex, tempF) => {
    expect(outcome(packets.parseHealthSample(bytes(hex)))).toEqual({ tempF, stampMs: null });
  });

  test("carries the thermometer's time, unless its date is unknown", () => {
    const stamp = (hex) => outcome(packets.parseHealthSample(bytes(hex))).stampMs;
    expect(stamp("03 F30500FF EA07 03 1F 17 3B 3A")).toBe(Date.parse("2026-03-31T23:59:58Z"));
    expect(stamp("03 F30500FF EA07 00 1F 17 3B 3A")).toBeNull();
  });

  test.each([
    ["01 FFFF7F 00", "NaN"],
    ["01 000080 00", "NRes"],
    ["01 FEFF7F 00", "+INF"],
    ["01 020080 00", "-INF"],
    ["01 010080 00", "reserved"],
    ["01 FFFF7F FB", "NaN"],
    ["01 F30500", "short"],
    ["05 F30500 FF", "short"],
    ["03 F30500 FF EA07 03 1F 17 3B", "short"],
  ])("%s is refused as %s", (hex, error) => {
    expect(outcome(packets.parseHealthSample(bytes(hex)))).toBe(error);
  });
});

test.each([
  ["00009442", { tempF: 165.2, stampMs: null }],
  ["0000A0C1", { tempF: -4, stampMs: null }],
  ["FFFFFFFF", "sensor"],
  ["000080FF", "sensor"],
  ["0000", "short"],
])("the BlueTherm sample %s is %o", (hex, expected) => {
  expect(outcome(packets.parseBlueThermSample(bytes(hex)))).toEqual(expected);
});

test("a battery level is 0 to 100", () => {
  const levels = ["00", "64", "65", ""].map((hex) => outcome(packets.parseBattery(bytes(hex))));
  expect(levels).toEqual([0, 100, "reserved", "short"]);
});

test("text loses its padding", () => {
  expect(packets.parseText(bytes("41 2D 37 20 00 00"))).toBe("A-7");
});

test("random bytes never throw, and never give a temperature that isn't a number", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 20 }), (noise) => {
      for (const parse of Object.values(packets)) {
        expect(Number.isFinite(parse(noise).value?.tempF ?? 0)).toBe(true);
      }
    }),
    { numRuns: 2000 },
  );
});
