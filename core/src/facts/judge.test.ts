import { describe, expect, test } from "vitest";
import { arrivingAt, at, chicken, MANAGER, newId, openKitchen, salsa } from "../test/kitchen.ts";

const byHand = { source: "manual", photoKey: null, photoAt: null, probeSerial: null };

describe("a reading", () => {
  test.each([
    [null, -40, {}],
    [null, 500, {}],
    ["implausible_temperature", -40.1, {}],
    ["implausible_temperature", 500.1, {}],
    [null, 140, { photoAt: at("10:59:55") }],
    [null, 140, { photoAt: at("11:00:05") }],
    ["photo_too_far_apart", 140, { photoAt: at("10:59:54.999") }],
    ["photo_too_far_apart", 140, { photoAt: at("11:00:05.001") }],
    ["photo_required", 140, { photoKey: null }],
    ["photo_required", 140, { photoAt: null }],
    ["thermometer_not_paired", 140, { probeSerial: "another" }],
    ["thermometer_not_paired", 140, { probeSerial: null }],
    ["unknown_product", 140, { productId: salsa.id }],
    [null, 140, { ...byHand, manualReason: "battery_dead" }],
    [null, 140, { ...byHand, manualReason: "other", manualNote: "Lost" }],
    ["reason_required", 140, byHand],
    ["reason_required", 140, { ...byHand, manualReason: "other" }],
    ["implausible_temperature", 501, { ...byHand, manualReason: "battery_dead" }],
  ])("is refused as %s at %d °F with %j", (refusal, tempF, fields) => {
    expect(openKitchen().temp("11:00", tempF, fields).refusal).toBe(refusal);
  });

  test("is taken from 30 minutes before its session", () => {
    expect(openKitchen().temp("10:30", 140).refusal).toBeNull();
    expect(openKitchen().temp("10:29:59.999", 140).refusal).toBe("session_not_open");
  });

  test("that is refused leaves its product due, and its food still needs an outcome", () => {
    const kitchen = openKitchen();
    kitchen.temp("11:00", 140, {}, { photo: "used" });
    kitchen.temp("11:01", -41);
    const lost = kitchen.temp("11:02", 120, {}, { photo: "missing" });

    expect(kitchen.log).toMatchObject([{ id: lost.id, refusal: "photo_missing", photoKey: null }]);
    expect(kitchen.state("11:03")).toMatchObject({
      remaining: [chicken],
      corrections: [{ outcome: "open" }],
    });
  });

  test("passes by its phone's setup, and is flagged if the one in force would fail it", () => {
    const kitchen = openKitchen();
    const setupInForce = { ...kitchen.setup, products: [{ ...chicken, minF: 140 }] };
    expect(kitchen.temp("11:00", 137, {}, { setupInForce })).toMatchObject({
      inRange: true,
      failsLimitsInForce: true,
    });
  });

  test("can be a re-temp only of the same food's failure", () => {
    const kitchen = openKitchen({ products: [chicken, salsa] });
    const passed = kitchen.temp("11:00", 140);
    const failed = kitchen.temp("11:01", 120);
    expect(kitchen.retemp(passed, "11:02", 150).refusal).toBe("nothing_to_correct");
    expect(kitchen.retemp({ ...failed, productId: salsa.id }, "11:02", 38).refusal).toBe(
      "unknown_reading",
    );
  });
});

test.each([
  [false, "runs two minutes fast", null, "10:58", null],
  [true, "runs faster still", null, "10:57:59", null],
  [true, "ran backwards", { offsetMs: 0, ranBackMs: 120_001 }, "11:00", "11:00"],
  [false, "is an hour slow, as is known", { offsetMs: 3_600_000, ranBackMs: 0 }, "14:00", "13:00"],
  [true, "was changed while offline", { offsetMs: 0, ranBackMs: 0 }, "14:00", "13:00"],
])("time unverified is %s for a clock that %s", (timeUnverified, _, clock, received, sent) => {
  const arrival = { receivedAt: at(received), deviceTime: sent && at(sent) };
  expect(openKitchen().temp("11:00", 140, { clock }, { arrival })).toMatchObject({
    refusal: null,
    timeUnverified,
  });
});

