import { hashPin, minutesAfter } from "@holdline/core";
import {
  addMember,
  addPinCrew,
  givePin,
  linkDevice,
  logReading,
  openKitchen,
  openRestaurant,
  registerDevice,
  signInAgain,
  signInWithPin,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";

const server = await startTestServer();

const passMinutes = (minutes) => server.clock.set(minutesAfter(server.clock.now(), minutes));

async function kitchenWithCrew() {
  const kitchen = await openKitchen(server);
  const crew = await addPinCrew(kitchen, { pin: "1234" });
  return { ...kitchen, crew, params: { id: kitchen.id, deviceId: kitchen.device.id } };
}

async function reasonsForWrongPins(device, count) {
  const tries = Array.from({ length: count }, () => signInWithPin(device, "0000"));
  return (await Promise.allSettled(tries)).map(({ reason }) => reason.reason).sort();
}

describe("a linked device", () => {
  test("gets the hashes to check PINs offline, of those who have one", async () => {
    const kitchen = await kitchenWithCrew();
    await addMember(kitchen, "crew");

    const { link } = await kitchen.device.api.checkInDevice();

    expect(link).toMatchObject({
      restaurantId: kitchen.id,
      roster: [{ userId: kitchen.crew.id, role: "crew", pinHash: hashPin("1234", link.pinSalt) }],
    });
  });

  test("must be one that the manager has signed in on, and linked nowhere else", async () => {
    const { manager, device } = await openKitchen(server);
    const second = await openRestaurant(server, { manager, areas: [] });
    const strangers = await openRestaurant(server, { areas: [] });
    const linkTo = (restaurant) =>
      restaurant.manager.api.linkDevice({
        params: { id: restaurant.id, deviceId: device.id },
        body: {},
      });

    await expect(linkTo(strangers)).rejects.toMatchObject({ status: 404 });
    await expect(linkTo(second)).rejects.toMatchObject({ reason: "device_linked_elsewhere" });
  });

  test("is listed with when it last synced, before the members' own phones", async () => {
    const kitchen = await openKitchen(server);
    await registerDevice(await addMember(kitchen, "crew", { name: "Test Cook" }));
    await registerDevice(await addMember(kitchen, "franchisee"));
    server.clock.set("2027-03-01T12:00:00.000Z");
    await kitchen.device.api.checkInDevice();

    const { devices } = await kitchen.manager.api.listDevices({ params: { id: kitchen.id } });

    expect(devices).toMatchObject([
      { id: kitchen.device.id, ownerName: null, lastSyncedAt: expect.stringContaining("T12:00") },
      { linkedAt: null, ownerName: "Test Cook", lastSyncedAt: expect.stringContaining("T10:4") },
    ]);
  });
});

describe("a PIN", () => {
  test("opens only the device's restaurant", async () => {
    const kitchen = await openKitchen(server);
    const other = await openRestaurant(server, { manager: kitchen.manager, areas: [] });

    const { api } = await signInWithPin(kitchen.device, await givePin(kitchen, kitchen.manager));

    expect((await api.getAccount()).memberships).toMatchObject([{ restaurantId: kitchen.id }]);
    expect((await api.listRestaurants()).restaurants).toMatchObject([{ id: kitchen.id }]);
    await expect(api.getSetup({ params: { id: other.id } })).rejects.toMatchObject({ status: 404 });
    await expect(api.updateProfile({ body: { name: "Someone Else" } })).rejects.toMatchObject({
      status: 403,
    });
  });

  test("works on no other restaurant's device, nor by naming another device", async () => {
    const { device } = await kitchenWithCrew();
    const foreign = await linkDevice(await openRestaurant(server, { areas: [] }));

    await expect(signInWithPin(foreign, "1234")).rejects.toMatchObject({
      status: 401,
      reason: "wrong_pin",
    });
    await expect(
      foreign.api.signInWithPin({ body: { deviceId: device.id, pin: "1234" } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test("waits longer after each wrong try beyond four, also when tries are sent together", async () => {
    const { device, crew } = await kitchenWithCrew();
    const waitNow = () =>
      signInWithPin(device, "1234").catch((error) => error.details.retryAfterSeconds);

    expect(await reasonsForWrongPins(device, 7)).toEqual([
      ...Array(2).fill("pin_locked"),
      ...Array(5).fill("wrong_pin"),
    ]);
    expect(await waitNow()).toBeLessThanOrEqual(30);

    passMinutes(0.5);
    expect(await reasonsForWrongPins(device, 1)).toEqual(["wrong_pin"]);
    expect(await waitNow()).toBeGreaterThan(30);

    passMinutes(1);
    expect((await signInWithPin(device, "1234")).id).toBe(crew.id);
  });

  test.each([
    [14, ["pin_locked", "wrong_pin"]],
    [15, ["wrong_pin", "wrong_pin"]],
  ])("that is right forgives only old guesses: after %i minutes, %j", async (minutes, reasons) => {
    const { device } = await kitchenWithCrew();
    await reasonsForWrongPins(device, 4);
    passMinutes(minutes);
    await signInWithPin(device, "1234");
    expect(await reasonsForWrongPins(device, 2)).toEqual(reasons);
  });

  test("stops waiting after a manager's password on that device, and nobody else's", async () => {
    const kitchen = await kitchenWithCrew();
    const { device, manager } = kitchen;
    await reasonsForWrongPins(device, 5);

    await signInAgain(await addMember(kitchen, "crew"), device);
    await signInAgain((await openRestaurant(server, { areas: [] })).manager, device);
    await signInAgain(manager);
    await expect(signInWithPin(device, "1234")).rejects.toMatchObject({ status: 429 });

    await signInAgain(manager, device);
    expect((await signInWithPin(device, "1234")).id).toBe(kitchen.crew.id);
  });
});

describe("unlinking", () => {
  test("from afar signs everyone out of the device, and holds what its queue still sends", async () => {
    const { device, manager, crew, params, log } = await kitchenWithCrew();
    const atThePad = await signInWithPin(device, crew.pin);

    await manager.api.unlinkDevice({ params });

    await expect(atThePad.api.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(device.owner.api.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(signInWithPin(device, crew.pin)).rejects.toMatchObject({
      reason: "device_not_linked",
    });
    expect(await device.api.checkInDevice()).toEqual({ link: null });
    expect((await log({ authorId: crew.id })).receipt.standing).toBe("held");
    expect(await manager.api.listDevices({ params })).toEqual({ devices: [] });
  });

  test("in the manager's own hand leaves it working as their phone", async () => {
    const { device, params, session, product } = await kitchenWithCrew();

    await device.owner.api.unlinkDevice({ params });

    const reading = await logReading(device, { sessionId: session.id, productId: product().id });
    expect(reading.receipt.standing).toBe("accepted");
    expect((await device.owner.api.listDevices({ params })).devices).toMatchObject([
      { id: device.id, linkedAt: null },
    ]);
  });
});
