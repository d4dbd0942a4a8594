import {
  daysAfter,
  localDateOf,
  minutesAfter,
  nextSetup,
  sessionsBetween,
  type Entry,
} from "@holdline/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { at, content, DATE, newId, openKitchen } from "../../../../core/src/test/kitchen.ts";
import { DAYS_AHEAD, MAX_SCHEDULED, planAlarms, type Duty } from "./plan.ts";

const TABLET: Duty = { sharedDevice: true, manager: false, shiftEndsAt: null };

describe("a day's plan", () => {
  const timeline = ({ setup, log }, duty: Duty, time: string) =>
    planAlarms(setup, log, duty, at(time))
      .filter((alarm) => alarm.at.startsWith(DATE))
      .map((alarm) => `${alarm.at.slice(11, 16)} ${alarm.kind}`);

  test("rings when due and five minutes before the deadline, and backs a manager up at it", () => {
    const manager = { sharedDevice: false, manager: true, shiftEndsAt: at("15:05") };
    expect(timeline(openKitchen(), manager, "09:00")).toEqual([
      "11:00 due",
      "11:10 grace",
      "11:15 missed",
      "15:00 due",
    ]);
  });

  test("gives no warning when the grace is too short for one", () => {
    expect(timeline(openKitchen({ schedule: { graceMin: 5 } }), TABLET, "09:00")).toEqual([
      "11:00 due",
      "15:00 due",
    ]);
  });

  test("warns of a re-temp's deadline until the food has an outcome", () => {
    const kitchen = openKitchen();
    const failed = kitchen.temp("11:02:40", 120);
    expect(timeline(kitchen, TABLET, "11:03")).toContain("12:47 retemp");
    kitchen.retemp(failed, "11:30", 170);
    expect(timeline(kitchen, TABLET, "11:31")).not.toContain("12:47 retemp");
  });
});

describe("for any schedule, zone, duty and time", () => {
  const timeOfDay = fc
    .integer({ min: 0, max: 287 })
    .map((step) => minutesAfter(at("00:00"), step * 5).slice(11, 16));
  const schedule = fc.record({
    timesOfDay: fc
      .uniqueArray(fc.oneof(timeOfDay, fc.constantFrom("02:30", "11:00", "23:55")), {
        maxLength: 8,
      })
      .map((times) => times.sort()),
    graceMin: fc.constantFrom(0, 5, 15, 90),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  });
  const scenes = fc
    .record({
      // Each lies just before a change of the clocks in one of the zones.
      firstDate: fc.constantFrom("2027-03-12", "2027-04-02", "2027-10-29", "2027-11-05"),
      timezone: fc.constantFrom(
        "America/New_York",
        "Europe/Paris",
        "Australia/Lord_Howe",
        "Asia/Kolkata",
      ),
      schedules: fc.array(schedule, { minLength: 1, maxLength: 4 }),
      closedDays: fc.subarray([1, 2, 3, 4]),
      elapsedMin: fc.integer({ min: 0, max: 3 * 24 * 60 }),
      sharedDevice: fc.boolean(),
      manager: fc.boolean(),
      shiftLeftMin: fc.option(fc.integer({ min: -60, max: 12 * 60 })),
    })
    .map(({ firstDate, timezone, schedules, closedDays, elapsedMin, shiftLeftMin, ...who }) => {
      const base = content({
        timezone,
        closedDates: closedDays.map((days) => daysAfter(firstDate, days)),
      });
      const areas = schedules.map((each) => ({ ...base.areas[0], id: newId(), schedule: each }));
      const setup = nextSetup(null, { ...base, areas }, `${firstDate}T00:00:00.000Z`);
      const now = minutesAfter(setup.savedAt, elapsedMin);
      const duty = {
        ...who,
        shiftEndsAt: shiftLeftMin === null ? null : minutesAfter(now, shiftLeftMin),
      };
      const today = localDateOf(now, timezone);
      const sessions = sessionsBetween(setup, daysAfter(today, -1), daysAfter(today, DAYS_AHEAD));
      const alarms = planAlarms(setup, [], duty, now);
      return {
        setup,
        now,
        duty,
        sessions,
        alarms,
        coming: alarms.filter((alarm) => alarm.at > now),
      };
    });
  type Scene = typeof scenes extends fc.Arbitrary<infer Value> ? Value : never;
  const always = (check: (scene: Scene) => void) => () =>
    fc.assert(fc.property(scenes, check), { numRuns: 60 });

  test(
    "it stays under the cap, in order, with one alarm of a kind a minute",
    always(({ alarms, coming }) => {
      const times = alarms.map((alarm) => alarm.at);
      expect(coming.length).toBeLessThanOrEqual(MAX_SCHEDULED);
      expect(times).toEqual([...times].sort());
      expect(new Set(alarms.map((alarm) => alarm.kind + alarm.at.slice(0, 16))).size).toBe(
        alarms.length,
      );
    }),
  );

  test(
    "no session on duty goes without its reminder, unless the cap was reached sooner",
    always(({ now, duty, sessions, coming }) => {
      const dutyEnd = duty.sharedDevice ? "9999" : (duty.shiftEndsAt ?? now);
      const cutOff = coming.length === MAX_SCHEDULED ? coming.at(-1)!.at : dutyEnd;
      const reminded = coming
        .filter((alarm) => alarm.kind === "due" && alarm.at < cutOff)
        .flatMap((alarm) => alarm.subjects.map(({ id }) => id + alarm.at));
      const owed = sessions.filter(({ dueAt }) => now < dueAt && dueAt < cutOff);
      expect(reminded.sort()).toEqual(owed.map(({ id, dueAt }) => id + dueAt).sort());
    }),
  );

  test(
    "only a shared device rings off shift, and only a manager on shift has backstops",
    always(({ now, duty, alarms }) => {
      for (const alarm of alarms) {
        const onShift =
          duty.shiftEndsAt !== null && duty.shiftEndsAt > now && duty.shiftEndsAt > alarm.at;
        expect(
          alarm.kind === "missed" ? duty.manager && onShift : duty.sharedDevice || onShift,
        ).toBe(true);
      }
    }),
  );

  test(
    "a submit takes its session out of the plan, and no other",
    always(({ setup, now, duty, sessions, alarms, coming }) => {
      const session = sessions.find(({ id }) => id === coming[0]?.subjects[0]?.id);
      fc.pre(session !== undefined);
      const submit = { ...session, kind: "submit", sessionId: session.id, at: session.dueAt };
      const mentions = (plan: typeof alarms) =>
        plan.flatMap((alarm) => alarm.subjects.map(({ id }) => `${id} ${alarm.id}`));

      const after = mentions(planAlarms(setup, [submit as unknown as Entry], duty, now));
      const others = mentions(alarms).filter((mention) => !mention.startsWith(session.id));
      expect(after.slice(0, others.length)).toEqual(others);
      expect(after.join()).not.toContain(session.id);
    }),
  );

  test(
    "time passing changes no alarm that is still to come",
    always(({ setup, now, duty, coming }) => {
      const later = minutesAfter(now, 200);
      const toCome = (plan: typeof coming) => plan.filter((alarm) => alarm.at > later);
      expect(toCome(planAlarms(setup, [], duty, later)).slice(0, toCome(coming).length)).toEqual(
        toCome(coming),
      );
    }),
  );
});
