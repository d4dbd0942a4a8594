import { randomUUID } from "node:crypto";
import { addMember, openKitchen, openRestaurant, signUp } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";

const server = await startTestServer();

test("a new restaurant has only its corrective rules", async () => {
  const { setup, sessions } = await openRestaurant(server, { areas: [] });

  expect(setup).toMatchObject({ version: 1, areas: [], products: [], closedDates: [] });
  expect(setup.rules.map(({ kind }) => kind)).toEqual(["reheat", "chill", "refuse", "discard"]);
  expect(await sessions()).toEqual([]);
});

test("a retry makes no second restaurant, and tells nothing to a founder who has left", async () => {
  const [founder, other] = [await signUp(server), await signUp(server)];
  const body = { requestId: randomUUID(), name: "Test Kitchen", timezone: "UTC", unit: "F" };
  const create = ({ api }) => api.createRestaurant({ body });

  const [first, again] = await Promise.all([create(founder), create(founder)]);
  expect(again).toEqual(first);
  expect((await founder.api.listRestaurants()).restaurants).toMatchObject([{ id: first.id }]);
  expect((await create(other)).id).not.toBe(first.id);

  const { code } = await founder.api.createInvite({ params: first, body: { role: "manager" } });
  await other.api.acceptInvite({ body: { code } });
  await other.api.removeMember({ params: { id: first.id, userId: founder.id } });
  await expect(create(founder)).rejects.toMatchObject({ status: 404 });
});

test("an unknown time zone is refused by name", async () => {
  await expect(openRestaurant(server, { timezone: "Eastern" })).rejects.toThrow(
    "timezone: Not an IANA time zone",
  );
});

test("the list has each restaurant's compliance for its own today", async () => {
  const london = await openKitchen(server, {
    name: "London",
    areas: [{ timesOfDay: ["11:00", "11:30", "23:00"] }],
  });
  await london.log();
  await london.submit();
  // It is 23:45 in Auckland, so this one is missed on what will be its yesterday.
  const auckland = await openRestaurant(server, {
    name: "Auckland",
    timezone: "Pacific/Auckland",
    areas: [{ timesOfDay: ["23:50"] }],
  });
  const franchisee = await addMember(auckland, "franchisee", await addMember(london, "franchisee"));
  await server.setClock("2027-03-01T12:00:00.000Z");

  expect((await franchisee.api.listRestaurants()).restaurants).toMatchObject([
    { name: "Auckland", role: "franchisee", compliance: null, due: 0 },
    { name: "London", compliance: 50, due: 2, onTime: 1 },
  ]);
});

test("the display code stays out of the setup that phones get, and can be replaced", async () => {
  const { id, manager, posDisplayCode, setup } = await openRestaurant(server);
  expect(posDisplayCode).toMatch(/^[0-9A-Z]{8}$/);
  expect(JSON.stringify(await server.db.rows("select setup from setup_versions"))).not.toContain(
    posDisplayCode,
  );

  const replaced = await manager.api.replaceDisplayCode({ params: { id } });

  expect(replaced.posDisplayCode).not.toBe(posDisplayCode);
  expect(await manager.api.getDisplayCode({ params: { id } })).toEqual(replaced);
  expect(await manager.api.getSetup({ params: { id } })).toEqual(setup);
});

test("a change of unit leaves the limits as they are", async () => {
  const { id, manager, setup: before } = await openRestaurant(server);
  const { setup } = await manager.api.updateRestaurant({ params: { id }, body: { unit: "C" } });
  expect(setup).toMatchObject({ unit: "C", name: before.name, products: before.products });
});

test("a closed date drops only the sessions that can't be opened yet, until it is taken back", async () => {
  const { id, manager, sessions } = await openRestaurant(server, {
    areas: [{ timesOfDay: ["11:00", "15:00"] }],
  });
  const update = (body) => manager.api.updateClosedDates({ params: { id }, body });

  await update({ add: ["2027-03-02", "2027-03-01"] });
  expect(await sessions()).toMatchObject([{ dueAt: "2027-03-01T11:00:00.000Z" }]);
  expect(await sessions("2027-03-02")).toEqual([]);

  const { setup } = await update({ remove: ["2027-03-02"] });
  expect(setup.closedDates).toEqual(["2027-03-01"]);
  expect(await sessions("2027-03-02")).toHaveLength(2);
});
