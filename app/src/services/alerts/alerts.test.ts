import { MINUTE_MS } from "@holdline/core";
import { realTime } from "@holdline/dev/node/time.ts";
import { createNotifications } from "@holdline/dev/notifications/centre.ts";
import { fakePushGateway } from "@holdline/dev/push/gateway.ts";
import { sampleAlert } from "@holdline/dev/push/sampleAlert.ts";
import { addMember, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { describe, expect, test } from "vitest";
import { eventually, startShift } from "../test/shift.ts";
import { testPath } from "./testPath.ts";

const server = await startTestServer();
const at = (time: string) => `2027-03-01T${time}:00.000Z`;

const plain = (text: string) => text.replace(/[^\S\n]/g, " ");
const centreOf = (phone) => phone.notifications.store.getState();
const shown = (phone) => centreOf(phone).shown.map(({ title }) => plain(title));
const scheduledToday = (phone) =>
  centreOf(phone)
    .scheduled.filter(({ id }) => id.includes("2027-03-01"))
    .map((notice) => new Date(notice.at + MINUTE_MS / 2).toISOString().slice(11, 16));

/** The title of each notification that makes a sound from now on. */
function listenTo(phone) {
  const rung: string[] = [];
  phone.notifications.store.subscribe((now, before) => {
    const fresh = now.shown.filter((notice) => !notice.quiet && !before.shown.includes(notice));
    rung.push(...fresh.map(({ title }) => plain(title)));
  });
  return rung;
}

async function onShift(options = {}) {
  const shift = await startShift(server, options);
  await shift.phone.services.alerts.catchUp();
  return shift;
}

async function finishSession(phone) {
  for (const name of ["Chicken", "Fries", "Gravy"]) await phone.capture(name);
  await phone.record({ kind: "submit" });
}

describe("scheduled notifications", () => {
  test("ring with the app closed and offline, the backstop quietly", async () => {
    const { phone } = await onShift();
    const rung = listenTo(phone);
    phone.process.kill();
    server.clock.set(at("11:16"));
    phone.notifications.ringWhatIsDue();

    expect(rung).toEqual(["11:00 AM session due", "5 minutes left to temp"]);
    expect(shown(phone)).toContain("Session not confirmed yet");
  });

  test("are withdrawn by a submit made offline, from the screen too", async () => {
    const { phone } = await onShift();
    phone.airplane(true);
    server.clock.set(at("11:01"));
    phone.notifications.ringWhatIsDue();
    expect(shown(phone)).toHaveLength(1);
    await finishSession(phone);
    await eventually(() => centreOf(phone)).toMatchObject({ shown: [], scheduled: [] });
  });

  test("follow another phone's submit and a change of schedule, as the stream tells of them", async () => {
    const { restaurant, api, phone, addPhone } = await onShift({ liveStream: true });
    expect(scheduledToday(phone)).toEqual(["11:00", "11:10", "11:15"]);
    await finishSession(await addPhone(await addMember(restaurant, "crew")));
    await eventually(() => scheduledToday(phone)).toEqual([]);

    await api.setSchedule({
      params: { id: restaurant.area().id },
      body: { timesOfDay: ["11:00", "14:00"], graceMin: 30 },
    });
    await eventually(() => scheduledToday(phone)).toEqual(["14:00", "14:25", "14:30"]);
  });

  test("are set by the phone's own clock, however wrong, and in its language", async () => {
    const { phone } = await onShift();
    phone.dials.setState({ clockErrorMs: 7 * MINUTE_MS });
    await phone.services.preferences.set({ language: "fr" });
    await phone.services.catchUp();
    expect(scheduledToday(phone)).toEqual(["11:07", "11:17", "11:22"]);
    expect(centreOf(phone).scheduled[0].title).toBe("Contrôle de 11:00 à faire");
  });

  test("go with a sign-out, except on a shared device", async () => {
    const { restaurant, phone: tablet, share, addPhone } = await onShift();
    const own = await addPhone(restaurant.manager);
    await eventually(() => scheduledToday(own)).toHaveLength(3);
    await own.services.auth.signOut();
    await share();

    await eventually(() => centreOf(own).scheduled).toEqual([]);
    await eventually(() => scheduledToday(tablet)).toEqual(["11:00", "11:10"]);
    await eventually(() => centreOf(tablet).scheduled).toHaveLength(16);
  });

  test("go when a shift is ended offline, which the server hears of later", async () => {
    const { api, phone } = await onShift();
    phone.airplane(true);
    await phone.services.alerts.setOnShift(false);
    expect(scheduledToday(phone)).toEqual([]);

    const { catchUp } = await phone.launch("background");
    phone.airplane(false);
    await catchUp();
    expect((await api.listShifts()).shifts).toMatchObject([{ onShift: false }]);
  });

  test("come back when a session is opened offline", async () => {
    const { phone } = await onShift();
    phone.airplane(true);
    await phone.services.alerts.setOnShift(false);
    server.clock.set(at("10:50"));
    await phone.capture("Chicken", { tempF: 120 });
    await eventually(() => scheduledToday(phone)).toEqual(["11:00", "11:10", "11:15", "12:35"]);
  });

  test("go from a removed manager's phone at its next background run", async () => {
    const { restaurant, api, addPhone } = await onShift();
    const leaver = await addMember(restaurant, "manager");
    const phone = await addPhone(leaver);
    await eventually(() => scheduledToday(phone)).toHaveLength(3);
    const { catchUp } = await phone.launch("background");
    await api.removeMember({ params: { id: restaurant.id, userId: leaver.id } });
    await catchUp();
    expect(centreOf(phone).scheduled).toEqual([]);
  });
});

describe("one event shows once", () => {
  test.each(["the alarm", "the server"])("when %s comes first", async (first) => {
    const { phone } = await onShift();
    const rung = listenTo(phone);
    await server.setClock(at("11:00"));
    if (first === "the alarm") phone.notifications.ringWhatIsDue();
    await phone.services.alerts.catchUp();
    expect(rung).toEqual(["11:00 AM session due"]);
    phone.notifications.ringWhatIsDue();
    expect(rung).toHaveLength(1);
  });

  test("when the real alert replaces the backstop, and then settles in its place", async () => {
    const { phone } = await onShift({ liveStream: true });
    server.clock.set(at("11:15"));
    phone.notifications.ringWhatIsDue();
    const rung = listenTo(phone);
    await server.setClock(at("11:20"));
    await eventually(() => rung).toEqual(["11:00 AM session missed"]);
    expect(shown(phone)).not.toContain("Session not confirmed yet");

    await finishSession(phone);
    await eventually(() => shown(phone)).toEqual(["11:00 AM session done"]);
    expect(plain(centreOf(phone).shown[0].body)).toBe(
      "Hot line: finished late at 11:20 AM by Test Manager\nTest Kitchen",
    );
    expect(rung).toHaveLength(1);
  });

  test("when its acknowledgement is lost and the background task collects it again", async () => {
    const { phone } = await onShift();
    const rung = listenTo(phone);
    await server.setClock(at("11:16"));
    phone.intercept(/acknowledge/, () => Response.error());
    await (await phone.launch("background")).catchUp();
    expect((await phone.services.api.collectAlerts()).alerts).toHaveLength(1);

    phone.carrier = fetch;
    await (await phone.launch("background")).catchUp();
    expect(rung).toEqual(["11:00 AM session missed"]);
    expect((await phone.services.api.collectAlerts()).alerts).toEqual([]);
  });
});

describe("nobody is nagged", () => {
  test("after days away, only the newest miss makes a sound", async () => {
    const { phone } = await onShift();
    const rung = listenTo(phone);
    await server.setClock("2027-03-03T12:00:00.000Z");
    await phone.services.alerts.catchUp();
    expect([shown(phone).length, rung.length]).toEqual([3, 1]);
  });

  test("a shared device doesn't ring for a manager who signed out of it offline", async () => {
    const { phone } = await onShift();
    await phone.services.auth.linkDevice();
    phone.intercept(/logout/, () => Response.error());
    await phone.services.auth.signOut();
    await server.setClock(at("11:16"));
    await phone.services.alerts.catchUp();

    expect(phone.services.alerts.arrivals.getState().latest).toMatchObject([{ kind: "missed" }]);
    expect(shown(phone)).toEqual([]);
  });
});

test.each([
  ["they sign out", (phone) => phone.services.auth.signOut()],
  ["the app is killed", (phone) => phone.launch("background")],
])(
  "a shared device keeps only its reminder of a manager's notifications when %s",
  async (_, leave) => {
    const { restaurant, phone } = await onShift();
    const areas = [{ timesOfDay: ["10:46"], graceMin: 5 }];
    await openRestaurant(server, { name: "Elsewhere", manager: restaurant.manager, areas });
    await phone.services.auth.linkDevice();
    await server.setClock(at("11:00"));
    await phone.services.alerts.catchUp();
    expect(shown(phone).sort()).toEqual(["10:46 AM session missed", "11:00 AM session due"]);

    await leave(phone);
    await phone.services.alerts.catchUp();
    expect(shown(phone)).toEqual(["11:00 AM session due"]);
  },
);

test("the inbox can be read on a full disk", async () => {
  const { phone } = await onShift();
  await server.setClock(at("11:16"));
  phone.dials.setState({ diskFull: true });
  expect(await phone.services.alerts.inbox.page()).toMatchObject({ alerts: [{ kind: "missed" }] });
});

test("the gateway that is handed in gets the registration, and its alerts ring", async () => {
  const push = fakePushGateway();
  const { phone } = await onShift({ ports: { pushGateway: () => push } });
  await phone.services.preferences.set({ language: "es" });
  push.fire(sampleAlert("digest", at("10:45")));

  expect(push.registrations).toEqual([phone.services.auth.store.getState().deviceId]);
  await eventually(() => centreOf(phone).shown).toMatchObject([
    { body: "Sample restaurant: 1 control omitido" },
  ]);
});

test("a tap that starts the app opens the alert's own restaurant", async () => {
  const { restaurant, phone } = await onShift();
  const other = await openRestaurant(server, { name: "Elsewhere", manager: restaurant.manager });
  await phone.services.auth.chooseRestaurant(restaurant.id);
  await server.setClock(at("11:16"));
  await (await phone.launch("background")).catchUp();

  phone.notifications.tap(centreOf(phone).shown.find(({ body }) => body.includes("Elsewhere")).id);
  const { auth, alerts } = await phone.launch();
  await eventually(() => auth.store.getState().restaurantId).toBe(other.id);
  expect(alerts.taps.store.getState().target).toMatchObject({
    opens: "session",
    ids: [(await other.sessions())[0]!.id],
  });
});

test("a test goes to the server and comes back over the stream", async () => {
  const { phone } = await onShift({ liveStream: true });
  await phone.services.alerts.sendTest();
  await eventually(() => shown(phone)).toEqual(["Test alert"]);
});

test("a test that the gateway doesn't bring back is reported as lost", async () => {
  const { api } = (await onShift()).phone.services;
  const impatient = { after: (_: number, run: () => void) => realTime(server.clock).after(0, run) };
  await expect(testPath(api, fakePushGateway(), impatient)).rejects.toMatchObject({
    reason: "test_lost",
  });
});

test("exact alarms are in doubt until their setting is visited, and again once one is late", async () => {
  const centre = createNotifications(() => Date.parse(server.clock.now()));
  const notifications = { ...centre, openExactAlarmSettings: async () => {} };
  const { alerts } = (await onShift({ ports: { notifications } })).phone.services;
  const inDoubt = () => alerts.catchUp().then(() => alerts.store.getState().exactAlarmsInDoubt);

  expect(await inDoubt()).toBe(true);
  await alerts.allowExactAlarms();
  expect(await inDoubt()).toBe(false);
  server.clock.set(at("11:05"));
  expect(await inDoubt()).toBe(true);
});
