import { truncateSync } from "node:fs";
import { MINUTE_MS } from "@holdline/core";
import { realTime } from "@holdline/dev/node/index.ts";
import { addMember } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";
import { eventually, problem, startShift } from "../test/shift.ts";
import { STRIKES_TO_PARK } from "./drain.ts";

const server = await startTestServer();
const PRODUCTS = ["Chicken", "Fries", "Gravy"];

/** Timers that run only when a test fires them. */
function manualTime() {
  const timers = new Set<{ ms: number; run(): void }>();
  return {
    now: realTime(server.clock).now,
    after(ms, run) {
      const timer = { ms, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    timers: () => [...timers],
  };
}

describe("only an acknowledgement counts", () => {
  const html = (status) => new Response("<h1>Guest Wi-Fi</h1>", { status });
  const receipt = { standing: "accepted", receivedAt: "2027-03-01T10:45:00Z", entry: null };

  test.each([
    ["a captive portal's page", "unreachable", () => html(200)],
    ["a proxy's 404", "unreachable", () => html(404)],
    ["other JSON", "unreachable", () => Response.json({ ok: true })],
    [
      "another fact's receipt",
      "unreachable",
      () => Response.json({ receipt: { ...receipt, factId: crypto.randomUUID() } }),
    ],
    ["a 500", "internal", () => problem(500, "internal")],
    ["a 429", "rate_limited", () => problem(429, "rate_limited")],
    ["a 401", "unauthenticated", () => problem(401, "unauthenticated")],
  ])("%s leaves the reading and its photo queued", async (_, reason, answer) => {
    const { phone, arrivals } = await startShift(server, { time: manualTime() });
    phone.intercept(/readings/, answer);
    const { photoKey } = await phone.capture("Chicken");
    await phone.services.sync.drain();
    expect(phone.status()).toMatchObject({ waiting: 1, setAside: 0, lastError: { reason } });
    expect(await phone.photos.keptKeys()).toEqual([photoKey]);

    phone.carrier = fetch;
    await phone.services.sync.drain();
    expect(await arrivals()).toEqual(["start", "Chicken"]);
    expect(phone.status()).toMatchObject({ waiting: 0, lastError: null });
  });

  test("an upload that is turned down is no refusal of its reading", async () => {
    const { phone, arrivals } = await startShift(server, { time: manualTime() });
    phone.intercept(/media/, () => problem(422, "invalid_request"));
    await phone.capture("Chicken");
    await phone.services.sync.drain();
    expect(phone.status()).toMatchObject({ waitingReadings: 1, setAside: 0 });

    phone.carrier = fetch;
    await phone.services.sync.drain();
    expect(await arrivals()).toEqual(["start", "Chicken"]);
  });

  test("a request that is never answered times out", async () => {
    const time = manualTime();
    const { phone } = await startShift(server, { time });
    phone.intercept(/media/, ({ signal }) => {
      const cut = new Promise((_, reject) => signal.addEventListener("abort", reject));
      time
        .timers()
        .findLast(({ ms }) => ms === MINUTE_MS)
        .run();
      return cut;
    });
    await phone.capture("Chicken");
    await phone.services.sync.drain();
    expect(phone.status()).toMatchObject({ waiting: 1, lastError: { reason: "unreachable" } });
  });
});

describe("waking", () => {
  async function retryDelays(random, answer) {
    const time = manualTime();
    const { phone } = await startShift(server, { time, random: () => random });
    await phone.launch("background");
    phone.intercept(/./, answer);
    await phone.record({
      kind: "off_line",
      productIds: [phone.session().items[0].product.id],
      scope: "day",
      reason: "sold_out",
    });
    const delays = [];
    while (delays.length < 7) {
      await eventually(phone.status).toMatchObject({ sending: false, lastError: {} });
      const [timer] = time.timers();
      delays.push(timer.ms / 1000);
      timer.run();
      await new Promise(setImmediate);
    }
    expect(phone.status().parked).toBe(0);
    return delays;
  }

  test("retries back off to a minute, with jitter, and a sick server parks nothing", async () => {
    const down = () => problem(500, "internal");
    expect(await retryDelays(1, down)).toEqual([2, 4, 8, 16, 32, 60, 60]);
    expect(await retryDelays(0, down)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  test("a retry waits as long as a 429 asks", async () => {
    const busy = () => problem(429, "rate_limited", { retryAfterSeconds: 90 });
    expect((await retryDelays(0, busy))[0]).toBe(91);
  });

  test("coming to the foreground sends", async () => {
    const { phone, arrivals } = await startShift(server, { time: manualTime() });
    phone.dials.setState({ inForeground: false });
    phone.intercept(/./, () => problem(503, "internal"));
    await phone.capture("Chicken");
    await phone.services.sync.drain();
    phone.carrier = fetch;
    phone.dials.setState({ inForeground: true });
    await phone.drained();
    expect(await arrivals()).toEqual(["start", "Chicken"]);
  });

  test("the background task sends with nobody signed in, and managers see when", async () => {
    const { phone, api, params, arrivals } = await startShift(server, { time: manualTime() });
    phone.airplane(true);
    await phone.capture("Chicken");
    await phone.services.auth.signOut();
    server.clock.set("2027-03-01T15:00:00.000Z");
    const background = await phone.launch("background");
    phone.airplane(false);
    await background.catchUp();

    expect(await arrivals()).toEqual(["start", "Chicken"]);
    const { devices } = await api.listDevices({ params });
    expect(devices).toMatchObject([{ lastSyncedAt: expect.stringContaining("T15:00") }]);
  });
});

describe("setting aside", () => {
  test("a failed reading with a damaged photo is refused, and still needs its outcome", async () => {
    const { phone, api, setAside } = await startShift(server);
    phone.airplane(true);
    const { id, photoKey } = await phone.capture("Chicken", { tempF: 120 });
    truncateSync(await phone.photos.keptUri(photoKey), 60);
    phone.airplane(false);
    await phone.drained();

    expect(await setAside()).toMatchObject([{ reason: "photo_missing", fact: { tempF: 120 } }]);
    expect(phone.session().remaining).toHaveLength(3);
    expect(phone.session().corrections).toMatchObject([{ outcome: "open" }]);

    await phone.record({ kind: "discard", readingId: id });
    await phone.drained();
    expect(await api.getReading({ params: { id } })).toMatchObject({ outcome: "discarded" });
  });

  test("a failed reading that the server never took can still be closed", async () => {
    const { phone, arrivals } = await startShift(server);
    phone.intercept(/readings$/, () => problem(422, "unknown_product"));
    const { id } = await phone.capture("Chicken", { tempF: 120 });
    await phone.drained();
    expect(phone.session().corrections).toMatchObject([
      { outcome: "open", reading: { refusal: "unknown_product" } },
    ]);

    await phone.record({ kind: "discard", readingId: id });
    await phone.drained();
    expect(phone.session().corrections).toMatchObject([{ outcome: "discarded" }]);
    expect(await arrivals()).toEqual(["start"]);
  });

  test("a refused reading keeps its photo, and stays listed for two weeks once seen", async () => {
    const { phone } = await startShift(server);
    phone.intercept(/readings/, () => problem(422, "unknown_product"));
    const { photoKey } = await phone.capture("Chicken");
    await phone.drained();
    async function listedOn(date) {
      server.clock.set(`${date}T12:00:00.000Z`);
      await (await phone.launch()).sync.pull();
      return (await phone.items()).length;
    }

    expect(await listedOn("2027-03-20")).toBe(1);
    expect(phone.status().setAside).toBe(1);
    await phone.services.sync.markSeen();
    expect(phone.status().setAside).toBe(0);
    expect(await listedOn("2027-04-02")).toBe(1);
    expect(await phone.photos.keptKeys()).toEqual([photoKey]);
    expect(await listedOn("2027-04-04")).toBe(0);
  });

  test("an item that keeps failing is parked with what depends on it", async () => {
    const { phone, arrivals, setAside } = await startShift(server, { time: manualTime() });
    phone.airplane(true);
    const poison = await phone.capture("Chicken", { tempF: 120 });
    await phone.record({ kind: "discard", readingId: poison.id });
    await phone.capture("Fries");
    await phone.capture("Gravy");
    await phone.record({ kind: "submit" });
    const { sync } = await phone.launch("background");
    phone.intercept(/readings$/, async (request) =>
      (await request.clone().json()).id === poison.id ? problem(500, "internal") : fetch(request),
    );
    phone.airplane(false);

    for (let tries = 1; tries < STRIKES_TO_PARK; tries++) await sync.drain();
    expect(await arrivals()).toEqual(["start"]);
    await sync.drain();
    expect(await arrivals()).toEqual(["start", "Fries", "Gravy"]);
    expect(phone.status()).toMatchObject({ waiting: 3, waitingReadings: 1, parked: 3 });
    const reasons = (await phone.items()).map(({ reason }) => reason);
    expect(reasons).toEqual(["internal", "follows_parked", "follows_parked"]);

    phone.carrier = fetch;
    await sync.drain();
    expect((await arrivals()).slice(3)).toEqual(["Chicken", "discard", "submit"]);
    expect(await setAside()).toEqual([]);
  });
});

describe("the way things are sent", () => {
  test("facts go one at a time while a few photos upload ahead", async () => {
    const { phone } = await startShift(server);
    phone.airplane(true);
    for (let count = 0; count < 10; count++) await phone.capture("Chicken");
    const open = { "/media": 0, "/readings": 0 };
    const most = { ...open };
    phone.intercept(/media|readings/, async (request) => {
      const path = new URL(request.url).pathname;
      most[path] = Math.max(most[path], ++open[path]);
      return fetch(request).finally(() => open[path]--);
    });
    phone.airplane(false);
    await phone.drained();
    expect(most).toEqual({ "/media": 3, "/readings": 1 });
  });

  test("work done on time offline is on time when it lands, whatever was edited", async () => {
    const { phone, api, restaurant, stored } = await startShift(server);
    phone.airplane(true);
    const { id } = restaurant.area();
    await api.removeProduct({ params: { id, productId: restaurant.product("Gravy").id } });
    await api.addProduct({ params: { id }, body: { name: "Rice" } });
    await api.setSchedule({ params: { id }, body: { timesOfDay: ["16:00"] } });
    for (const name of PRODUCTS) await phone.capture(name);
    await phone.record({ kind: "submit" });

    await server.setClock("2027-03-01T13:00:00.000Z");
    expect((await restaurant.sessions())[0].status).toBe("missed");
    phone.airplane(false);
    await phone.drained();
    expect(await stored()).toHaveLength(5);
    expect((await restaurant.sessions())[0]).toMatchObject({
      status: "submitted",
      late: false,
      syncedAt: expect.stringContaining("T13:00"),
    });
  });
});

describe("two phones in one session", () => {
  test("each sees the other's progress, and may submit on it", async () => {
    const { phone, addPhone, restaurant } = await startShift(server);
    const other = await addPhone(await addMember(restaurant, "crew"));
    await phone.capture("Chicken");
    await phone.drained();
    await other.services.sync.pull();
    expect(other.session().progress).toEqual({ done: 1, total: 3 });

    await other.capture("Fries");
    await other.capture("Gravy");
    await other.record({ kind: "submit" });
    await other.drained();
    await phone.services.sync.pull();
    expect(phone.session().status).toBe("submitted");
  });

  test("racing to sync keeps both sets of readings, and the earlier submit closes it", async () => {
    const { phone, addPhone, restaurant, stored, setAside } = await startShift(server);
    const phones = [await addPhone(await addMember(restaurant, "crew", { name: "Ana" })), phone];
    for (const each of phones) {
      each.airplane(true);
      for (const name of PRODUCTS) await each.capture(name);
      await each.record({ kind: "submit" });
    }
    phones.forEach((each) => each.airplane(false));
    await Promise.all(phones.map((each) => each.services.sync.drain()));

    expect((await stored()).filter(({ kind }) => kind === "reading")).toHaveLength(6);
    expect(await setAside()).toEqual([]);
    expect(await restaurant.sessions()).toMatchObject([
      { status: "submitted", submittedBy: "Ana" },
    ]);
  });
});
