import {
  addMember,
  addPinCrew,
  givePin,
  linkDevice,
  openKitchen,
  openRestaurant,
  registerDevice,
  signInAgain,
  signInWithPin,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";
import { alertsOf, at, start } from "./test/helpers.ts";

const server = await startTestServer();

async function remindedAt(who: Parameters<typeof alertsOf>[0]) {
  return (await alertsOf(who, "reminder")).map((alert) => alert.at);
}

test("crew on shift get one reminder at the due time, for all the areas that share it", async () => {
  const restaurant = await openRestaurant(server, {
    areas: [{}, { name: "Walk-in", type: "cold_hold", products: ["Milk"] }],
  });
  const crew = await addMember(restaurant, "crew");
  await server.setClock(at("10:59"));
  expect(await remindedAt(crew)).toEqual([]);

  await server.setClock(at("11:00"));
  await server.setClock(at("11:01"));

  const reminders = await alertsOf(crew, "reminder");
  expect(reminders).toHaveLength(1);
  expect(new Set(reminders[0]!.sessionIds)).toEqual(
    new Set((await restaurant.sessions()).map(({ id }) => id)),
  );
  expect(await remindedAt(restaurant.manager)).toEqual([]);
});

test("a session that was submitted early brings no reminder", async () => {
  const kitchen = await openKitchen(server);
  await kitchen.log();
  await kitchen.submit();
  await server.setClock(at("11:00"));
  expect(await remindedAt(kitchen.device)).toEqual([]);
});

test("after downtime, misses are made up for and only a reminder that still holds is sent", async () => {
  const { manager } = await openRestaurant(server, { areas: [{ timesOfDay: ["11:00", "15:00"] }] });
  await server.setClock(at("15:05", 4));

  expect(await remindedAt(manager)).toEqual([at("15:00", 4)]);
  expect(await alertsOf(manager, "missed")).toHaveLength(7);
});

describe("with nobody on shift", () => {
  test("the managers get it only if no linked device has been heard from today, local time", async () => {
    // In Auckland it is 23:45, and the session is due a quarter of an hour after midnight.
    const plan = { timezone: "Pacific/Auckland", areas: [{ timesOfDay: ["00:15"] }] };
    const [awake, asleep] = await Promise.all(
      [plan, plan].map(async () => {
        const device = await linkDevice(await openRestaurant(server, plan));
        await device.owner.api.setShift({
          params: { id: (await device.api.checkInDevice()).link!.restaurantId },
          body: { onShift: false },
        });
        return device;
      }),
    );
    await server.setClock(at("11:05"));
    await awake!.api.checkInDevice();
    await server.setClock(at("11:15"));

    expect(await remindedAt(awake!)).toEqual([at("11:15")]);
    expect(await remindedAt(asleep!)).toEqual([at("11:15")]);
    expect(await remindedAt(await signInAgain(awake!.owner))).toEqual([]);
    expect(await remindedAt(await signInAgain(asleep!.owner))).toEqual([at("11:15")]);
  });

  test("whoever then enters their PIN sees what the device rang for", async () => {
    const kitchen = await openKitchen(server);
    const { pin } = await addPinCrew(kitchen);
    await server.setClock(at("11:00"));
    expect(await remindedAt(await signInWithPin(kitchen.device, pin))).toEqual([at("11:00")]);
  });
});

describe("a shift", () => {
  async function crewAt(...timesOfDay: string[]) {
    const restaurant = await openRestaurant(server, { areas: [{ timesOfDay }] });
    const crew = await addMember(restaurant, "crew");
    const say = (body: { onShift: boolean; since?: string }) =>
      crew.api.setShift({ params: { id: restaurant.id }, body });
    return { restaurant, crew, say };
  }

  test("ends after 12 hours, and begins again at a sign-in", async () => {
    const { restaurant, crew } = await crewAt("22:40", "22:50", "23:30");
    await server.setClock(at("22:40"));
    await server.setClock(at("22:50"));
    await signInAgain(crew);
    await server.setClock(at("23:30"));

    expect(await remindedAt(crew)).toEqual([at("23:30"), at("22:40")]);
    expect(await remindedAt(restaurant.manager)).toEqual([at("22:50")]);
  });

  test("ends when they say so, and begins again when they open a session", async () => {
    const { restaurant, crew, say } = await crewAt("11:00", "12:00");
    await say({ onShift: false });
    await server.setClock(at("11:00"));
    await start(crew, (await restaurant.sessions())[0]!, at("11:00"));
    await server.setClock(at("12:00"));
    expect(await remindedAt(crew)).toEqual([at("12:00")]);
  });

  test("ends at sign-out", async () => {
    const { crew } = await crewAt("11:00");
    await crew.api.signOut();
    await server.setClock(at("11:00"));
    expect(await remindedAt(await signInAgain(crew))).toEqual([]);
  });

  test("outlasts a sign-out from a shared device while their own phone is signed in", async () => {
    const { restaurant, crew } = await crewAt("11:00");
    const tablet = await linkDevice(restaurant);
    const pin = await givePin(restaurant, crew);
    const afterUsingTablet = async () => {
      await (await signInWithPin(tablet, pin)).api.signOut();
      return (await crew.api.listShifts()).shifts;
    };
    expect(await afterUsingTablet()).toMatchObject([{ onShift: false }]);
    await registerDevice(crew);
    expect(await afterUsingTablet()).toMatchObject([{ onShift: true }]);
  });

  test("ends at all of a person's restaurants at once", async () => {
    const { crew, say } = await crewAt("11:00");
    await addMember(await openRestaurant(server), "crew", crew);
    await say({ onShift: false });
    await server.setClock(at("11:00"));
    expect(await remindedAt(crew)).toEqual([]);
  });

  test("isn't begun again by offline work from before its end", async () => {
    const { restaurant, crew, say } = await crewAt("11:00");
    await server.setClock(at("10:55"));
    await say({ onShift: false });
    await start(crew, (await restaurant.sessions())[0]!, at("10:50"));
    await say({ onShift: true, since: at("10:52") });
    expect((await crew.api.listShifts()).shifts).toMatchObject([{ onShift: false }]);
  });
});
