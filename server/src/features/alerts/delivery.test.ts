import { ALERTS_PER_PAGE } from "@holdline/core";
import { sampleAlert } from "@holdline/dev/push/sampleAlert.ts";
import { startDevServer, type DevServerOptions } from "@holdline/dev/server/devServer.ts";
import {
  addMember,
  givePin,
  openKitchen,
  openRestaurant,
  registerDevice,
  signInWithPin,
} from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { pino } from "pino";
import { describe, expect, onTestFinished, test } from "vitest";
import { alertsOf, at, listen } from "./test/helpers.ts";

const server = await startTestServer({ log: pino({ level: "error" }) });
const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 20_000 });

async function managerWithPhone() {
  const restaurant = await openRestaurant(server);
  return { restaurant, phone: await registerDevice(restaurant.manager) };
}

async function secondServer(options: DevServerOptions = {}) {
  const { databaseUrl, clock } = server;
  const second = await startDevServer({ databaseUrl, clock, ticking: false, ...options });
  onTestFinished(second.stop);
  return second;
}

describe("the stream", () => {
  test("brings an alert as it is raised, and again as it settles", async () => {
    const kitchen = await openKitchen(server);
    const stream = await listen(server, await registerDevice(kitchen.manager));
    await server.setClock(at("11:16"));
    await eventually(stream.alerts).toMatchObject([{ kind: "missed", revision: 0 }]);

    await kitchen.log();
    await kitchen.submit();
    await eventually(stream.alerts).toMatchObject([
      { revision: 0 },
      { kind: "missed", revision: 1 },
    ]);
  });

  test("tells a restaurant's own devices, and no others, that there is something to pull", async () => {
    const kitchen = await openKitchen(server);
    const stranger = await listen(server, (await managerWithPhone()).phone);
    const tablet = await listen(server, kitchen.device);
    await kitchen.log();

    const changed = { type: "changed", restaurantId: kitchen.id };
    await eventually(() => tablet.messages).toContainEqual(changed);
    expect(stranger.messages).not.toContainEqual(changed);
  });

  test("repeats on each connection what that device hasn't acknowledged", async () => {
    const { restaurant, phone } = await managerWithPhone();
    const otherPhone = await registerDevice(restaurant.manager);
    await server.setClock(at("11:16"));
    const first = await listen(server, phone);
    await eventually(first.alerts).toHaveLength(1);
    const second = await listen(server, phone);
    await eventually(second.alerts).toEqual(first.alerts());
    await first.ended;

    await phone.api.acknowledgeAlerts({ body: { alerts: second.alerts() } });
    expect((await phone.api.collectAlerts()).alerts).toEqual([]);
    expect((await otherPhone.api.collectAlerts()).alerts).toEqual(first.alerts());
  });

  test("keeps a settlement that came after what was acknowledged", async () => {
    const kitchen = await openKitchen(server);
    await server.setClock(at("11:16"));
    const body = await kitchen.device.api.collectAlerts();
    await kitchen.log();
    await kitchen.submit();
    await kitchen.device.api.acknowledgeAlerts({ body });
    expect((await kitchen.device.api.collectAlerts()).alerts).toMatchObject([{ revision: 1 }]);
  });

  test("drops a reminder that a device didn't collect before the deadline", async () => {
    const { phone } = await managerWithPhone();
    await server.setClock(at("11:00"));
    expect((await phone.api.collectAlerts()).alerts).toMatchObject([{ kind: "reminder" }]);
    await server.setClock(at("11:15"));
    expect((await phone.api.collectAlerts()).alerts).toMatchObject([{ kind: "missed" }]);
  });

  test("carries a test, through the sender that was handed in", async () => {
    const { phone } = await managerWithPhone();
    const stream = await listen(server, phone);
    server.push.fire(phone.id, sampleAlert("digest", at("07:00")));
    const { id } = await phone.api.sendTestAlert();

    await eventually(stream.alerts).toMatchObject([{ kind: "digest" }, { id, kind: "test" }]);
    expect(server.push.registrations).toContain(phone.id);
    expect(server.push.sent).toContainEqual({ alertId: id, deviceIds: [phone.id] });
  });
});