test("a manual reading is approved by someone else, and only while it stands", () => {
  const kitchen = openKitchen();
  const approve = (reading, by) =>
    kitchen.record("approval", "11:05", { readingId: reading.id, ...by }).refusal;
  const manual = kitchen.temp("11:00", 150, { ...byHand, manualReason: "battery_dead" });
  const manager = { authorId: MANAGER };

  expect(approve(manual)).toBe("own_reading");
  expect(approve(kitchen.temp("11:01", 150), manager)).toBe("not_manual");
  expect(approve(manual, manager)).toBeNull();
  kitchen.record("void", "11:06", { readingId: manual.id, reason: "Wrong pan" });
  expect(approve(manual, manager)).toBe("reading_voided");
});

test("a submit is judged on what its phone knew, and any other failure stays open", () => {
  const kitchen = openKitchen();
  const knownIds = [kitchen.temp("11:00", 140).id];
  kitchen.temp("11:01", 120, { deviceId: newId() });
  kitchen.temp("11:03", 120);

  expect(kitchen.record("submit", "11:02").refusal).toBe("session_incomplete");
  expect(kitchen.record("submit", "11:02", { knownIds }).refusal).toBeNull();
  expect(kitchen.state("11:03")).toMatchObject({
    status: "submitted",
    corrections: [{ outcome: "open" }, { outcome: "open" }],
  });
});

test("a clock wound forward is flagged, not refused, and can't do a session ahead of its time", () => {
  const kitchen = openKitchen();
  const knownIds = [kitchen.temp("11:00", 140, {}, arrivingAt("08:00")).id];
  const submit = kitchen.record("submit", "11:01", { knownIds }, arrivingAt("08:01"));

  expect(submit).toMatchObject({ refusal: null, timeUnverified: true });
  expect(kitchen.state("11:05")).toMatchObject({ status: "due", remaining: [chicken] });
});

describe("a submit that is dated before its session was complete", () => {
  test.each([
    ["11:12", "11:10", false],
    ["11:12:00.001", "11:10", true],
    ["13:00", "11:10", true],
    ["13:00", "08:00", true],
  ])("temped at %s and submitted at %s: late is %s", (tempedAt, submittedAt, late) => {
    const kitchen = openKitchen();
    kitchen.temp(tempedAt, 140, {}, arrivingAt("13:00"));
    const submit = kitchen.record("submit", submittedAt, {}, arrivingAt("13:01"));

    expect(submit).toMatchObject({ refusal: null, timeUnverified: late });
    expect(kitchen.state("13:02")).toMatchObject({ status: "submitted", late });
  });

  test("is late if it waited for a correction to run out", () => {
    const kitchen = openKitchen();
    kitchen.temp("11:00", 120);
    kitchen.record("submit", "11:05", {}, arrivingAt("13:01"));
    expect(kitchen.state("13:02")).toMatchObject({ status: "submitted", late: true });
  });

  test("is not suspected because its re-temp's photo was lost", () => {
    const kitchen = openKitchen();
    const failed = kitchen.temp("11:00", 120);
    const knownIds = [failed.id, newId()];
    const submit = kitchen.record("submit", "11:05", { knownIds }, arrivingAt("13:01"));
    expect(submit).toMatchObject({ refusal: null, timeUnverified: false });
  });

  test("is not suspected because another phone did the session again", () => {
    const kitchen = openKitchen();
    kitchen.temp("12:00", 140, { deviceId: newId() });
    kitchen.temp("11:00", 140, {}, arrivingAt("13:00"));
    kitchen.record("submit", "11:05", {}, arrivingAt("13:00"));
    expect(kitchen.state("13:02")).toMatchObject({ status: "submitted", late: false });
  });
});

test("a session is signed off once it is submitted or missed", () => {
  const kitchen = openKitchen();
  expect(kitchen.record("sign_off", "11:14").refusal).toBe("session_still_running");
  expect(kitchen.record("sign_off", "11:15").refusal).toBeNull();
});
