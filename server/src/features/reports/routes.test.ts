import { playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import { addMember, openKitchen, signInAgain } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";

const server = await startTestServer();

async function reportOf({ id, manager }, date?) {
  return (await signInAgain(manager)).api.getWeeklyReport({ query: { restaurantId: id, date } });
}

test("the percentage comes with the counts that it could hide", async () => {
  const report = await reportOf(await playEventfulDay(server));

  expect(report).toMatchObject({
    from: "2027-03-01",
    to: "2027-03-07",
    compliance: 50,
    due: 4,
    onTime: 2,
  });
  expect(report.days.map(({ compliance }) => compliance)).toEqual([50, ...Array(6).fill(null)]);
  expect(report.readings).toHaveLength(8);
  expect(report.counts).toEqual({
    manual: 1,
    outOfRange: 1,
    voided: 1,
    offLine: 1,
    unconfirmedDiscards: 1,
    onTimeByDeviceClock: 1,
    heldUpByRetemp: 1,
    refused: 1,
  });
});

test("there is no figure until a session comes due or is submitted early", async () => {
  const kitchen = await openKitchen(server);
  const { id } = await kitchen.log();
  expect(await reportOf(kitchen)).toMatchObject({ compliance: null, readings: [{ id }] });
  await kitchen.submit();
  expect(await reportOf(kitchen)).toMatchObject({ compliance: 100 });
});

test("a voided reading counts as voided and as nothing else", async () => {
  const kitchen = await openKitchen(server);
  const { id } = await kitchen.log({ source: "manual", tempF: 15 });
  await kitchen.manager.api.voidReading({ params: { id }, body: { reason: "Meant 150" } });
  expect((await reportOf(kitchen)).counts).toMatchObject({ voided: 1, manual: 0, outOfRange: 0 });
});

test("the week is the restaurant's, and Sunday's last session keeps its readings past midnight", async () => {
  server.clock.set("2027-03-08T07:40:00.000Z"); // Sunday, 23:40 in Los Angeles
  const kitchen = await openKitchen(server, {
    timezone: "America/Los_Angeles",
    areas: [{ timesOfDay: ["23:55"] }],
  });
  expect((await reportOf(kitchen)).from).toBe("2027-03-01");

  server.clock.set("2027-03-08T08:05:00.000Z");
  const { id } = await kitchen.log();
  await kitchen.submit();

  expect(await reportOf(kitchen)).toMatchObject({
    from: "2027-03-08",
    compliance: null,
    readings: [],
  });
  const past = await reportOf(kitchen, "2027-03-03");
  expect(past).toMatchObject({ from: "2027-03-01", compliance: 100, readings: [{ id }] });
  expect(past.days[6]).toEqual({ date: "2027-03-07", compliance: 100, due: 1, onTime: 1 });
});

test("a franchisee may read it, and crew may not", async () => {
  const kitchen = await openKitchen(server);
  const as = async (role) => reportOf({ id: kitchen.id, manager: await addMember(kitchen, role) });
  expect((await as("franchisee")).restaurant.name).toBe("Test Kitchen");
  await expect(as("crew")).rejects.toMatchObject({ status: 403 });
});