describe("who hears", () => {
  test("a removed manager hears nothing more, not even what was waiting", async () => {
    const kitchen = await openKitchen(server, { areas: [{ timesOfDay: ["11:00", "12:00"] }] });
    const leaver = await addMember(kitchen, "manager");
    const phone = await registerDevice(leaver);
    await server.setClock(at("11:16"));
    const stream = await listen(server, phone);
    const tablet = await listen(server, kitchen.device);
    await eventually(stream.alerts).toHaveLength(1);

    await kitchen.manager.api.removeMember({ params: { id: kitchen.id, userId: leaver.id } });
    stream.messages.length = 0;
    await kitchen.log();
    await kitchen.submit();
    await server.setClock(at("12:00"));
    await server.setClock(at("12:16"));

    await eventually(() => tablet.alerts().map((alert) => alert.at)).toContain(at("12:15"));
    expect(stream.messages).toEqual([]);
    expect((await phone.api.collectAlerts()).alerts).toEqual([]);
    expect((await leaver.api.listAlerts({ query: {} })).alerts).toEqual([]);
  });

  test("a phone stops hearing for someone who has signed out of it", async () => {
    const { phone } = await managerWithPhone();
    await server.setClock(at("11:16"));
    await phone.owner.api.signOut();
    expect((await phone.api.collectAlerts()).alerts).toEqual([]);
  });

  test("a PIN shows nothing of the manager's other restaurants", async () => {
    const kitchen = await openKitchen(server);
    await openRestaurant(server, { name: "Elsewhere", manager: kitchen.manager });
    await kitchen.device.owner.api.signOut();
    const byPin = await signInWithPin(kitchen.device, await givePin(kitchen, kitchen.manager));
    await server.setClock(at("11:16"));

    expect(await alertsOf(kitchen.manager, "missed")).toHaveLength(2);
    expect(await alertsOf(byPin, "missed")).toMatchObject([{ restaurantId: kitchen.id }]);
    expect((await kitchen.device.api.collectAlerts()).alerts).toMatchObject([
      { restaurantId: kitchen.id },
    ]);
  });

  test("the list is paged, and each reader has their own read marks", async () => {
    const timesOfDay = Array.from(
      { length: 60 },
      (_, minute) => `12:${String(minute).padStart(2, "0")}`,
    );
    const restaurant = await openRestaurant(server, { areas: [{ timesOfDay }] });
    const { api } = restaurant.manager;
    const colleague = await addMember(restaurant, "manager");
    await server.setClock(at("14:00", 2));

    const first = await api.listAlerts({ query: {} });
    const rest = await api.listAlerts({ query: { before: first.alerts.at(-1)!.id } });
    expect([first.alerts.length, first.more, rest.more]).toEqual([ALERTS_PER_PAGE, true, false]);
    expect(new Set([...first.alerts, ...rest.alerts].map(({ id }) => id)).size).toBe(120);

    await api.markAlertsRead({ body: { ids: [first.alerts[0]!.id] } });
    const readBy = async (who: typeof colleague) =>
      (await alertsOf(who, "missed")).filter(({ read }) => read);
    expect(await readBy(restaurant.manager)).toMatchObject([{ at: at("13:14", 2) }]);
    expect(await readBy(colleague)).toEqual([]);
  });
});

describe("when things fail", () => {
  test("two servers sweeping at once store each alert once, and both their streams get it", async () => {
    const { restaurant, phone } = await managerWithPhone();
    const franchisee = await addMember(restaurant, "franchisee");
    const areas = ["Grill", "Fryer", "Oven"].map((name) => ({ name, products: [name] }));
    for (let count = 0; count < 3; count++)
      await openRestaurant(server, { manager: restaurant.manager, areas });
    const second = await secondServer();
    const streams = [
      await listen(server, phone),
      await listen(second, await registerDevice(restaurant.manager)),
    ];

    await Promise.all([server, second].map(({ setClock }) => setClock(at("07:00", 2))));

    const alerts = await alertsOf(restaurant.manager, "missed");
    expect(alerts.map(({ sessionIds }) => sessionIds.length).sort()).toEqual([1, 3, 3, 3]);
    expect(await alertsOf(franchisee, "digest")).toHaveLength(1);
    for (const stream of streams) await eventually(stream.alerts).toHaveLength(4);
  });

  test("an alert whose server died before announcing it is delivered by another", async () => {
    const { phone } = await managerWithPhone();
    const dying = await secondServer({ pushSender: (stream) => ({ ...stream, send() {} }) });
    const stream = await listen(server, phone);
    await server.jobs.runDue();
    await dying.setClock(at("11:16"));
    expect(stream.alerts()).toEqual([]);

    await server.jobs.runDue();
    await eventually(stream.alerts).toMatchObject([{ kind: "missed" }]);
  });

  test("dropped database connections lose nothing, and open apps are told to catch up", async () => {
    const { phone } = await managerWithPhone();
    const stream = await listen(server, phone);
    await server.db.run(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and backend_type = 'client backend'
         and pid <> pg_backend_pid()`,
    );

    await server.setClock(at("11:16"));
    await eventually(() => stream.messages.filter(({ type }) => type === "connected")).toHaveLength(
      2,
    );
    await phone.api.sendTestAlert();
    await eventually(stream.alerts).toMatchObject([{ kind: "missed" }, { kind: "test" }]);
  });
});
