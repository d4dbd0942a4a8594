import { rmSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS, HOUR_MS, minutesAfter } from "@holdline/core";
import { uniqueJpeg } from "@holdline/dev/node/index.ts";
import { openSqlite } from "@holdline/dev/node/storage.ts";
import { addMember } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { once } from "node:events";
import { describe, expect, test } from "vitest";
import { openDatabase } from "#db/database.ts";
import { MIGRATIONS } from "#db/migrations/index.ts";
import { eventually, problem, startShift } from "../test/shift.ts";

const server = await startTestServer();

/** One reading that is waiting in airplane mode, and a check that its very bytes arrive. */
async function oneWaiting() {
  const shift = await startShift(server);
  const { phone, restaurant } = shift;
  const jpeg = uniqueJpeg();
  phone.airplane(true);
  const reading = await phone.capture("Chicken", { jpeg });

  async function expectItToArrive() {
    phone.airplane(false);
    await phone.drained();
    expect(await shift.arrivals()).toEqual(["start", "Chicken"]);
    const headers = { authorization: `Bearer ${restaurant.manager.token}` };
    const photo = await fetch(`${server.url}/media/${reading.photoKey}`, { headers });
    expect(Buffer.from(await photo.arrayBuffer())).toEqual(jpeg);
    expect(await phone.photos.keptKeys()).toEqual([]);
  }
  return { ...shift, reading, expectItToArrive };
}

/** Holds matching requests back until `release`. */
function holdBack(phone, path) {
  let release, arrive;
  const released = new Promise((resolve) => (release = resolve));
  const arrived = new Promise((resolve) => (arrive = resolve));
  phone.intercept(path, async (request) => {
    arrive();
    await released;
    return fetch(request);
  });
  return { arrived, release };
}

