import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";

const server = await startTestServer();

const names = (things) => things.map(({ name }) => name);
const times = (sessions) => sessions.map(({ dueAt }) => dueAt.slice(11, 16));

test("a schedule is tidied, and a time that has passed begins tomorrow", async () => {
  const { area, sessions } = await openRestaurant(server, {
    areas: [{ timesOfDay: ["15:00", "9:00", " 11:00", "15:00"] }],
  });

  expect(area().schedule).toEqual({
    timesOfDay: ["09:00", "11:00", "15:00"],
    graceMin: 15,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  });
  expect(times(await sessions())).toEqual(["11:00", "15:00"]);
  expect(times(await sessions("2027-03-02"))).toEqual(["09:00", "11:00", "15:00"]);
});

test.each([{ timesOfDay: ["24:00"] }, { graceMin: -1 }, { weekdays: [] }, { weekdays: [0] }])(
  "a schedule with %j is refused",
  async (schedule) => {
    await expect(openRestaurant(server, { areas: [schedule] })).rejects.toMatchObject({
      status: 422,
    });
  },
);

test("nothing is due on a weekday that the schedule leaves out", async () => {
  const { sessions } = await openRestaurant(server, { areas: [{ weekdays: [2] }] });
  expect(await sessions("2027-03-01")).toEqual([]);
  expect(await sessions("2027-03-02")).toHaveLength(1);
});

test("archiving an area can't erase a miss, and restoring it brings its sessions back", async () => {
  const { manager, area, sessions } = await openRestaurant(server, {
    areas: [{ timesOfDay: ["11:00", "15:00"] }],
  });
  const setActive = (active) =>
    manager.api.updateArea({ params: { id: area().id }, body: { active } });
  await server.setClock("2027-03-01T11:20:00.000Z");

  await setActive(false);
  expect(await sessions()).toMatchObject([{ status: "missed" }]);

  await setActive(true);
  expect(await sessions()).toMatchObject([{ status: "missed" }, { status: "due" }]);
});

test("what a new order doesn't name follows in its old order", async () => {
  const { id, manager, area, product } = await openRestaurant(server, {
    areas: [
      { name: "Grill", products: ["Beef", "Egg", "Fish"] },
      { name: "Fryer" },
      { name: "Soup" },
    ],
  });

  await manager.api.reorderAreas({ params: { id }, body: { areaIds: [area("Soup").id] } });
  const { setup } = await manager.api.reorderProducts({
    params: { id: area("Grill").id },
    body: { productIds: [product("Fish").id] },
  });

  expect(names(setup.areas)).toEqual(["Soup", "Grill", "Fryer"]);
  expect(setup.areas[1].productIds).toEqual(
    ["Fish", "Beef", "Egg"].map((name) => product(name).id),
  );
});

test("edits made at the same moment each get a version, and none is lost", async () => {
  const { id, manager } = await openRestaurant(server, { areas: [] });
  const wanted = ["A", "B", "C", "D", "E", "F"];

  const edits = await Promise.all(
    wanted.map((name) => manager.api.addArea({ params: { id }, body: { name, type: "prep" } })),
  );

  expect(edits.map(({ setup }) => setup.version).sort()).toEqual([2, 3, 4, 5, 6, 7]);
  expect(names((await manager.api.getSetup({ params: { id } })).areas).sort()).toEqual(wanted);
});
