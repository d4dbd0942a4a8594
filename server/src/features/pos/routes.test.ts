import { playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import { createClient } from "@holdline/dev/server/client.ts";
import { openKitchen } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { afterEach, expect, test } from "vitest";
import { WRONG_CODES } from "./routes.ts";

const server = await startTestServer();
const today = (code) => createClient(server.url).getDisplayedDay({ query: { code } });
const text = async (path, headers = {}) => (await fetch(server.url + path, { headers })).text();

afterEach(() => server.db.run("delete from rate_limits"));

test("it lists today's readings, what is overdue, and food that needs action", async () => {
  const { posDisplayCode, readingIds } = await playEventfulDay(server);
  const day = await today(posDisplayCode);

  expect(day.readings.map(({ tempF }) => tempF)).toEqual([-4, 150, 148, 120, 168, 199, 152, 160]);
  expect(day).toMatchObject({
    overdue: [{ areaName: "Hot line", dueAt: "2027-03-01T15:00:00.000Z" }],
    dueNow: [],
    nextDueAt: "2027-03-01T18:00:00.000Z",
    unresolved: [{ id: readingIds.refused, awaitsDiscard: true, initials: "GC" }],
  });
  for (const path of ["today", "board"]) {
    expect(await text(`/pos/${path}?code=${posDisplayCode}`)).not.toMatch(
      /Grill|Cook|Manager|lamp|[0-9a-f]{64}/,
    );
  }
});

test("midnight hides neither a session in its grace nor food that is out of range", async () => {
  server.clock.set("2027-03-01T23:50:00.000Z");
  const kitchen = await openKitchen(server, { areas: [{ timesOfDay: ["23:55"] }] });
  const { id } = await kitchen.log({ tempF: 120 });
  const session = { dueAt: "2027-03-01T23:55:00.000Z" };

  server.clock.set("2027-03-02T00:05:00.000Z");
  expect(await today(kitchen.posDisplayCode)).toMatchObject({
    readings: [],
    dueNow: [session],
    overdue: [],
    unresolved: [{ id }],
  });
  server.clock.set("2027-03-02T00:10:00.000Z");
  expect(await today(kitchen.posDisplayCode)).toMatchObject({ dueNow: [], overdue: [session] });
});

test("a code forgives case and spaces, and stops working once it is replaced", async () => {
  const { id, manager, posDisplayCode: code } = await openKitchen(server);
  const typed = ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase();
  expect((await today(typed)).restaurant.name).toBe("Test Kitchen");

  await manager.api.replaceDisplayCode({ params: { id } });
  for (const wrong of [code, "", "%", "\0"])
    await expect(today(wrong)).rejects.toMatchObject({ status: 404 });
});

test("wrong codes are limited, and a till's refreshes are not", async () => {
  const { posDisplayCode } = await openKitchen(server);
  for (let tries = 0; tries < WRONG_CODES.tries; tries++) {
    await today(posDisplayCode);
    await expect(today("ZZZZZZZZ")).rejects.toMatchObject({ status: 404 });
  }
  await expect(today(posDisplayCode)).rejects.toMatchObject({ status: 429 });
  expect(await text(`/pos/board?code=${posDisplayCode}`)).toContain("rate_limited");
});

test("the board speaks the browser's language in the restaurant's unit, and names stay text", async () => {
  const kitchen = await openKitchen(server, {
    unit: "C",
    areas: [{ products: ["<b>Mac</b> & cheese"] }],
  });
  await kitchen.log({ tempF: 134.9 });
  const board = await text(`/pos/board?code=${kitchen.posDisplayCode}`, {
    "accept-language": "de, fr-CA;q=0.8",
  });

  expect(board).toContain("&lt;b&gt;Mac&lt;/b&gt; &amp; cheese");
  expect(board).not.toContain("<b>Mac");
  expect(board).toContain("57,17\u00a0°C");
  expect(board).toContain("Hors limites");
});
