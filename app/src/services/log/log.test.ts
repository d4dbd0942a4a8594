import { HOUR_MS, loggedReadings } from "@holdline/core";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";
import { startShift } from "../test/shift.ts";

const server = await startTestServer();

test("a phone that has been offline for days works a whole session, across a crash", async () => {
  const { phone, restaurant, setAside } = await startShift(server);
  phone.airplane(true);
  await server.setClock("2027-03-06T11:02:00.000Z");
  const { log } = await phone.launch();
  const sessionId = log.sessions().find(({ status }) => status === "due").session.id;
  const state = () => phone.services.log.sessions().find(({ session }) => session.id === sessionId);

  const failed = await phone.capture("Chicken", { sessionId, tempF: 120 });
  await phone.record({ kind: "step", sessionId, readingId: failed.id, stepIndex: 1 });
  await phone.launch();
  expect(state()).toMatchObject({
    status: "in_progress",
    progress: { done: 1, total: 3 },
    corrections: [{ outcome: "open", steps: [{ stepIndex: 1 }] }],
  });

  await phone.capture("Fries", { sessionId });
  const productId = restaurant.product("Gravy").id;
  const byHand = { source: "manual", manualReason: "battery_dead", tempF: 150 };
  await phone.record({ kind: "reading", sessionId, productId, ...byHand });
  const submit = () => phone.record({ kind: "submit", sessionId });
  await expect(submit()).rejects.toMatchObject({ reason: "session_incomplete" });
  await phone.capture("Chicken", { sessionId, tempF: 166, parentReadingId: failed.id });
  await submit();
  const syncStates = () =>
    loggedReadings(state().entries, server.clock.now()).map(({ syncState }) => syncState);
  expect(syncStates()).toEqual(Array(4).fill("local"));

  phone.airplane(false);
  await phone.drained();
  expect(syncStates()).toEqual(Array(4).fill("synced"));
  expect(await restaurant.sessions()).toMatchObject([
    { id: sessionId, status: "submitted", late: false },
  ]);
  expect(await setAside()).toEqual([]);
});

test("a full disk is an error in place of a card, and leaves nothing behind", async () => {
  const { phone, restaurant, arrivals } = await startShift(server);
  const productId = restaurant.product().id;
  const byHand = {
    kind: "reading",
    productId,
    source: "manual",
    manualReason: "battery_dead",
    tempF: 150,
  };
  phone.dials.setState({ diskFull: true });
  await expect(phone.capture("Chicken")).rejects.toMatchObject({ reason: "storage_full" });
  await expect(phone.record(byHand)).rejects.toMatchObject({ reason: "storage_full" });
  await phone.launch();
  expect(phone.session().entries).toEqual([]);

  phone.dials.setState({ diskFull: false });
  await phone.record(byHand);
  await phone.drained();
  expect(await arrivals()).toEqual(["start", "Chicken"]);
});

test("a fact that the phone refuses queues nothing, not even its session's start", async () => {
  const { phone } = await startShift(server);
  phone.airplane(true);
  await expect(phone.capture("Chicken", { tempF: 501 })).rejects.toMatchObject({
    reason: "implausible_temperature",
  });
  expect(phone.status().waiting).toBe(0);
  expect(phone.session().status).toBe("due");
});

test("an old day is kept for as long as its food awaits an outcome", async () => {
  const { phone, params } = await startShift(server);
  const failed = await phone.capture("Chicken", { tempF: 120 });
  await phone.drained();
  async function entriesKept() {
    const { db, sync } = await phone.launch("background");
    await sync.catchUp();
    return (await db.use(({ entries }) => entries.since(params.id, "2027"))).length;
  }

  server.clock.set("2027-03-10T09:00:00.000Z");
  expect(await entriesKept()).toBe(2);
  expect(phone.session().corrections).toMatchObject([{ awaitsDiscard: true }]);
  await phone.record({ kind: "discard", readingId: failed.id });
  expect(await entriesKept()).toBe(0);
});

test("a clock that is set back while the app is closed, and put right again, still shows", async () => {
  const { phone, stored } = await startShift(server);
  phone.airplane(true);
  server.clock.set("2027-03-01T12:00:00.000Z");
  phone.dials.setState({ inForeground: false });
  await phone.items();

  phone.dials.setState({ clockErrorMs: -HOUR_MS });
  await phone.launch();
  await phone.capture("Chicken");
  phone.dials.setState({ clockErrorMs: 0, airplane: false });
  await phone.drained();
  await phone.capture("Fries");
  await phone.drained();
  expect((await stored()).map(({ timeUnverified }) => timeUnverified)).toEqual([true, true, false]);
});

test("a clock that is steadily wrong is corrected, also after a restart offline", async () => {
  const { phone, stored } = await startShift(server);
  phone.dials.setState({ clockErrorMs: -5 * HOUR_MS });
  await phone.services.sync.pull();
  phone.airplane(true);
  await phone.launch();
  await phone.capture("Chicken");
  phone.airplane(false);
  await phone.drained();
  expect((await stored()).at(-1)).toMatchObject({
    at: expect.stringContaining("T10:4"),
    timeUnverified: false,
  });
});
