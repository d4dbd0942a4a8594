import {
  addMember,
  addPinCrew,
  openKitchen,
  openRestaurant,
} from "@holdline/dev/server/fixtures.ts";
import { expect, test, type Phone } from "./support/index.ts";

const at = (time: string) => `2027-03-01T${time}:00.000Z`;

test.use({ serverOptions: { now: at("10:45") } });

async function scheduledOn(phone: Phone) {
  return (await phone.controls.status()).notifications.scheduled;
}

async function notification(phone: Phone, title: RegExp) {
  const matching = async () =>
    (await phone.shownNotifications()).filter((notice) => title.test(notice.title));
  await expect.poll(matching).toHaveLength(1);
  return (await matching())[0]!;
}

test("acceptance 6: at 11:16 the 11:00 session is missed, and the manager's phone is alerted", async ({
  server,
  openPhone,
  clock,
}) => {
  const restaurant = await openRestaurant(server);
  const [crew, manager] = await Promise.all([openPhone({ paired: true }), openPhone()]);
  await crew.signIn(await addMember(restaurant, "crew"));
  await manager.signIn(restaurant.manager);
  await expect.poll(() => new Set(server.push.registrations).size).toBe(2);

  // Only the server's clock moves, so nothing but the stream can have told the manager's phone.
  await server.setClock(at("11:16"));
  const alert = await notification(manager, /11:00\sAM session missed/);
  expect(alert).toMatchObject({ quiet: false, body: "Hot line: not started\nTest Kitchen" });
  expect(await restaurant.sessions()).toMatchObject([{ status: "missed" }]);

  await clock.set(at("11:17"));
  await expect(crew.page.getByRole("button", { name: /11:00.*(Missed|Overdue)/ })).toBeVisible();
  expect(JSON.stringify(await crew.shownNotifications())).not.toContain("session missed");

  const tab = manager.page.getByRole("tab", { name: /Alerts/ });
  await expect(tab).toContainText("1");
  await tab.click();
  await expect(
    manager.page.getByRole("button", { name: /session missed.*not started/ }),
  ).toBeVisible();
  await expect(tab).not.toContainText("1");

  await manager.setAirplaneMode(true);
  await manager.launch();
  await tab.click();
  await expect(manager.page.getByText("Hot line: not started")).toBeVisible();
});

test("a reminder rings on an offline shared device, and its tap leads through the PIN pad", async ({
  server,
  openPhone,
  clock,
}) => {
  const restaurant = await openRestaurant(server);
  const { pin } = await addPinCrew(restaurant);
  const tablet = await openPhone({ paired: true });
  await tablet.signIn(restaurant.manager);
  await expect(tablet.page.getByRole("tab", { name: /Alerts/ })).toBeVisible();
  const [deviceId = ""] = (await tablet.controls.status()).pushRegistrations;
  await restaurant.manager.api.linkDevice({ params: { id: restaurant.id, deviceId }, body: {} });
  await tablet.launch();
  await tablet.page.getByRole("tab", { name: /Alerts/ }).click();
  await expect(tablet.page.getByText("It rings for every session")).toBeVisible();
  await expect.poll(() => scheduledOn(tablet)).not.toEqual([]);

  await tablet.setAirplaneMode(true);
  await clock.set(at("11:01"));
  const reminder = await notification(tablet, /11:00\sAM session due/);
  await tablet.controls.tapNotificationWhileClosed(reminder.id);
  await tablet.launch();
  for (const digit of pin)
    await tablet.page.getByRole("button", { name: digit, exact: true }).click();

  await expect(tablet.page.getByRole("button", { name: "Capture" })).toBeVisible();
});

test("a franchisee's digest opens from its notification, past the restaurant picker", async ({
  server,
  openPhone,
  clock,
}) => {
  const north = await openKitchen(server, { name: "North" });
  const south = await openRestaurant(server, { name: "South", areas: [{ name: "Grill" }] });
  await north.log({ tempF: 120 });
  const phone = await openPhone();
  await phone.signIn(await addMember(south, "franchisee", await addMember(north, "franchisee")));

  await clock.set("2027-03-02T07:00:00.000Z");
  const digest = await notification(phone, /Digest for Mon, Mar 1/);
  expect(digest.body).toBe(
    "North: 1 missed session, 1 unresolved corrective action\nSouth: 1 missed session",
  );
  await phone.controls.tapNotification(digest.id);

  const sheet = phone.page.getByRole("dialog", { name: digest.title });
  await expect(sheet.getByRole("button", { name: /Chicken.*Unresolved/ })).toBeVisible();
  await sheet.getByRole("button", { name: /Grill.*Missed/ }).click();
  await expect(phone.page.getByText(/^Grill · /)).toBeVisible();
});

test("with notifications off the app says so, and a shift can be ended", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server);
  const phone = await openPhone();
  const { page, controls } = phone;
  const scheduled = () => scheduledOn(phone);
  await controls.setNotificationPermission("denied");
  await phone.signIn(await addMember(restaurant, "crew"));
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await page.getByRole("button", { name: "Open Settings" }).click();
  expect((await controls.status()).settingsOpened).toBeTruthy();

  await controls.setNotificationPermission("granted");
  await phone.launch();
  await page.getByRole("tab", { name: /Alerts/ }).click();
  await page.getByRole("button", { name: "Send a test" }).click();
  await expect(page.getByText("The test arrived.")).toBeVisible();
  await notification(phone, /Test alert/);

  await expect.poll(scheduled).toHaveLength(2);
  await page.getByRole("button", { name: "End my shift" }).click();
  await expect(page.getByText("You’re off shift")).toBeVisible();
  await expect.poll(scheduled).toEqual([]);
});
