import { randomUUID } from "node:crypto";
import {
  addMember,
  openKitchen,
  openRestaurant,
  type Kitchen,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";
import { SWEEP_MISSES } from "./sweepStatements.ts";
import { alertsOf, at } from "./test/helpers.ts";

const server = await startTestServer();

describe("a missed session", () => {
  test("alerts each manager once, from exactly its deadline, and nobody else", async () => {
    const restaurant = await openRestaurant(server, {
      areas: [{}, { name: "Grill", products: ["Patty"] }],
    });
    const second = await addMember(restaurant, "manager");
    const others = [await addMember(restaurant, "crew"), await addMember(restaurant, "franchisee")];
    await server.setClock(at("11:14:30"));
    expect(await alertsOf(second, "missed")).toEqual([]);

    await server.setClock(at("11:15"));
    const alerts = await alertsOf(restaurant.manager, "missed");
    expect(alerts).toMatchObject([
      { at: at("11:15"), silentSince: null, sessions: [{ started: false }, { started: false }] },
    ]);

    await server.setClock(at("11:30"));
    expect(await alertsOf(second, "missed")).toMatchObject([{ id: alerts[0]!.id }]);
    for (const other of others) expect(await alertsOf(other, "missed")).toEqual([]);
  });

  async function missedAfterCheckIn(kitchen: Kitchen) {
    await server.setClock(at("11:14"));
    await kitchen.device.api.checkInDevice();
    await server.setClock(at("11:16"));
    return (await alertsOf(kitchen.manager, "missed"))[0];
  }

  test("says how far the crew had got", async () => {
    const kitchen = await openKitchen(server, {
      areas: [{ products: ["Chicken", "Rice", "Beans"] }],
    });
    await kitchen.log();
    expect(await missedAfterCheckIn(kitchen)).toMatchObject({
      silentSince: null,
      sessions: [{ areaName: "Hot line", started: true, done: 1, total: 3, heldUpByRetemp: false }],
    });
  });

  test("says when only a re-temp holds it up", async () => {
    const kitchen = await openKitchen(server);
    await kitchen.log({ tempF: 120 });
    expect(await missedAfterCheckIn(kitchen)).toMatchObject({
      sessions: [{ heldUpByRetemp: true }],
    });
  });

  test("says since when the kitchen's device has been silent, and settles when its work arrives", async () => {
    const kitchen = await openKitchen(server);
    await server.setClock(at("11:40"));
    const [alert] = await alertsOf(kitchen.manager, "missed");
    expect(alert).toMatchObject({
      silentSince: expect.stringContaining("T10:45"),
      settlements: {},
    });

    await kitchen.log({ capturedAt: at("11:04") });
    await kitchen.submit({ submittedAt: at("11:05") });
    expect(await alertsOf(kitchen.manager, "missed")).toMatchObject([
      {
        id: alert!.id,
        settlements: {
          [kitchen.session.id]: { how: "on_time", at: at("11:05"), by: "Test Manager" },
        },
      },
    ]);
  });

  test("settles anew when on-time work arrives after someone finished it late", async () => {
    const kitchen = await openKitchen(server);
    await server.setClock(at("11:40"));
    await kitchen.log();
    await kitchen.submit();
    await kitchen.log({ capturedAt: at("11:04") });
    await kitchen.submit({ submittedAt: at("11:05") });

    expect(await alertsOf(kitchen.manager, "missed")).toMatchObject([
      { revision: 2, settlements: { [kitchen.session.id]: { how: "on_time", at: at("11:05") } } },
    ]);
  });

  test("settles area by area as each is finished late", async () => {
    const kitchen = await openKitchen(server, {
      areas: [{}, { name: "Grill", products: ["Patty"] }],
    });
    await server.setClock(at("11:40"));
    await kitchen.log();
    await kitchen.submit();

    const [alert] = await alertsOf(kitchen.manager, "missed");
    expect(alert!.sessionIds).toHaveLength(2);
    expect(alert!.settlements).toEqual({
      [kitchen.session.id]: expect.objectContaining({ how: "late" }),
    });
  });
});

describe("a submit that races its deadline", () => {
  const someoneWaitsForALock = () =>
    expect
      .poll(
        () =>
          server.db.rows(
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          ),
        { timeout: 20_000 },
      )
      .toHaveLength(1);

  test("raises no alert if it got there first", async () => {
    const kitchen = await openKitchen(server);
    await kitchen.log();
    await server.setClock(at("11:14:30"));

    const { submitting } = await server.db.transaction(async (tx) => {
      await tx.run("select from sessions where id = $1 for update", [kitchen.session.id]);
      const stalled = kitchen.submit({ submittedAt: at("11:14:59.999") });
      await someoneWaitsForALock();
      await server.setClock(at("11:15"));
      return { submitting: stalled };
    });
    await submitting;
    await server.setClock(at("11:16"));

    expect(await alertsOf(kitchen.manager, "missed")).toEqual([]);
  });

  test("settles the alert if the sweep got there first", async () => {
    const kitchen = await openKitchen(server);
    await kitchen.log();
    server.clock.set(at("11:15"));

    const { submitting } = await server.db.transaction(async (tx) => {
      await tx.run(SWEEP_MISSES, [at("11:15"), 5]);
      const stalled = kitchen.submit({ submittedAt: at("11:14:59.999") });
      await someoneWaitsForALock();
      return { submitting: stalled };
    });

    expect(await submitting).toMatchObject({ status: "submitted", late: false });
    expect(await alertsOf(kitchen.manager, "missed")).toMatchObject([
      { settlements: { [kitchen.session.id]: { how: "on_time" } } },
    ]);
  });
});

describe("food whose re-temp window ran out", () => {
  async function timedOut() {
    const kitchen = await openKitchen(server);
    const { id } = await kitchen.log({ tempF: 120, capturedAt: at("10:46") });
    await server.setClock(at("12:45"));
    expect(await alertsOf(kitchen.manager, "discard")).toEqual([]);
    await server.setClock(at("12:47"));
    await server.setClock(at("12:50"));
    return { kitchen, id };
  }

  test("alerts the managers once", async () => {
    const { kitchen, id } = await timedOut();
    expect(await alertsOf(kitchen.manager, "discard")).toMatchObject([
      {
        at: at("12:46"),
        sessionIds: [kitchen.session.id],
        food: { readingId: id, productName: "Chicken", areaName: "Hot line" },
      },
    ]);
  });

  test("isn't kept on the line by a clock that was wound forward", async () => {
    const kitchen = await openKitchen(server);
    const params = { id: (await kitchen.log({ tempF: 120, capturedAt: at("10:45", 2) })).id };
    await server.setClock(at("12:50"));
    expect(await kitchen.manager.api.getReading({ params })).toMatchObject({ awaitsDiscard: true });

    await kitchen.manager.api.recordDiscard({
      params,
      body: { id: randomUUID(), at: at("12:50") },
    });
    expect(await alertsOf(kitchen.manager, "discard")).toMatchObject([
      { settlements: { [params.id]: { how: "discarded" } } },
    ]);
  });

  test("isn't settled by the session's submit", async () => {
    const { kitchen } = await timedOut();
    await kitchen.submit();
    expect((await alertsOf(kitchen.manager, "discard"))[0]!.settlements).toEqual({});
  });

  const endings: Record<string, (kitchen: Kitchen, id: string) => Promise<unknown>> = {
    discarded: ({ manager }, id) =>
      manager.api.recordDiscard({ params: { id }, body: { id: randomUUID(), at: at("12:50") } }),
    resolved: ({ log }, id) => log({ tempF: 170, parentReadingId: id, capturedAt: at("11:30") }),
    voided: ({ manager }, id) =>
      manager.api.voidReading({ params: { id }, body: { reason: "Aimed at the lid" } }),
  };
  test.each(Object.entries(endings))("is settled once it is %s", async (how, end) => {
    const { kitchen, id } = await timedOut();
    await end(kitchen, id);
    expect(await alertsOf(kitchen.manager, "discard")).toMatchObject([
      { settlements: { [id]: { how } } },
    ]);
  });
});
