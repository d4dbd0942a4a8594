import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { extraSession } from "../setup/schedule.ts";
import { AREA, arrivingAt, at, chicken, DATE, newId, openKitchen, salsa } from "../test/kitchen.ts";
import { complianceOf } from "./compliance.ts";
import { sessionState } from "./sessionState.ts";

test("a session is due, then in progress, and missed from exactly its deadline", () => {
  const kitchen = openKitchen();
  expect(kitchen.state("11:00").status).toBe("due");
  kitchen.record("start", "11:01", { areaId: AREA, date: DATE });
  expect(kitchen.state("11:14:59.999").status).toBe("in_progress");
  expect(kitchen.state("11:15").status).toBe("missed");
});

test.each([
  ["11:14:59.999", "11:14:59.999", 0, { late: false, onTimeByDeviceClock: false }],
  ["11:15", "11:15", 0, { late: true, onTimeByDeviceClock: false }],
  ["11:05", "14:00", 0, { late: false, onTimeByDeviceClock: true }],
  ["11:05", "14:00", 600_000, { late: true, submittedAt: at("14:00") }],
])(
  "submitted at %s, arriving at %s, its clock set back %d ms: %j",
  (time, arrival, ranBackMs, expected) => {
    const kitchen = openKitchen();
    kitchen.temp("11:00", 140);
    kitchen.record("submit", time, { clock: { offsetMs: 0, ranBackMs } }, arrivingAt(arrival));
    expect(kitchen.state("15:00")).toMatchObject({ status: "submitted", ...expected });
  },
);

test("a void makes its product due again, but only before the submit", () => {
  const kitchen = openKitchen();
  const strike = (reading, time) =>
    kitchen.record("void", time, { readingId: reading.id, reason: "Wrong pan" });
  strike(kitchen.temp("11:00", 120), "11:01");
  expect(kitchen.state("11:02")).toMatchObject({
    remaining: [chicken],
    corrections: [],
    complete: false,
  });

  const second = kitchen.temp("11:03", 140);
  kitchen.record("submit", "11:04");
  strike(second, "11:05");
  expect(kitchen.state("11:06")).toMatchObject({ remaining: [], status: "submitted" });
});

test("a session temped on time but waiting on a re-temp says so", () => {
  const kitchen = openKitchen({ products: [chicken, salsa] });
  kitchen.temp("11:00", 120);
  expect(kitchen.state("11:15")).toMatchObject({
    heldUpByRetemp: false,
    progress: { done: 1, total: 2 },
  });
  kitchen.temp("11:01", 38, { productId: salsa.id });
  expect(kitchen.state("11:15")).toMatchObject({ heldUpByRetemp: true, complete: false });
});

describe("taking a product off the line", () => {
  const soldOut = (scope, ...products) => ({
    productIds: products.map(({ id }) => id),
    scope,
    reason: "sold_out",
  });

  test.each([
    ["session", [chicken, salsa]],
    ["day", [chicken]],
  ])("for the %s spares it a reading", (scope, dueLater) => {
    const kitchen = openKitchen({ products: [chicken, salsa] });
    kitchen.temp("11:00", 140);
    kitchen.record("off_line", "11:01", soldOut(scope, salsa));
    expect(kitchen.state("11:02").complete).toBe(true);
    expect(kitchen.state("15:00", kitchen.afternoon).remaining).toEqual(dueLater);
  });

  test("for the day doesn't reach back to a missed session", () => {
    const kitchen = openKitchen({ products: [chicken, salsa] });
    kitchen.record("off_line", "15:00", soldOut("day", salsa), { session: kitchen.afternoon });
    expect(kitchen.state("15:01").remaining).toEqual([chicken, salsa]);
  });

  test("neither empties a session nor hides a failure", () => {
    const kitchen = openKitchen();
    kitchen.record("off_line", "11:00", soldOut("session", chicken));
    expect(kitchen.state("11:01").complete).toBe(false);
    kitchen.temp("10:59", 120);
    expect(kitchen.state("11:01").complete).toBe(false);
  });
});

test("an extra check needs one reading, is never missed, and leaves compliance alone", () => {
  const kitchen = openKitchen({ products: [chicken, salsa] });
  const session = extraSession(newId(), AREA, DATE);
  kitchen.temp("08:00", 140, {}, { session });
  const state = kitchen.state("23:00", session);
  expect(state).toMatchObject({ complete: true, status: "in_progress" });
  expect(complianceOf([{ ...state, dueAt: null }], at("23:00")).percent).toBeNull();
});

test("compliance counts what has come due or was submitted early", () => {
  const session = (due, deadline, submitted) => ({
    dueAt: at(due),
    deadline: at(deadline),
    startedAt: null,
    submittedAt: submitted && at(submitted),
  });
  const day = [
    session("08:00", "08:15", "08:20"),
    session("09:00", "09:15", null),
    session("11:00", "11:15", "10:40"),
    session("15:00", "15:15", null),
  ];
  expect(complianceOf(day, at("10:45"))).toEqual({ due: 3, onTime: 1, percent: 33.3 });
});

test("arrival order decides nothing", () => {
  const kitchen = openKitchen({ products: [chicken, salsa] });
  const failed = kitchen.temp("11:00", 120);
  kitchen.retemp(failed, "11:01", 121);
  kitchen.retemp(failed, "11:02", 140);
  kitchen.record("discard", "11:04", {
    readingId: kitchen.temp("11:03", 50, { productId: salsa.id }).id,
  });
  kitchen.retemp(failed, "11:10", 166);
  kitchen.record("submit", "11:11");
  kitchen.record("submit", "11:20");

  const derive = (log) => ({
    ...sessionState(kitchen.lunch, kitchen.setup, log, at("12:00")),
    entries: [],
  });
  const shuffled = fc.shuffledSubarray(kitchen.log, { minLength: kitchen.log.length });
  fc.assert(fc.property(shuffled, (log) => void expect(derive(log)).toEqual(derive(kitchen.log))));
});
