import { addMember, addPinCrew, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { finishSheet, openTab, typePin } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH, crewOn, expectOnServer } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH } });

const areas = [{ products: ["Chicken", "Fries", "Gravy"] }];

test("acceptance 7: three captures in airplane mode reach another device, in order", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server, { areas });
  const office = await openPhone();
  await office.signIn(restaurant.manager);
  await openTab(office.page, "Logs");
  const logged = office.page.getByRole("button", { name: /°F/ });

  const phone = await openPhone({ paired: true });
  const { tap, temp, text, button } = crewOn(phone);
  await phone.signIn(await addMember(restaurant, "crew"));
  await expect(button("Start session")).toBeVisible();
  await phone.setAirplaneMode(true);
  await tap("Start session");
  await temp("Gravy", 152);
  await tap("Next item");
  await temp("Chicken", 161);
  await tap("Next item");
  await temp("Fries", 143);
  await tap("Finish");
  await tap("Submit");
  await expect(text("3 waiting to sync")).toBeVisible();
  await expect(logged).toHaveCount(0);

  await phone.setAirplaneMode(false);
  await expect(text(/waiting to sync/)).toHaveCount(0);
  await expect(logged).toHaveText([/Gravy.*152\.0/, /Chicken.*161\.0/, /Fries.*143\.0/]);
  await expect(logged.locator("img")).toHaveCount(3);
});

test("a shared device starts cold with no connection, and keeps who did what", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server, { areas });
  const ana = await addPinCrew(restaurant, { name: "Ana", pin: "2580" });
  const ben = await addPinCrew(restaurant, { name: "Ben", pin: "3691" });
  const phone = await openPhone({ paired: true, viewport: { width: 360, height: 640 } });
  const { page } = phone;
  const { tap, temp, text, card, button } = crewOn(phone);
  await phone.signIn(restaurant.manager);
  await openTab(page, "Settings");
  await tap(/^Devices/);
  await tap("Link this device");
  await finishSheet(page, "Link");

  await phone.setAirplaneMode(true);
  await phone.launch();
  await typePin(page, "1111");
  await expect(page.getByRole("alert")).toContainText("Wrong PIN");
  await typePin(page, ana.pin);
  await tap("Start session");
  await temp("Chicken", 150);
  await expect(card).toContainText("In range");

  await phone.launch();
  await expect(text("Enter your PIN")).toBeVisible();
  await expect(text(/^Work saved on this device/)).toBeVisible();
  await expect(button("0")).toBeInViewport({ ratio: 1 });
  await typePin(page, ben.pin);
  await openTab(page, "Logs");
  await expect(button(/^Chicken.*150\.0/)).toBeVisible();
  await openTab(page, "Home");
  await tap("Continue session");
  await temp("Fries", 160);
  await expect(card).toContainText("In range");

  await phone.launch();
  await phone.setAirplaneMode(false);
  await expectOnServer(restaurant).toMatchObject([
    { productName: "Chicken", authorName: "Ana" },
    { productName: "Fries", authorName: "Ben" },
  ]);
});

test("the queue shows what waits, what stopped it, and what to do about a lost photo", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server, { areas: [{ products: ["Chicken", "Fries"] }] });
  const phone = await openPhone({ paired: true });
  const { page } = phone;
  const { tap, temp, text, area } = crewOn(phone);
  await phone.signIn(restaurant.manager);
  const media = `${server.url}/media`;
  const problem = (status, reason) => ({ status, json: { reason, message: reason } });
  await page.route(media, (route) => route.fulfill(problem(503, "internal")));
  await tap("Start session");
  await temp("Chicken", 150);
  await tap("Next item");
  await temp("Fries", 160);
  await tap("Finish");
  await tap("Submit");

  await tap(/^2 waiting to sync/);
  await expect(text(/^(Chicken|Fries|Session submitted)$/)).toHaveText([
    "Chicken",
    "Fries",
    "Session submitted",
  ]);
  await expect(page.getByRole("alert")).toBeVisible();

  await page.evaluate(async () => {
    const photos = await caches.open("photos");
    await photos.delete((await photos.keys())[0]);
  });
  await tap("Try now");
  await expect(text("Its photo was lost or damaged before it could be sent.")).toBeVisible();
  await expect(text(/^Temp it again/)).toBeVisible();

  await page.unroute(media);
  await expectOnServer(restaurant).toMatchObject([{ productName: "Fries" }]);
  await tap("Back");
  await expect(text("2 items didn’t go into the log")).toBeVisible();
  await expect(area("Hot line")).toContainText("1 of 2 done");
});
