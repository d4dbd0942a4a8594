import { randomUUID } from "node:crypto";
import { addMember, openKitchen, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";
import { alertsOf, at } from "./test/helpers.ts";

const server = await startTestServer();

test("a franchisee gets one digest each morning, over all their restaurants", async () => {
  const north = await openKitchen(server, { name: "North" });
  const south = await openRestaurant(server, { name: "South" });
  const franchisee = await addMember(south, "franchisee", await addMember(north, "franchisee"));
  const missed = [north.session.id, (await south.sessions())[0]!.id];
  const failed = await north.log({ tempF: 120 });

  await server.setClock(at("06:59", 2));
  expect(await alertsOf(franchisee, "digest")).toEqual([]);
  await server.setClock(at("07:00", 2));
  await server.setClock(at("12:00", 2));

  expect(await alertsOf(franchisee, "digest")).toMatchObject([
    {
      date: "2027-03-01",
      sessionIds: missed,
      restaurants: [
        { restaurantName: "North", unresolved: [{ readingId: failed.id, productName: "Chicken" }] },
        {
          restaurantName: "South",
          missed: [{ areaName: "Hot line", submittedAt: null }],
          unresolved: [],
        },
      ],
    },
  ]);
  expect(await alertsOf(north.manager, "digest")).toEqual([]);
});

test("an unconfirmed discard is in every digest until it is confirmed, and a clean day has none", async () => {
  const kitchen = await openKitchen(server, { areas: [{ weekdays: [1] }] });
  const franchisee = await addMember(kitchen, "franchisee");
  const { id } = await kitchen.log({ tempF: 120 });
  await server.setClock(at("13:00"));
  await kitchen.submit({ submittedAt: at("13:00") });

  await server.setClock(at("07:00", 2));
  await server.setClock(at("07:00", 3));
  await kitchen.manager.api.recordDiscard({
    params: { id },
    body: { id: randomUUID(), at: at("07:00", 3) },
  });
  await server.setClock(at("07:00", 4));

  expect(await alertsOf(franchisee, "digest")).toMatchObject([
    { date: "2027-03-02", restaurants: [{ missed: [], unresolved: [{ readingId: id }] }] },
    {
      date: "2027-03-01",
      restaurants: [{ missed: [{ submittedAt: at("13:00") }], unresolved: [{ readingId: id }] }],
    },
  ]);
});

test("across zones it waits until it is morning in each", async () => {
  const east = await openRestaurant(server, { timezone: "America/New_York" });
  const west = await openRestaurant(server, {
    timezone: "America/Los_Angeles",
    areas: [{ timesOfDay: ["23:55"] }],
  });
  const franchisee = await addMember(west, "franchisee", await addMember(east, "franchisee"));

  await server.setClock(at("14:59", 2));
  expect(await alertsOf(franchisee, "digest")).toEqual([]);
  await server.setClock(at("15:00", 2));
  expect((await alertsOf(franchisee, "digest")).map(({ sessionIds }) => sessionIds.length)).toEqual(
    [2],
  );
});

test("a session whose grace outlasts the morning is in the next digest", async () => {
  const restaurant = await openRestaurant(server, {
    areas: [{ timesOfDay: ["23:00"], graceMin: 600, weekdays: [1] }],
  });
  const franchisee = await addMember(restaurant, "franchisee");
  const [session] = await restaurant.sessions();
  for (const day of [2, 3, 4]) await server.setClock(at("07:00", day));
  expect(await alertsOf(franchisee, "digest")).toMatchObject([
    { date: "2027-03-02", sessionIds: [session!.id] },
  ]);
});
