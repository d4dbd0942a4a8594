import { localTimeOf, toInstant, type SessionState } from "@holdline/core";
import { captureOn, readyPhone } from "@holdline/dev/node/index.ts";
import { openRestaurant, type AreaPlan } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, onTestFinished, test } from "vitest";
import { boardOf } from "./board.ts";

const server = await startTestServer();

function nameOf(state: SessionState | null) {
  if (!state) return null;
  const { dueAt, date } = state.session;
  return dueAt ? `${date.slice(8)} ${localTimeOf(dueAt, "UTC")}` : "extra";
}

/** Set up at 10:45 on the 1st. Times are written "01 11:00". */
async function dayWith(...areas: AreaPlan[]) {
  const restaurant = await openRestaurant(server, { areas });
  const phone = await readyPhone(restaurant.manager, { server });
  onTestFinished(phone.dispose);
  phone.dials.setState({ airplane: true });
  const { log, clock } = phone.services;

  function boardAt(time: string) {
    server.clock.set(toInstant(`2027-03-${time.replace(" ", "T")}Z`));
    const board = boardOf(log.store.getState().setup!, log.sessions(), clock.now());
    return {
      ...board,
      sessionId: board.first?.session.id ?? "",
      first: nameOf(board.first),
      areas: board.areas.map(({ area, pressing, next, others }) => ({
        name: area.name,
        pressing: pressing.map(nameOf),
        next: nameOf(next),
        others: others.map(nameOf),
      })),
    };
  }
  const temp = (sessionId: string) =>
    captureOn(phone, { sessionId, productId: restaurant.product().id });
  return { restaurant, log, boardAt, temp };
}

test("a session can be started from thirty minutes before it is due", async () => {
  const { boardAt } = await dayWith({ timesOfDay: ["12:00", "15:00"] });
  expect(boardAt("01 11:29")).toMatchObject({
    first: null,
    areas: [{ pressing: [], next: "01 12:00", others: ["01 15:00"] }],
  });
  expect(boardAt("01 11:30").first).toBe("01 12:00");
});

test("a schedule made after its time shows tomorrow's session, and no miss", async () => {
  const { boardAt } = await dayWith({ timesOfDay: ["09:00"] });
  expect(boardAt("01 10:46")).toMatchObject({
    counts: { total: 0, overdue: 0 },
    areas: [{ next: "02 09:00", others: [] }],
  });
});

test("what can still be on time goes before a miss, and areas with work come first", async () => {
  const { boardAt } = await dayWith(
    { name: "Prep", products: ["Rice"], timesOfDay: ["18:00"] },
    { name: "Grill" },
    { name: "Fryer", products: ["Fries"], timesOfDay: ["11:30"] },
  );
  expect(boardAt("01 11:20")).toMatchObject({
    first: "01 11:30",
    counts: { due: 2, overdue: 1, completed: 0, total: 3 },
    areas: [{ name: "Grill" }, { name: "Fryer" }, { name: "Prep" }],
  });
});

test("a miss presses past midnight, until the area's next session opens", async () => {
  const { boardAt } = await dayWith({ timesOfDay: ["11:00", "23:55"] });
  expect(boardAt("02 00:30")).toMatchObject({ first: "01 23:55", counts: { overdue: 0 } });
  expect(boardAt("02 10:30").areas).toMatchObject([{ pressing: ["02 11:00"] }]);
});

test("a miss that lacks only its submit keeps pressing until it has one", async () => {
  const { boardAt, temp, log } = await dayWith({ timesOfDay: ["11:00", "12:00"] });
  const { sessionId } = boardAt("01 11:00");
  await temp(sessionId);
  expect(boardAt("01 11:45").areas).toMatchObject([{ pressing: ["01 11:00", "01 12:00"] }]);

  await log.record({ kind: "submit", sessionId });
  expect(boardAt("01 11:46")).toMatchObject({
    areas: [{ pressing: ["01 12:00"], others: ["01 11:00"] }],
    counts: { completed: 1, overdue: 0 },
    compliance: { percent: 0 },
  });
});

test("an extra check shows once it has a reading, and is never counted", async () => {
  const { boardAt, temp, log, restaurant } = await dayWith({ timesOfDay: ["15:00"] });
  const sessionId = crypto.randomUUID();
  await log.record({ kind: "start", sessionId, areaId: restaurant.area().id, date: "2027-03-01" });
  expect(boardAt("01 11:00").first).toBeNull();

  await temp(sessionId);
  expect(boardAt("01 11:01")).toMatchObject({ first: "extra", counts: { total: 1, due: 1 } });
  expect(boardAt("01 15:00").first).toBe("01 15:00");
});
