import { randomUUID } from "node:crypto";
import { minutesAfter } from "@holdline/core";
import { addMember, logReading, openKitchen, uniquePhoto } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";

const server = await startTestServer();
const at = (time) => new Date(`2027-03-01T${time}Z`).toISOString();
const verdictOf = (request) =>
  request.then(
    () => "accepted",
    ({ status, reason }) => `${status} ${reason}`,
  );

describe("the server judges a reading again", () => {
  test.each([
    ["accepted", { tempF: 500 }],
    ["422 implausible_temperature", { tempF: 500.1 }],
    ["accepted", { tempF: -40 }],
    ["422 implausible_temperature", { tempF: -40.1 }],
    ["accepted", { capturedAt: at("10:46"), photoAt: at("10:45:55") }],
    ["422 photo_too_far_apart", { capturedAt: at("10:46"), photoAt: at("10:45:54.999") }],
    ["422 photo_required", { photoKey: null }],
    ["422 photo_missing", { photoKey: "0".repeat(64) }],
    ["422 thermometer_not_paired", { probeSerial: "ANOTHER" }],
    ["422 reason_required", { source: "manual", manualReason: "other" }],
    ["422 reason_required", { source: "manual", manualReason: "other", manualNote: " " }],
    ["accepted", { source: "manual", manualNote: "" }],
    ["422 unknown_product", { productId: randomUUID() }],
    ["422 unknown_setup_version", { setupVersion: 99 }],
    ["422 invalid_request", { tempF: "hot" }],
    ["422 invalid_request", { tempF: 1e308 }],
    ["404 not_found", { sessionId: randomUUID() }],
  ])("%s: %j", async (verdict, reading) => {
    const kitchen = await openKitchen(server);
    expect(await verdictOf(kitchen.log(reading))).toBe(verdict);
  });

  test("after rounding it to a tenth", async () => {
    const kitchen = await openKitchen(server);
    expect(await kitchen.log({ tempF: 134.95 })).toMatchObject({
      tempF: 135,
      inRange: true,
      outcome: null,
    });
    expect(await kitchen.log({ tempF: 134.94 })).toMatchObject({ inRange: false, outcome: "open" });
  });

  test("and takes neither a used photo nor a stranger's", async () => {
    const [kitchen, other] = [await openKitchen(server), await openKitchen(server)];
    const { photoKey } = await kitchen.log();
    const strangers = await other.device.api.uploadPhoto({ file: await uniquePhoto() });
    expect(await verdictOf(kitchen.log({ photoKey }))).toBe("422 photo_reused");
    expect(await verdictOf(kitchen.log(strangers))).toBe("422 photo_missing");
  });

  test("by the thermometer that was paired at its time", async () => {
    const { device, log } = await openKitchen(server);
    server.clock.set(at("11:10"));
    const body = { id: randomUUID(), serial: "NEW", pairedAt: at("11:00") };
    await device.owner.api.recordPairing({ params: { id: device.id }, body });

    expect(await verdictOf(log({ capturedAt: at("10:59") }))).toBe("accepted");
    expect(await verdictOf(log({ capturedAt: at("11:00") }))).toBe("422 thermometer_not_paired");
    expect(await verdictOf(log({ capturedAt: at("11:00"), probeSerial: "NEW" }))).toBe("accepted");
  });

  test("by the setup that its phone had", async () => {
    const kitchen = await openKitchen(server);
    await kitchen.manager.api.updateProduct({
      params: { id: kitchen.product().id },
      body: { minF: 145 },
    });
    expect(await kitchen.log({ setupVersion: kitchen.setup.version })).toMatchObject({
      inRange: true,
      failsLimitsInForce: true,
    });
    expect(await kitchen.log()).toMatchObject({ inRange: false });
  });
});

test.each([
  ["crew", "422 unknown_device"],
  ["franchisee", "403 not_permitted"],
])("%s who names someone else's device gets %s", async (role, verdict) => {
  const kitchen = await openKitchen(server);
  const owner = await addMember(kitchen, role);
  const reading = logReading(
    { owner, api: owner.api },
    {
      sessionId: kitchen.session.id,
      productId: kitchen.product().id,
      deviceId: kitchen.device.id,
      source: "manual",
    },
  );
  expect(await verdictOf(reading)).toBe(verdict);
});