describe("ways in which other apps' queues have lost work", () => {
  test("1: the system purges the cache (Expensify/App#86581)", async () => {
    const { phone, expectItToArrive } = await oneWaiting();
    rmSync(join(phone.container, "cache"), { recursive: true });
    await expectItToArrive();
  });

  test("2: an update moves the app's folder (Expensify/App#97814)", async () => {
    const { phone, expectItToArrive } = await oneWaiting();
    phone.moveContainer();
    await phone.launch();
    await expectItToArrive();
  });

  test("3: the app is rebuilt from its disk alone (Expensify/App#51761)", async () => {
    const { phone, expectItToArrive } = await oneWaiting();
    await phone.launch();
    expect(phone.status().waitingReadings).toBe(1);
    await expectItToArrive();
  });

  test("4: the app is killed at every await (Expensify/App#84622)", async () => {
    const { phone, stored, setAside } = await startShift(server);
    await phone.capture("Fries");
    await phone.drained();

    const outcomes = new Set();
    for (let steps = 0, finished = false; !finished; steps++) {
      const { sync } = await phone.launch("background");
      await phone.services.thermometer.start();
      const tempF = 140 + steps;
      let cardShown = false;
      const death = once(phone.process.signal, "abort");
      phone.process.killAfter(steps);
      const work = async () => {
        await phone.capture("Chicken", { tempF });
        cardShown = true;
        await sync.drain();
        finished = true;
      };
      await Promise.race([work(), death]);

      await (await phone.launch("background")).sync.drain();
      const copies = (await stored()).filter(
        (entry) => entry.productName === "Chicken" && entry.tempF === tempF,
      ).length;
      outcomes.add(`${cardShown ? "card" : "no card"}, ${copies} stored`);
      expect(await phone.items()).toEqual([]);
      expect(await phone.photos.keptKeys()).toEqual([]);
    }
    expect([...outcomes]).toEqual(["no card, 0 stored", "no card, 1 stored", "card, 1 stored"]);
    expect(await setAside()).toEqual([]);
  });

  test("5: an answer is lost, and the token expires (Expensify/App#98314)", async () => {
    const { phone, restaurant } = await startShift(server);
    phone.intercept(/readings/, async (request) => {
      await fetch(request);
      phone.airplane(true);
      throw new TypeError("Network request failed");
    });
    for (const name of ["Chicken", "Fries", "Gravy"]) await phone.capture(name);
    await phone.record({ kind: "submit" });
    await eventually(() => phone.dials.getState().airplane).toBe(true);

    server.clock.set(minutesAfter(server.clock.now(), 31 * 24 * 60));
    phone.carrier = fetch;
    phone.airplane(false);
    await phone.drained();
    const query = "select kind from facts where restaurant_id = $1 order by position";
    const kinds = (await server.db.rows(query, [restaurant.id])).map(({ kind }) => kind);
    expect(kinds).toEqual(["start", "reading", "reading", "reading", "submit"]);
    expect((await phone.services.api.getAccount()).user.id).toBe(restaurant.manager.id);
  });

  test("6: an upgrade migrates a database with work in it (Expensify/App#86710)", async () => {
    const { phone, expectItToArrive } = await oneWaiting();
    phone.process.kill();
    const sqlite = openSqlite(join(phone.container, "holdline.db"));
    const halfBroken = "delete from queue; this is not sql";
    await expect(openDatabase(sqlite, [...MIGRATIONS, halfBroken])).rejects.toThrow(/syntax/);
    await openDatabase(sqlite, [...MIGRATIONS, "alter table queue add column priority integer"]);
    sqlite.close();
    await phone.launch();
    await expectItToArrive();
  });

  test("7: someone else signs in (Expensify/App#97487)", async () => {
    const { phone, restaurant, stored, expectItToArrive } = await oneWaiting();
    const crew = await addMember(restaurant, "crew");
    await phone.services.auth.signOut();
    const { release } = holdBack(phone, /start|media/);
    phone.airplane(false);
    await phone.services.auth.signIn({ email: crew.email, password: crew.password });
    expect(phone.status().waitingReadings).toBe(1);

    release();
    await expectItToArrive();
    expect((await stored()).at(-1).authorId).toBe(restaurant.manager.id);
  });

  test("8: five copies of each request race (kobotoolbox/kobocat#859)", async () => {
    const { phone, expectItToArrive } = await oneWaiting();
    const races = [];
    phone.intercept(/start|media|readings/, async (request) => {
      const answers = await Promise.all([1, 2, 3, 4, 5].map(() => fetch(request.clone())));
      races.push(await Promise.all(answers.map((answer) => answer.clone().json())));
      return answers[4];
    });
    await expectItToArrive();
    expect(races).toHaveLength(3);
    for (const answers of races) expect(answers).toEqual(Array(5).fill(answers[0]));
  });

  test("9: a reading is sent again after a restart (getodk/aggregate#331)", async () => {
    const { phone, reading, expectItToArrive } = await oneWaiting();
    const sentIds = [];
    phone.intercept(/readings/, async (request) => {
      const answer = await fetch(request.clone());
      if (sentIds.push((await request.json()).id) === 1) await phone.launch();
      return answer;
    });
    await expectItToArrive();
    expect(sentIds).toEqual([reading.id, reading.id]);
  });

  test("10: a capture is saved again during its upload (getodk/collect#2175)", async () => {
    const { phone, arrivals } = await startShift(server);
    const jpeg = uniqueJpeg();
    const { arrived, release } = holdBack(phone, /media/);
    await phone.capture("Chicken", { jpeg });
    await arrived;
    await expect(phone.capture("Chicken", { jpeg })).rejects.toMatchObject({
      reason: "photo_reused",
    });
    release();
    await phone.drained();
    expect(await arrivals()).toEqual(["start", "Chicken"]);
  });

  test("11: order survives a crash and a clock change (dimagi/commcare-android#2005)", async () => {
    const { phone, arrivals } = await oneWaiting();
    await phone.launch();
    phone.dials.setState({ clockErrorMs: HOUR_MS });
    await phone.capture("Fries");
    await phone.launch();
    phone.dials.setState({ clockErrorMs: -HOUR_MS / 6 });
    await phone.capture("Gravy");
    phone.airplane(false);
    await phone.drained();
    expect(await arrivals()).toEqual(["start", "Chicken", "Fries", "Gravy"]);
  });

  test("12: a photo's file is missing (dimagi/commcare-android#1636)", async () => {
    const { phone, reading, arrivals, setAside } = await oneWaiting();
    await phone.capture("Fries");
    await phone.capture("Gravy");
    await phone.record({ kind: "submit" });
    await phone.photos.remove(reading.photoKey);
    phone.airplane(false);
    await phone.drained();

    expect(await arrivals()).toEqual(["start", "Fries", "Gravy"]);
    const refusals = [{ reason: "session_incomplete" }, { reason: "photo_missing" }];
    expect(await phone.items()).toMatchObject(refusals);
    expect(await setAside()).toMatchObject(refusals);
    expect(phone.status().setAside).toBe(2);
    expect(phone.session()).toMatchObject({
      status: "in_progress",
      remaining: [{ name: "Chicken" }],
    });
  });

  test("13: the photo's upload fails (inaturalist/iNaturalistReactNative#137)", async () => {
    const { phone, reading, arrivals, expectItToArrive } = await oneWaiting();
    phone.intercept(/media/, () => problem(500, "internal"));
    phone.airplane(false);
    await phone.services.sync.drain();
    expect(phone.status()).toMatchObject({ waitingReadings: 1, lastError: { reason: "internal" } });
    expect(await arrivals()).toEqual(["start"]);
    expect(await phone.photos.keptKeys()).toEqual([reading.photoKey]);

    phone.airplane(true);
    phone.carrier = fetch;
    await expectItToArrive();
  });

  test("14: only a timer is left to retry (powersync-ja/powersync-native#15)", async () => {
    const { phone, arrivals } = await startShift(server, { random: () => 0 });
    phone.intercept(/readings/, () => {
      phone.carrier = fetch;
      return problem(503, "internal");
    });
    await phone.capture("Chicken");
    await phone.drained();
    expect(await arrivals()).toEqual(["start", "Chicken"]);
  });

  test("15: the network returns, and nothing is written (powersync-ja/powersync.dart#203)", async () => {
    const noTimers = { now: () => Date.parse(server.clock.now()), after: () => () => {} };
    const { phone, arrivals } = await startShift(server, { time: noTimers });
    phone.airplane(true);
    await phone.capture("Chicken");
    await eventually(phone.status).toMatchObject({ sending: false, online: false });
    phone.airplane(false);
    await phone.drained();
    expect(await arrivals()).toEqual(["start", "Chicken"]);
  });

  test("16: a capture comes in the middle of a drain (medic/cht-core#6299)", async () => {
    const { phone, arrivals } = await startShift(server);
    const first = holdBack(phone, /readings/);
    await phone.capture("Chicken");
    await first.arrived;
    await phone.capture("Fries");
    expect(phone.status().waitingReadings).toBe(2);

    const second = holdBack(phone, /readings/);
    first.release();
    await second.arrived;
    expect(phone.status().waitingReadings).toBe(1);
    second.release();
    await phone.drained();
    expect(await arrivals()).toEqual(["start", "Chicken", "Fries"]);
  });

  test.each([1, -1])("17: the clock is out by %i day (medic/cht-core#3495)", async (days) => {
    const { phone, restaurant, stored } = await startShift(server);
    const sessionId = crypto.randomUUID();
    await phone.record({
      kind: "start",
      sessionId,
      areaId: restaurant.area().id,
      date: "2027-03-01",
    });
    await phone.services.catchUp();
    phone.airplane(true);
    phone.dials.setState({ clockErrorMs: days * DAY_MS });
    await phone.capture("Chicken", { sessionId });
    phone.airplane(false);
    await phone.drained();
    await phone.capture("Fries", { sessionId });
    await phone.drained();

    expect((await stored()).slice(1)).toMatchObject([
      { productName: "Chicken", timeUnverified: true },
      { productName: "Fries", timeUnverified: false, at: expect.stringMatching(/^2027-03-01T10/) },
    ]);
  });
});
