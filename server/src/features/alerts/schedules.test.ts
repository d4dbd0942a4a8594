import { randomUUID } from "node:crypto";
import { openKitchen, openRestaurant, type Restaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";
import { alertsOf, at } from "./test/helpers.ts";

const server = await startTestServer();

async function missesOf({ manager }: Restaurant) {
  return (await alertsOf(manager, "missed")).map((alert) => alert.at).reverse();
}

function setTimes({ manager, area }: Restaurant, ...timesOfDay: string[]) {
  return manager.api.setSchedule({ params: { id: area().id }, body: { timesOfDay } });
}

describe("local time", () => {
  test("a time that daylight saving skips moves forward", async () => {
    server.clock.set("2027-03-14T05:00:00.000Z");
    const restaurant = await openRestaurant(server, {
      timezone: "America/New_York",
      areas: [{ timesOfDay: ["01:30", "02:30", "11:00"] }],
    });
    await server.setClock("2027-03-15T03:00:00.000Z");
    expect(await missesOf(restaurant)).toEqual(
      ["06:45", "07:45", "15:15"].map((time) => `2027-03-14T${time}:00.000Z`),
    );
  });

  test("a time that daylight saving repeats runs once", async () => {
    server.clock.set("2027-04-03T13:00:00.000Z");
    const restaurant = await openRestaurant(server, {
      timezone: "Australia/Sydney",
      areas: [{ timesOfDay: ["02:30", "09:00"] }],
    });
    for (const time of ["15:30", "16:30", "23:30"])
      await server.setClock(`2027-04-03T${time}:00.000Z`);

    expect(await missesOf(restaurant)).toEqual(
      ["15:45", "23:15"].map((time) => `2027-04-03T${time}:00.000Z`),
    );
    expect(await alertsOf(restaurant.manager, "reminder")).toHaveLength(1);
  });

  test("restaurants in different zones miss their own 11:00", async () => {
    const chicago = await openRestaurant(server, { timezone: "America/Chicago" });
    const kolkata = await openRestaurant(server, { timezone: "Asia/Kolkata" });
    await server.setClock(at("10:00", 2));
    expect(await missesOf(chicago)).toEqual([at("17:15")]);
    expect(await missesOf(kolkata)).toEqual([at("05:45", 2)]);
  });

  test("a 23:55 session is missed after midnight, and can be finished late as yesterday's", async () => {
    const kitchen = await openKitchen(server, { areas: [{ timesOfDay: ["23:55"] }] });
    await server.setClock(at("00:09", 2));
    expect(await missesOf(kitchen)).toEqual([]);
    await server.setClock(at("00:10", 2));
    await kitchen.log();
    await kitchen.submit();

    expect(await kitchen.sessions("2027-03-01")).toMatchObject([
      { status: "submitted", late: true },
    ]);
    expect(await alertsOf(kitchen.manager, "missed")).toMatchObject([
      { at: at("00:10", 2), settlements: { [kitchen.session.id]: { how: "late" } } },
    ]);
  });
});

describe("days off", () => {
  test("nothing is due on other weekdays or on closed dates", async () => {
    const restaurant = await openRestaurant(server, { areas: [{ weekdays: [1, 2, 4, 5] }] });
    await restaurant.manager.api.updateClosedDates({
      params: { id: restaurant.id },
      body: { add: ["2027-03-02", "2027-03-05"] },
    });
    await server.setClock(at("12:00", 7));
    expect(await missesOf(restaurant)).toEqual([at("11:15"), at("11:15", 4)]);
  });

  test("closing today spares only the sessions that can't be opened yet", async () => {
    const restaurant = await openRestaurant(server, {
      areas: [{ timesOfDay: ["11:00", "15:00"] }],
    });
    await restaurant.manager.api.updateClosedDates({
      params: { id: restaurant.id },
      body: { add: ["2027-03-01"] },
    });
    await server.setClock(at("16:00"));
    expect(await missesOf(restaurant)).toEqual([at("11:15")]);
  });
});

describe("an edit", () => {
  test("can neither erase a miss nor raise it again", async () => {
    const restaurant = await openRestaurant(server);
    await server.setClock(at("11:20"));
    await setTimes(restaurant);
    await setTimes(restaurant, "11:00");
    await server.setClock(at("12:00"));

    expect(await restaurant.sessions()).toMatchObject([{ status: "missed" }]);
    expect(await missesOf(restaurant)).toEqual([at("11:15")]);
  });

  test.each([
    { movedTo: "15:00", backOnline: "14:30", misses: [] },
    { movedTo: "15:00", backOnline: "16:00", misses: ["15:15"] },
    { movedTo: "13:00", backOnline: "16:00", misses: ["13:15"] },
  ])(
    "that moves 14:00 to $movedTo is satisfied by offline work on 14:00 that arrives at $backOnline",
    async ({ movedTo, backOnline, misses }) => {
      const kitchen = await openKitchen(server, { areas: [{ timesOfDay: ["14:00"] }] });
      const { id, areaId, date } = kitchen.session;
      const offline = { setupVersion: kitchen.setup.version, authorId: kitchen.manager.id };
      await setTimes(kitchen, movedTo);
      await server.setClock(at(backOnline));

      await kitchen.device.api.recordStart({
        params: { id },
        body: { ...offline, id: randomUUID(), areaId, date, at: at("14:01") },
      });
      await kitchen.log({ ...offline, capturedAt: at("14:02") });
      await kitchen.submit({ ...offline, submittedAt: at("14:03") });
      await server.setClock(at("17:00"));

      const sessions = await kitchen.sessions();
      expect(sessions).toMatchObject([{ dueAt: at(movedTo), status: "submitted", late: false }]);
      expect(await alertsOf(kitchen.manager, "missed")).toMatchObject(
        misses.map((time) => ({
          at: at(time),
          settlements: { [sessions[0]!.id]: { how: "on_time" } },
        })),
      );
    },
  );
});