describe("a failed reading holds the submit back", () => {
  test.each([
    ["accepted", 5, 135],
    ["422 session_incomplete", 5.01, 164.9],
    ["accepted", 119, 165],
  ])("%s after a re-temp at %d minutes of %d °F", async (verdict, minutes, tempF) => {
    const kitchen = await openKitchen(server);
    const failed = await kitchen.log({ tempF: 120 });
    const capturedAt = minutesAfter(failed.capturedAt, minutes);
    server.clock.set(capturedAt);
    await kitchen.log({ tempF, capturedAt, parentReadingId: failed.id });
    expect(await verdictOf(kitchen.submit())).toBe(verdict);
  });

  test("until it is discarded, even if it was refused for a lost photo", async () => {
    const kitchen = await openKitchen(server);
    const id = randomUUID();
    await verdictOf(kitchen.log({ id, tempF: 120, photoKey: "1".repeat(64) }));
    await kitchen.log();
    expect(await verdictOf(kitchen.submit())).toBe("422 session_incomplete");

    await kitchen.manager.api.recordDiscard({
      params: { id },
      body: { id: randomUUID(), at: server.clock.now() },
    });
    expect(await kitchen.submit()).toMatchObject({ status: "submitted", late: false });
  });
});

describe("a manager", () => {
  test("approves another's manual reading, which never held up the submit", async () => {
    const kitchen = await openKitchen(server);
    const [second, crew] = [await addMember(kitchen, "manager"), await addMember(kitchen, "crew")];
    const params = { id: (await kitchen.log({ source: "manual" })).id };
    expect((await kitchen.submit()).status).toBe("submitted");

    expect(await verdictOf(kitchen.manager.api.approveReading({ params }))).toBe("403 own_reading");
    expect(await verdictOf(crew.api.approveReading({ params }))).toBe("403 forbidden");
    expect(await second.api.approveReading({ params })).toMatchObject({
      approvedBy: second.id,
      awaitsApproval: false,
    });
  });

  test("voids a reading, and its product is due again", async () => {
    const kitchen = await openKitchen(server);
    const request = { params: { id: (await kitchen.log()).id }, body: { reason: "Wrong pan" } };
    const voided = await kitchen.manager.api.voidReading(request);

    expect(voided.voided).toMatchObject({ reason: "Wrong pan", authorId: kitchen.manager.id });
    expect(await kitchen.manager.api.voidReading(request)).toEqual(voided);
    expect(await verdictOf(kitchen.submit())).toBe("422 session_incomplete");
  });

  test("who taps Void twice voids once, and no refusal of theirs is listed for review", async () => {
    const { id, log, manager } = await openKitchen(server);
    const params = { id: (await log({ source: "manual" })).id };
    const voidIt = () => manager.api.voidReading({ params, body: { reason: "Wrong pan" } });
    expect(await verdictOf(manager.api.approveReading({ params }))).toBe("403 own_reading");
    const [first, ...others] = await Promise.all([voidIt(), voidIt(), voidIt()]);

    expect(others).toEqual([first, first]);
    expect((await manager.api.listSetAside({ params: { id } })).facts).toEqual([]);
  });

  test("takes a product off the line, which crew may not, and signs off afterwards", async () => {
    const kitchen = await openKitchen(server, { areas: [{ products: ["Chicken", "Fries"] }] });
    const params = { id: kitchen.session.id };
    const soldOut = { productIds: [kitchen.product("Fries").id], scope: "day", reason: "sold_out" };
    const takeOff = ({ api }) =>
      api.recordOffLine({ params, body: { id: randomUUID(), at: server.clock.now(), ...soldOut } });
    await kitchen.log();

    expect(await verdictOf(takeOff(await addMember(kitchen, "crew")))).toBe("403 not_permitted");
    expect(await verdictOf(kitchen.manager.api.signOffSession({ params }))).toBe(
      "422 session_still_running",
    );
    await takeOff(kitchen.manager);
    await kitchen.submit();
    expect((await kitchen.manager.api.signOffSession({ params })).signedOffBy).toBe(
      kitchen.manager.name,
    );
  });
});
