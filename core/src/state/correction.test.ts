import { describe, expect, test } from "vitest";
import { arrivingAt, at, chicken, frozenFries, openKitchen, salsa } from "../test/kitchen.ts";

function afterFailure(product, tempF, retemps, now = retemps.at(-1)[0]) {
  const kitchen = openKitchen({ products: [product] });
  const failed = kitchen.temp("11:00", tempF, { productId: product.id });
  for (const [time, value] of retemps) kitchen.retemp(failed, time, value);
  const { outcome, nextAttempt } = kitchen.correction(failed, now);
  return outcome === "open" ? (nextAttempt?.kind ?? "only discard") : outcome;
}

describe("hot food at 120 °F", () => {
  test.each([
    ["resolved", "a second look at five minutes", [["11:05", 135]]],
    ["reheat", "a second look that is too late", [["11:05:00.001", 135]]],
    ["reheat", "a second look that fails", [["11:01", 120]]],
    [
      "reheat",
      "a third look",
      [
        ["11:01", 120],
        ["11:02", 140],
      ],
    ],
    ["reheat", "a reheat just short of its target", [["11:30", 164.9]]],
    [
      "resolved",
      "a reheat that goes on to its target",
      [
        ["11:30", 150],
        ["11:40", 165],
      ],
    ],
    [
      "only discard",
      "a second reheat",
      [
        ["11:30", 134.9],
        ["11:50", 170],
      ],
    ],
    [
      "only discard",
      "a reheat that passes and is then found out of range",
      [
        ["11:30", 170],
        ["11:50", 125],
      ],
    ],
    [
      "resolved",
      "a reheat that passes and then stays in range",
      [
        ["11:30", 170],
        ["11:50", 140],
      ],
    ],
    ["resolved", "a re-temp at exactly 120 minutes", [["13:00", 165]]],
    ["discarded", "a re-temp a moment later", [["13:00:00.001", 165]]],
  ])("is left at “%s” by %s", (expected, _, retemps) => {
    expect(afterFailure(chicken, 120, retemps)).toBe(expected);
  });

  test("must reach the target once it has been reheated, however soon", () => {
    const kitchen = openKitchen();
    const failed = kitchen.temp("11:00", 120);
    kitchen.record("step", "11:02", {
      readingId: failed.id,
      stepIndex: failed.rule.steps.indexOf("reheat"),
    });
    kitchen.retemp(failed, "11:03", 140);
    expect(kitchen.correction(failed, "11:04").nextAttempt).toEqual({
      kind: "reheat",
      target: { minF: 165, maxF: null },
    });
  });
});

test("chilling may be checked again until its deadline", () => {
  expect(
    afterFailure(salsa, 50, [
      ["11:30", 47],
      ["12:00", 44],
    ]),
  ).toBe("chill");
  expect(
    afterFailure(salsa, 50, [
      ["11:30", 47],
      ["12:00", 44],
      ["13:00", 41],
    ]),
  ).toBe("resolved");
});

test("a delivery gets a second look and no remedy", () => {
  expect(afterFailure(frozenFries, 10, [["11:01", 0]])).toBe("resolved");
  expect(afterFailure(frozenFries, 10, [["11:06", 0]])).toBe("only discard");
});

test("a forced discard waits until someone confirms it", () => {
  const kitchen = openKitchen();
  const failed = kitchen.temp("11:00", 120);
  expect(kitchen.correction(failed, "13:00").outcome).toBe("open");
  expect(kitchen.correction(failed, "13:01")).toMatchObject({
    outcome: "discarded",
    awaitsDiscard: true,
  });
  kitchen.record("discard", "13:10", { readingId: failed.id });
  expect(kitchen.correction(failed, "13:11")).toMatchObject({
    awaitsDiscard: false,
    closedAt: at("13:10"),
  });
});

test("a confirmed discard beats a passing re-temp that arrives later", () => {
  const kitchen = openKitchen();
  const failed = kitchen.temp("11:00", 120);
  kitchen.record("discard", "11:30", { readingId: failed.id });
  kitchen.retemp(failed, "11:20", 170, arrivingAt("12:00"));
  expect(kitchen.correction(failed, "12:01").outcome).toBe("discarded");
});

test("neither a later pass nor a voided re-temp closes a failure", () => {
  const kitchen = openKitchen();
  const failed = kitchen.temp("11:00", 120);
  kitchen.temp("11:01", 170);
  kitchen.record("void", "11:21", {
    readingId: kitchen.retemp(failed, "11:20", 170).id,
    reason: "Wrong pan",
  });
  expect(kitchen.correction(failed, "11:22").outcome).toBe("open");
});

test("winding the clock back doesn't bring a re-temp inside its window", () => {
  const kitchen = openKitchen();
  const failed = kitchen.temp("11:00", 120);
  const woundBack = { parentReadingId: failed.id, clock: { offsetMs: 0, ranBackMs: 3_600_000 } };
  kitchen.temp("12:30", 170, woundBack, arrivingAt("13:30"));
  expect(kitchen.correction(failed, "13:31").outcome).toBe("discarded");
});

test.each([
  [true, null],
  [false, "reheat"],
])(
  "food that fails after a reheat: the same batch is %s, so what is left is %s",
  (sameBatch, next) => {
    const kitchen = openKitchen();
    const later = { session: kitchen.afternoon };
    kitchen.retemp(kitchen.temp("11:00", 120), "11:30", 170);
    const again = kitchen.temp("15:00", 125, {}, later);
    expect(kitchen.correction(again, "15:01").asksAboutBatch).toBe(true);

    kitchen.record("batch", "15:01", { readingId: again.id, sameBatch }, later);
    const { asksAboutBatch, nextAttempt } = kitchen.correction(again, "15:10");
    expect([asksAboutBatch, nextAttempt?.kind ?? null]).toEqual([false, next]);
  },
);

test.each([
  ["13:00", false],
  ["13:00:01", true],
])("after a pass at 11:00, a failure at %s advises a discard: %s", (time, discardAdvised) => {
  const kitchen = openKitchen();
  const { id } = kitchen.temp("11:00", 140);
  expect(kitchen.correction(kitchen.temp(time, 120), time)).toMatchObject({
    lastGood: { id },
    discardAdvised,
  });
});
