import { randomUUID } from "node:crypto";
import { addPinCrew, openKitchen } from "@holdline/dev/server/fixtures.ts";
import { startTestServer, TEST_MORNING } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";

const server = await startTestServer();

const byHand = (more) => ({
  id: randomUUID(),
  source: "manual",
  capturedAt: TEST_MORNING,
  ...more,
});
const pull = ({ id, manager }, query = {}) => manager.api.pullChanges({ params: { id }, query });
const setAside = async ({ id, manager }) =>
  (await manager.api.listSetAside({ params: { id } })).facts;

describe("a replay", () => {
  test("gives one row and the same answer, in parallel too", async () => {
    const kitchen = await openKitchen(server);
    const reading = byHand();
    const [first, ...others] = await Promise.all(
      Array.from({ length: 5 }, () => kitchen.log(reading)),
    );
    expect(others).toEqual(Array(4).fill(first));
    expect((await pull(kitchen)).entries).toEqual([first.receipt.entry]);
  });

  test("with other content is refused, also from another restaurant", async () => {
    const [kitchen, other] = [await openKitchen(server), await openKitchen(server)];
    const reading = byHand();
    await kitchen.log(reading);
    await expect(kitchen.log({ ...reading, tempF: 141 })).rejects.toMatchObject({ status: 409 });
    await expect(other.log(reading)).rejects.toMatchObject({ status: 409 });
  });

  test("of a refused fact is refused again, and managers see it once", async () => {
    const kitchen = await openKitchen(server);
    const submit = { id: randomUUID(), submittedAt: TEST_MORNING };
    await expect(kitchen.submit(submit)).rejects.toMatchObject({ reason: "session_incomplete" });
    await kitchen.log();
    await expect(kitchen.submit(submit)).rejects.toMatchObject({ reason: "session_incomplete" });
    expect(await setAside(kitchen)).toMatchObject([
      { standing: "refused", fact: { id: submit.id } },
    ]);
  });
});

test("of two areas that begin an extra check under one id at once, only one gets it", async () => {
  const kitchens = [await openKitchen(server), await openKitchen(server)];
  const params = { id: randomUUID() };
  const starts = await Promise.allSettled(
    kitchens.map(({ manager, session: { areaId, date } }) =>
      manager.api.recordStart({
        params,
        body: { id: randomUUID(), at: TEST_MORNING, areaId, date },
      }),
    ),
  );
  expect(starts.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  const feeds = await Promise.all(kitchens.map((kitchen) => pull(kitchen)));
  expect(feeds.flatMap(({ entries }) => entries)).toHaveLength(1);
});

test.each(["update facts set kind = 'void'", "delete from facts", "truncate pairings"])(
  "the database refuses: %s",
  async (statement) => {
    await expect(server.db.run(statement)).rejects.toThrow("append-only");
  },
);

test("a phone that pulls while others write misses nothing", async () => {
  const kitchen = await openKitchen(server);
  const readings = Array.from({ length: 30 }, () => byHand());
  let writing = true;
  const written = Promise.all(readings.map(kitchen.log)).finally(() => (writing = false));

  const seen = [];
  for (let cursor = 0, last = false; !last;) {
    last = !writing;
    const changes = await pull(kitchen, { cursor });
    seen.push(...changes.entries.map(({ id }) => id));
    cursor = changes.cursor;
  }
  await written;
  expect(seen.sort()).toEqual(readings.map(({ id }) => id).sort());
});

test("a new phone skips old days, but not food that still awaits an outcome", async () => {
  const kitchen = await openKitchen(server);
  await kitchen.log();
  const failed = await kitchen.log({ tempF: 120 });
  server.clock.set("2027-03-09T10:00:00.000Z");
  expect((await pull(kitchen)).entries.map(({ id }) => id)).toEqual([failed.id]);
});

test("work done on time offline counts as on time once it lands", async () => {
  const kitchen = await openKitchen(server);
  server.clock.set("2027-03-01T14:00:00.000Z");
  expect(await kitchen.sessions()).toMatchObject([{ status: "missed" }]);
  await kitchen.log(byHand());
  expect(await kitchen.submit({ submittedAt: TEST_MORNING })).toMatchObject({
    status: "submitted",
    late: false,
    onTimeByDeviceClock: true,
  });
});

test("work on a time that has left the schedule is kept as an extra check", async () => {
  server.clock.set("2027-03-01T08:00:00.000Z");
  const kitchen = await openKitchen(server);
  const { id, areaId, date } = kitchen.session;
  await kitchen.manager.api.setSchedule({ params: { id: areaId }, body: { timesOfDay: [] } });

  server.clock.set(TEST_MORNING);
  const body = {
    id: randomUUID(),
    at: TEST_MORNING,
    areaId,
    date,
    setupVersion: kitchen.setup.version,
  };
  await kitchen.manager.api.recordStart({ params: { id }, body });
  await kitchen.log();
  expect(await kitchen.sessions()).toMatchObject([{ id, dueAt: null, status: "in_progress" }]);
});

describe("what arrives after access has ended", () => {
  test("counts for nothing, with the submit that follows it, until a manager accepts it", async () => {
    const kitchen = await openKitchen(server);
    const crew = await addPinCrew(kitchen);
    await kitchen.manager.api.removeMember({ params: { id: kitchen.id, userId: crew.id } });
    const reading = byHand({ authorId: crew.id });

    expect((await kitchen.log(reading)).receipt.standing).toBe("held");
    expect((await kitchen.submit()).receipt.standing).toBe("held");
    expect(await kitchen.sessions()).toMatchObject([{ status: "due" }]);
    const held = await setAside(kitchen);
    expect(held.map(({ reason }) => reason)).toEqual(["author_removed", "follows_held"]);

    server.clock.set("2027-03-01T14:00:00.000Z");
    const factIds = held.map(({ fact }) => fact.id).reverse();
    await kitchen.manager.api.acceptHeld({ params: { id: kitchen.id }, body: { factIds } });
    expect(await kitchen.sessions()).toMatchObject([{ status: "submitted", late: false }]);
    expect(await setAside(kitchen)).toEqual([]);
    expect((await kitchen.log(reading)).receipt.standing).toBe("accepted");
  });

  test("is held when it comes from an unlinked device, which can no longer read", async () => {
    const kitchen = await openKitchen(server);
    const params = { id: kitchen.id, deviceId: kitchen.device.id };
    await kitchen.manager.api.unlinkDevice({ params });

    await kitchen.log();
    expect(await setAside(kitchen)).toMatchObject([
      { standing: "held", reason: "device_unlinked" },
    ]);
    await expect(kitchen.device.api.pullChanges({ params, query: {} })).rejects.toMatchObject({
      status: 404,
    });
  });
});

test("nobody logs in another's name", async () => {
  const [kitchen, other] = [await openKitchen(server), await openKitchen(server)];
  const crew = await addPinCrew(kitchen);
  const body = byHand({
    sessionId: kitchen.session.id,
    productId: kitchen.product().id,
    authorId: crew.id,
    tempF: 140,
    manualReason: "battery_dead",
  });
  await expect(kitchen.manager.api.recordReading({ body })).rejects.toMatchObject({ status: 403 });
  await expect(other.device.api.recordReading({ body })).rejects.toMatchObject({ status: 404 });
  expect(await kitchen.device.api.recordReading({ body })).toMatchObject({ authorName: crew.name });
});
