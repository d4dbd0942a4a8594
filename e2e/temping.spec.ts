import {
  addMember,
  addPinCrew,
  givePin,
  openKitchen,
  openRestaurant,
} from "@holdline/dev/server/fixtures.ts";
import { openTab, typePin } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH, crewOn, expectOnServer } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH } });

test("offline, crew pick from the list, and a crash loses nothing", async ({
  server,
  openPhone,
  clock,
}) => {
  const restaurant = await openRestaurant(server, { areas: [{ products: ["Chicken", "Fries"] }] });
  const phone = await openPhone({ paired: true });
  const { tap, temp, capture, list, card, matches, text } = crewOn(phone);
  await phone.signIn(restaurant.manager);
  await tap("Start session");
  await phone.setAirplaneMode(true);
  await temp("Chicken", 150);
  await expect(card).toContainText("In range");

  await phone.launch();
  await tap("Continue session");
  await expect(text("1 of 2 done")).toBeVisible();
  await capture(160);
  await expect(matches).toContainText("Pick it from the list");
  await expect(list.getByRole("button")).toContainText(["Fries", "Chicken"]);
  await tap("Fries");
  await tap("Finish");
  await tap("Submit");
  await tap(/^11:00\sAM Done/);
  await expect(text("Not synced yet").first()).toBeVisible();

  await clock.set("2027-03-01T12:00Z");
  await phone.setAirplaneMode(false);
  await expect(text(/Synced Mar 1, 12:00\sPM/)).toBeVisible();
  await expect(text("On time by the device’s clock")).toBeVisible();
  expect(await restaurant.sessions()).toMatchObject([{ status: "submitted", late: false }]);
});

test("another device's progress shows, and a missed session is finished late", async ({
  server,
  openPhone,
  clock,
}) => {
  const kitchen = await openKitchen(server, { areas: [{ products: ["Chicken", "Fries"] }] });
  const phone = await openPhone({ paired: true });
  const { tap, temp, area, text } = crewOn(phone);
  await phone.signIn(await addMember(kitchen, "crew"));
  await expect(area("Hot line")).toContainText(/11:00\sAM/);

  await kitchen.log();
  await expect(area("Hot line")).toContainText("In progress · 1 of 2 done");

  await clock.set("2027-03-02T00:15:30Z");
  await expect(area("Hot line")).toContainText(/Yesterday, 11:00\sAM.*Missed.*13\sh overdue/);
  await tap("Continue session");
  await temp("Fries", 150);
  await tap("Finish");
  await expect(text("will be marked late")).toBeVisible();
  await tap("Submit");
  await expect
    .poll(() => kitchen.sessions("2027-03-01"))
    .toMatchObject([{ status: "submitted", late: true }]);
});

test("with nothing due, an extra check takes any product of a long list", async ({
  server,
  openPhone,
}) => {
  const products = [..."ABCDEFGHIJK"].map((letter) => `Sauce ${letter}`).concat("Jalapeño poppers");
  const restaurant = await openRestaurant(server, { areas: [{ products, timesOfDay: ["15:00"] }] });
  const phone = await openPhone({ paired: true });
  const { tap, capture, list, text, area } = crewOn(phone);
  await phone.signIn(restaurant.manager);

  await tap("Start session");
  await expect(text(/Next: Hot line · 3:00\sPM/)).toBeVisible();
  await tap("Hot line Extra check");
  await capture(150);
  await phone.page.getByRole("searchbox").fill("jalapeno");
  await list.getByRole("button").click();
  await tap("Finish");
  await tap("Submit");

  await expect(area("Hot line")).toContainText("Extra");
  await expectOnServer(restaurant).toMatchObject([{ productName: "Jalapeño poppers" }]);
  await expect
    .poll(async () =>
      (await restaurant.sessions()).map(({ dueAt, status }) => [dueAt, status]).sort(),
    )
    .toEqual([
      [null, "submitted"],
      ["2027-03-01T15:00:00.000Z", "due"],
    ]);
});

