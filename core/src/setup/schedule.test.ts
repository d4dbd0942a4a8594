import { expect, test } from "vitest";
import { at, content, DATE, openKitchen } from "../test/kitchen.ts";
import { sessionState } from "../state/sessionState.ts";
import { sessionsOn } from "./schedule.ts";
import { nextSetup } from "./versions.ts";

const times = (...timesOfDay) => ({ schedule: { timesOfDay } });
const saved = (time, options, previous = null) => nextSetup(previous, content(options), at(time));
const dueTimes = (setup, date = DATE) =>
  sessionsOn(setup, date).map(({ dueAt }) => dueAt.slice(11, 16));

test("a schedule made after its time invents no miss", () => {
  const setup = saved("11:01", times("11:00"));
  expect(dueTimes(setup)).toEqual([]);
  expect(dueTimes(setup, "2027-01-08")).toEqual(["11:00"]);
});

test("nothing is due on a day off, on a closed date or in an area without products", () => {
  expect(dueTimes(saved("00:00", { schedule: { weekdays: [4] } }))).toEqual(["11:00", "15:00"]);
  expect(dueTimes(saved("00:00", { schedule: { weekdays: [1, 2, 3, 5] } }))).toEqual([]);
  expect(dueTimes(saved("00:00", { closedDates: [DATE] }))).toEqual([]);
  expect(dueTimes(saved("00:00", { products: [] }))).toEqual([]);
});

test("an edit touches only sessions that can't be opened yet", () => {
  const first = saved("00:00");
  expect(dueTimes(saved("10:29:59", { closedDates: [DATE] }, first))).toEqual([]);
  expect(dueTimes(saved("10:30", { closedDates: [DATE] }, first))).toEqual(["11:00"]);
});

test("more grace, given twice over, doesn't undo a miss", () => {
  const longer = saved("11:20", { schedule: { graceMin: 60 } }, saved("00:00"));
  const [lunch, afternoon] = sessionsOn(
    saved("11:21", { schedule: { graceMin: 90 } }, longer),
    DATE,
  );
  expect([lunch.deadline, afternoon.deadline]).toEqual([at("11:15"), at("16:30")]);
});

test("a skipped time that lands on another makes one session", () => {
  const setup = saved("00:00", { timezone: "America/New_York", ...times("02:30", "03:30") });
  expect(dueTimes(setup, "2027-03-14")).toEqual(["07:30"]);
});

test.each(["10:00", "12:00"])("offline work at 11:00 satisfies the time moved to %s", (movedTo) => {
  const kitchen = openKitchen();
  const between = saved("08:00", times("11:30", "15:00"), kitchen.setup);
  const setup = saved("08:01", times(movedTo, "15:00"), between);
  const [session] = sessionsOn(setup, DATE);
  const oldTime = { sessionId: kitchen.lunch.id };

  kitchen.temp("11:02", 140, oldTime, { session });
  kitchen.record("submit", "11:03", oldTime, { session });

  expect(session.dueAt).toBe(at(movedTo));
  expect(sessionState(session, setup, kitchen.log, at("14:00"))).toMatchObject({
    status: "submitted",
    late: false,
  });
});

test("a session that was already open doesn't also stand in for the time it was moved to", () => {
  const setup = saved("10:45", times("12:00"), saved("00:00", times("11:00")));
  expect(sessionsOn(setup, DATE).map(({ formerly }) => formerly)).toEqual([[], []]);
});
