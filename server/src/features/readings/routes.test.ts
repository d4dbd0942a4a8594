import { randomUUID } from "node:crypto";
import { EVENTFUL_DATE, playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import {
  addMember,
  addPinCrew,
  openKitchen,
  signInAgain,
  signUp,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer, TEST_MORNING } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";
import { markPhotoToCheck } from "#features/recognition/photosToCheck.ts";

const server = await startTestServer({ now: `${EVENTFUL_DATE}T17:21:00.000Z` });
const day = await playEventfulDay(server);
const { api } = day.manager;
const ids = day.readingIds;
const list = (query = {}) => api.listReadings({ params: { id: day.id }, query });
const get = (id) => api.getReading({ params: { id } });

describe("a day's log", () => {
  test("is today's, in capture order, with a refused reading apart", async () => {
    const log = await list();
    expect(log.readings.map(({ tempF }) => tempF)).toEqual([-4, 150, 148, 120, 168, 199, 152, 160]);
    expect(log.refused).toMatchObject([{ id: ids.refused, awaitsDiscard: true }]);
    expect(log.offLine).toMatchObject([
      { productNames: ["Fries"], reason: "sold_out", authorName: "Day Manager" },
    ]);
    expect(log.next).toBeNull();
  });

  test("can be of one area or another date", async () => {
    const freezer = await list({ areaId: day.area("Freezer").id });
    expect(freezer).toMatchObject({
      readings: [{ id: ids.frozen }],
      sessions: [{ status: "submitted" }],
      refused: [],
    });
    expect((await list({ date: "2027-02-28" })).readings).toEqual([]);
  });

  test("repeats no reading when an earlier one syncs between two pages", async () => {
    server.clock.set(TEST_MORNING);
    const kitchen = await openKitchen(server);
    const page = (after?) =>
      kitchen.manager.api.listReadings({ params: { id: kitchen.id }, query: { limit: 2, after } });
    for (const tempF of [141, 142, 143, 144]) await kitchen.log({ tempF });

    const first = await page();
    await kitchen.log({ source: "manual", capturedAt: "2027-03-01T10:40:00Z" });
    const second = await page(first.next);

    expect([...first.readings, ...second.readings].map(({ tempF }) => tempF)).toEqual([
      141, 142, 143, 144,
    ]);
    expect(second.next).toBeNull();
  });

  test.each([{ date: "2027-02-30" }, { limit: 501 }, { after: randomUUID() }])(
    "refuses %j",
    async (query) => {
      await expect(list(query)).rejects.toMatchObject({ status: 422 });
    },
  );
});

describe("a reading", () => {
  test("has its whole corrective chain, from either end", async () => {
    const failed = await get(ids.failed);
    expect(failed).toMatchObject({ inRange: false, outcome: "resolved", limits: { minF: 135 } });
    expect(failed.correction).toMatchObject({
      steps: [{ step: "stop_serving" }, { step: "reheat", authorName: "Grill Cook" }],
      readings: [{ id: ids.failed }, { id: ids.retemp }],
      discard: null,
    });
    expect((await get(ids.retemp)).correction).toEqual(failed.correction);
    expect(await get(ids.frozen)).toMatchObject({ inRange: true, outcome: null, correction: null });
  });

  test("says that it was voided or refused", async () => {
    expect((await get(ids.voided)).voided).toMatchObject({
      reason: "Aimed at the lamp",
      authorName: "Day Manager",
    });
    expect(await get(ids.refused)).toMatchObject({
      refusal: "thermometer_not_paired",
      outcome: "discarded",
    });
  });

  test("isn't there for a stranger", async () => {
    const stranger = await signUp(server);
    await expect(stranger.api.getReading({ params: { id: ids.frozen } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test("with a doubtful photo is named on its own date only", async () => {
    await markPhotoToCheck(server.db, ids.frozen);
    const marked = (date) => api.listPhotosToCheck({ params: { id: day.id }, query: { date } });
    expect(await marked(EVENTFUL_DATE)).toEqual({ readingIds: [ids.frozen] });
    expect(await marked("2027-02-28")).toEqual({ readingIds: [] });
  });
});

describe("a manager's review", () => {
  test("keeps a manual reading, however old, until it is approved or voided", async () => {
    server.clock.set(TEST_MORNING);
    const kitchen = await openKitchen(server);
    const other = await addMember(kitchen, "manager");
    const [approved, voided, left] = await Promise.all(
      [1, 2, 3].map(() => kitchen.log({ source: "manual" })),
    );
    await expect(
      kitchen.log({ source: "manual", tempF: 100, manualReason: null }),
    ).rejects.toMatchObject({ status: 422 });
    await other.api.approveReading({ params: { id: approved!.id } });
    await other.api.voidReading({ params: { id: voided!.id }, body: { reason: "Typo" } });

    server.clock.set("2027-06-01T12:00:00.000Z");
    const review = await (await signInAgain(other)).api.getReview({ params: { id: kitchen.id } });
    expect(review.awaitingApproval).toMatchObject([{ id: left!.id, awaitsApproval: true }]);
  });

  test("counts the finished sessions that nobody has signed off", async () => {
    const unsigned = async () => (await api.getReview({ params: { id: day.id } })).unsigned;
    expect(await unsigned()).toEqual([{ date: EVENTFUL_DATE, sessions: 4 }]);
    await api.signOffSession({ params: { id: day.session.id } });
    expect(await unsigned()).toEqual([{ date: EVENTFUL_DATE, sessions: 3 }]);
  });

  test("counts held work, which awaits approval only once it is accepted", async () => {
    server.clock.set(TEST_MORNING);
    const { id, manager, ...kitchen } = await openKitchen(server);
    const crew = await addPinCrew({ id, manager, ...kitchen });
    server.clock.set("2027-03-01T10:50:00.000Z");
    await manager.api.removeMember({ params: { id, userId: crew.id } });
    const held = await kitchen.log({
      source: "manual",
      authorId: crew.id,
      capturedAt: "2027-03-01T10:48:00Z",
    });
    const review = () => manager.api.getReview({ params: { id } });

    expect(await review()).toMatchObject({ heldFacts: 1, awaitingApproval: [] });
    await manager.api.acceptHeld({ params: { id }, body: { factIds: [held.id] } });
    expect(await review()).toMatchObject({ heldFacts: 0, awaitingApproval: [{ id: held.id }] });
  });
});