test("a denied camera, a low battery, a disconnect and a full disk each say so", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server);
  const phone = await openPhone({ paired: true });
  const { tap, temp, capture, button, card, text } = crewOn(phone);
  await phone.signIn(restaurant.manager);

  await phone.controls.setDials({ cameraAllowed: false });
  await tap("Start session");
  await tap("Open Settings");
  expect((await phone.controls.status()).settingsOpened).toBe(1);
  await expect(button("Capture")).toBeDisabled();
  await phone.controls.setDials({ cameraAllowed: true });
  await tap("Back");
  await tap("Start session");

  await phone.controls.setThermometer({ battery: 14 });
  await expect(text("Thermometer battery low: 14%")).toBeVisible();
  await expect(button("Manual entry")).toBeHidden();

  await phone.controls.setThermometer({ powered: false });
  await expect(text("Thermometer disconnected")).toBeVisible();
  await expect(button("Manual entry")).toBeVisible();
  await tap("Reconnect");
  await phone.controls.setThermometer({ powered: true });

  await capture(520);
  await expect(text("No food can be that temperature")).toBeVisible();

  await phone.controls.setDials({ diskFull: true });
  await temp("Chicken", 150);
  await expect(text(/storage is full/)).toBeVisible();
  await expect(card).toBeHidden();
  await phone.controls.setDials({ diskFull: false });
  await tap("Chicken");
  await expect(card).toContainText("In range");
  await expectOnServer(restaurant).toMatchObject([{ tempF: 150 }]);
});

test("a franchisee sees the day but can't capture, and is asked to invite a manager", async ({
  server,
  openPhone,
}) => {
  const empty = await openRestaurant(server, { name: "New Site", role: "franchisee", areas: [] });
  const phone = await openPhone();
  const { tap, button, text } = crewOn(phone);
  await phone.signIn(empty.manager);
  await expect(button("Invite a manager")).toBeVisible();
  await expect(button("Add area")).toBeHidden();

  await addMember(await openRestaurant(server), "franchisee", empty.manager);
  await phone.launch();

  await tap("Switch restaurant");
  await tap(/^Test Kitchen/);
  await expect(button(/^11:00\sAM/)).toBeVisible();
  await expect(button(/session|check|thermometer/i)).toBeHidden();
  await tap(/^11:00\sAM/);
  await expect(text("Not temped yet")).toBeVisible();
  await expect(button(/Submit|Capture|Keep temping|Take off/)).toBeHidden();
});

test("crew take a sold-out product off the line with a manager's PIN, offline", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server, { areas: [{ products: ["Soup", "Fries"] }] });
  const crew = await addPinCrew(restaurant);
  const managerPin = await givePin(restaurant, restaurant.manager);
  const phone = await openPhone({ paired: true });
  const { page } = phone;
  const { tap, temp, text } = crewOn(phone);
  await phone.signIn(restaurant.manager);
  await openTab(page, "Settings");
  await tap(/^Devices/);
  await tap("Link this device");
  await tap("Link");
  await expect(page.getByRole("button", { name: "Link", exact: true })).toBeHidden();
  await phone.setAirplaneMode(true);
  await phone.launch();
  await typePin(page, crew.pin);

  await tap("Start session");
  await tap("Not here?");
  await page.getByRole("radio", { name: "Sold out" }).click();
  await tap("Continue with a manager’s PIN");
  await typePin(page, crew.pin);
  await expect(page.getByRole("alert")).toContainText("manager");
  await typePin(page, managerPin);
  await expect(text("0 of 1 done")).toBeVisible();

  await temp("Fries", 150);
  await tap("Finish");
  await expect(text(/Sold out.*Test Manager/)).toBeVisible();
  await tap("Submit");
  await phone.setAirplaneMode(false);
  await expectOnServer(restaurant).toMatchObject([{ authorName: "Test Crew" }]);
  await expect.poll(() => restaurant.sessions()).toMatchObject([{ status: "submitted" }]);
});
