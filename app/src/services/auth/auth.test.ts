import { rmSync } from "node:fs";
import { join } from "node:path";
import { minutesAfter, SECOND_MS } from "@holdline/core";
import { addMember, addPinCrew, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";
import { eventually, problem, startShift } from "../test/shift.ts";

const server = await startTestServer();
const stateOf = (phone) => phone.services.auth.store.getState();

describe("a person's own phone", () => {
  test("stays signed in through a cold start with no connection", async () => {
    const { phone, restaurant } = await startShift(server);
    phone.airplane(true);
    await phone.launch();
    expect(stateOf(phone)).toMatchObject({ restaurantId: restaurant.id, role: "manager" });
    expect(phone.session().status).toBe("due");
  });

  test("tells a wrong password from a server that can't be reached", async () => {
    const { phone, restaurant } = await startShift(server);
    const signIn = () =>
      phone.services.auth.signIn({ email: restaurant.manager.email, password: "no" });
    await expect(signIn()).rejects.toMatchObject({ reason: "wrong_credentials", status: 401 });
    phone.airplane(true);
    await expect(signIn()).rejects.toMatchObject({ reason: "unreachable", status: null });
  });

  test("refreshes an expired token once, however many requests need it", async () => {
    const { phone } = await startShift(server);
    const { api } = await phone.launch("background");
    let refreshes = 0;
    phone.intercept(/refresh/, (request) => (refreshes++, fetch(request)));
    server.clock.set(minutesAfter(server.clock.now(), 31 * 24 * 60));
    await Promise.all([api.listRestaurants(), api.listRestaurants(), api.getAccount()]);
    expect(refreshes).toBe(1);
  });

  test("is signed out by a revoked sign-in, but not by a refresh that merely fails", async () => {
    const { phone, api, restaurant } = await startShift(server);
    await phone.launch("background");
    const body = { currentPassword: restaurant.manager.password, newPassword: "another password" };
    await api.changePassword({ body });
    phone.intercept(/refresh/, () => problem(500, "internal"));
    await expect(phone.services.api.getAccount()).rejects.toMatchObject({ reason: "internal" });
    expect(stateOf(phone).person).not.toBeNull();

    phone.carrier = fetch;
    await expect(phone.services.api.getAccount()).rejects.toMatchObject({
      reason: "unauthenticated",
    });
    expect(stateOf(phone).person).toBeNull();
  });

  test("never shows one restaurant's log under another's name", async () => {
    const { phone, restaurant } = await startShift(server);
    const { auth, log } = phone.services;
    await phone.capture("Chicken");
    const second = await openRestaurant(server, { name: "Second", manager: restaurant.manager });
    await auth.refresh();
    expect(stateOf(phone).restaurantId).toBe(restaurant.id);

    await auth.chooseRestaurant(second.id);
    expect(log.store.getState().entries).toEqual([]);
    await eventually(log.store.getState).toMatchObject({ setup: { name: "Second" }, entries: [] });
    phone.airplane(true);
    await auth.chooseRestaurant(restaurant.id);
    await eventually(() => log.store.getState().entries).toHaveLength(2);
  });

  test("forgets a keychain that outlived the app", async () => {
    const { phone } = await startShift(server);
    phone.process.kill();
    for (const suffix of ["", "-wal", "-shm"])
      rmSync(join(phone.container, `holdline.db${suffix}`), { force: true });
    await phone.launch();
    expect(stateOf(phone)).toMatchObject({ person: null, deviceId: null });
  });

  test("a franchisee's phone records nothing", async () => {
    const { addPhone, restaurant } = await startShift(server);
    const phone = await addPhone(await addMember(restaurant, "franchisee"));
    await expect(phone.capture("Chicken")).rejects.toMatchObject({ reason: "forbidden" });
  });
});

describe("a shared device", () => {
  test("keeps each fact's author through PIN switches made offline", async () => {
    const { phone, share, restaurant, stored } = await startShift(server);
    const { ana, ben, managerPin } = await share();
    phone.airplane(true);
    await (await phone.launch()).auth.signInWithPin(ana.pin);
    await phone.capture("Chicken");

    const { auth } = await phone.launch();
    expect(stateOf(phone).person).toBeNull();
    await auth.signInWithPin(ben.pin);
    await phone.capture("Fries");
    await expect(auth.managerWithPin(ana.pin)).rejects.toMatchObject({ reason: "not_a_manager" });
    const productIds = [restaurant.product("Gravy").id];
    const offLine = { kind: "off_line", productIds, scope: "session", reason: "sold_out" };
    await expect(phone.record(offLine)).rejects.toMatchObject({ reason: "forbidden" });
    await phone.record(offLine, { author: await auth.managerWithPin(managerPin) });
    await phone.record({ kind: "submit" });
    await auth.signOut();

    phone.airplane(false);
    await phone.drained();
    const authors = (await stored()).map(({ authorName }) => authorName);
    expect(authors).toEqual(["Ana", "Ana", "Ben", "Test Manager", "Ben"]);
  });

  test("gets a token for an offline sign-in once the server is back", async () => {
    const { phone, share } = await startShift(server);
    const { ana } = await share();
    phone.airplane(true);
    await phone.services.auth.signInWithPin(ana.pin);
    expect([...phone.keychain.values()].join()).not.toContain(`"${ana.pin}"`);
    phone.airplane(false);
    expect((await phone.services.api.getAccount()).user.id).toBe(ana.id);
  });

  test("takes a new PIN online at once, and offline from then on", async () => {
    const { phone, share, restaurant } = await startShift(server);
    await share();
    const { auth } = phone.services;
    const cy = await addPinCrew(restaurant, { name: "Cy" });
    await auth.signInWithPin(cy.pin);
    await eventually(() => phone.keychain.get("link")).toContain(cy.id);
    phone.airplane(true);
    await auth.signOut();
    await auth.signInWithPin(cy.pin);
    expect(stateOf(phone).person).toMatchObject({ name: "Cy", method: "pin" });
  });

  test.each([
    ["offline", true],
    ["online", false],
  ])("delays wrong PINs %s, until a manager gives their password", async (_, airplane) => {
    const { phone, share, restaurant } = await startShift(server);
    const { ana } = await share();
    const tryPin = (pin) => phone.services.auth.signInWithPin(pin).catch((error) => error);
    const wait = async () => (await tryPin(ana.pin)).details.retryAfterSeconds;
    phone.airplane(airplane);
    for (let tries = 0; tries < 5; tries++) expect((await tryPin("0000")).reason).toBe("wrong_pin");
    await phone.launch();
    expect(await wait()).toBeLessThanOrEqual(30);

    server.clock.set(new Date(Date.parse(server.clock.now()) + 31 * SECOND_MS).toISOString());
    // Her own PIN doesn't buy her more guesses.
    expect(await tryPin(ana.pin)).toBeUndefined();
    expect((await tryPin("0000")).reason).toBe("wrong_pin");
    expect(await wait()).toBeGreaterThan(30);

    phone.airplane(false);
    const crew = await addMember(restaurant, "crew");
    await phone.services.auth.signIn({ email: crew.email, password: crew.password });
    expect(await wait()).toBeGreaterThan(0);
    const { email, password } = restaurant.manager;
    await phone.services.auth.signIn({ email, password });
    expect(await tryPin(ana.pin)).toBeUndefined();
  });

  test("holds a removed person's work until a manager accepts it", async () => {
    const { phone, share, api, params, setAside } = await startShift(server);
    const { ana } = await share();
    phone.airplane(true);
    await phone.services.auth.signInWithPin(ana.pin);
    await phone.capture("Chicken");
    await api.removeMember({ params: { ...params, userId: ana.id } });
    phone.airplane(false);
    await phone.services.catchUp();
    expect(stateOf(phone).person).toBeNull();
    expect(await phone.items()).toMatchObject([{ state: "held" }, { state: "held" }]);
    expect(phone.session().progress.done).toBe(0);

    await api.acceptHeld({
      params,
      body: { factIds: (await setAside()).map(({ fact }) => fact.id) },
    });
    await phone.services.sync.pull();
    expect(await phone.items()).toEqual([]);
    expect(phone.session().progress.done).toBe(1);
  });

  test("learns what became of held work, though it is unlinked and some was refused", async () => {
    const { phone, share, api, params, setAside } = await startShift(server);
    const { ana } = await share();
    phone.airplane(true);
    await phone.services.auth.signInWithPin(ana.pin);
    await phone.photos.remove((await phone.capture("Chicken")).photoKey);
    await phone.capture("Fries");
    await api.unlinkDevice({ params: { ...params, deviceId: stateOf(phone).deviceId } });
    phone.airplane(false);
    await phone.services.catchUp();
    await phone.services.sync.markSeen();

    const factIds = (await setAside()).map(({ fact }) => fact.id);
    await api.acceptHeld({ params, body: { factIds } });
    await phone.services.catchUp();
    expect(await phone.items()).toMatchObject([{ state: "refused", reason: "photo_missing" }]);
    expect(phone.status().setAside).toBe(1);
  });

  test("loses its PIN hashes and its log when unlinked, but not its queue", async () => {
    const { phone, share, api, params, setAside } = await startShift(server);
    const { ana } = await share();
    const { auth, db, sync } = phone.services;
    await auth.signInWithPin(ana.pin);
    await phone.capture("Chicken");
    await phone.drained();
    phone.intercept(/media/, () => problem(503, "internal"));
    await phone.capture("Fries");

    await api.unlinkDevice({ params: { ...params, deviceId: stateOf(phone).deviceId } });
    await auth.checkIn();
    expect(stateOf(phone)).toMatchObject({ person: null, link: null, restaurantId: null });
    expect([...phone.keychain.values()].join()).not.toContain("pinHash");
    const cached = () => db.use(({ entries }) => entries.since(params.id, "2027"));
    await eventually(cached).toMatchObject([{ productName: "Fries" }]);

    phone.carrier = fetch;
    await sync.drain();
    expect(await setAside()).toMatchObject([{ reason: "device_unlinked", authorName: "Ana" }]);
    expect(await cached()).toEqual([]);
  });
});
