import { DEMO_FOODS } from "@holdline/dev/demo/demoFoods.ts";
import { foodPicture } from "@holdline/dev/demo/foodPictures.ts";
import { DEMO_PEOPLE, DEMO_TIMEZONE } from "@holdline/dev/demo/logins.ts";
import { seedDemo } from "@holdline/dev/demo/seed.ts";
import { openKitchen, openRestaurant, signInAgain, signUp } from "@holdline/dev/server/fixtures.ts";
import { instantAt } from "@holdline/core";
import { DEFAULT_MODEL_FOLDER } from "@holdline/server/features/recognition/model/files.ts";
import { test } from "../support/index.ts";
import { guide } from "./guide.ts";

const FRIDAY = "2027-03-05";
const serverOptions = { now: instantAt(FRIDAY, "13:02", DEMO_TIMEZONE), ticking: false };
const ON_THE_SERVER = [
  "Logs",
  "Reports",
  "Alerts",
  "Review",
  "Catalog",
  "Team",
  "Devices",
  "Support",
];

test.use({ serverOptions });

test("a new account", async ({ server, openPhone }) => {
  const manager = await signUp(server);
  const phone = await openPhone();
  const { visit } = guide(phone);
  await visit("", ["SignUp", "ResetPassword", "CallBack", "SignIn"]);
  await phone.signIn(manager);
  await visit("", ["NewRestaurant", "JoinRestaurant"]);

  const second = await openPhone();
  await openRestaurant(server, { manager, areas: [] });
  await second.signIn(manager);
  await guide(second).visit("empty", [
    "Home",
    ...ON_THE_SERVER,
    "Setup",
    "SyncQueue",
    "Thermometer",
  ]);
});

test("when things go wrong", async ({ server, openPhone }) => {
  const kitchen = await openKitchen(server, {
    timezone: DEMO_TIMEZONE,
    areas: [{ products: ["Chicken"], timesOfDay: ["13:15"] }],
  });
  const session = ["Temping", { sessionId: kitchen.session.id }];
  const phone = await openPhone({ paired: true });
  const { page, controls } = phone;
  const { visit, tap, shoot } = guide(phone);
  await phone.signIn(kitchen.manager);

  await controls.setThermometer({ powered: false });
  await visit("disconnected", ["Thermometer", session]);
  await tap("temping:manualEntry");
  await shoot("Temping-manual");

  await controls.setDials({ cameraAllowed: false });
  await controls.setBluetooth("denied");
  await controls.setNotificationPermission("denied");
  await phone.launch();
  await visit("denied", ["Alerts", "Thermometer", session]);
  await controls.setNotificationPermission("granted");

  await phone.setAirplaneMode(true);
  await phone.launch();
  await visit("offline", ["Home", ...ON_THE_SERVER]);

  await page.route(
    ({ origin, pathname }) => origin === server.url && !pathname.startsWith("/dev/"),
    (route) => route.fulfill({ status: 500, json: { reason: "internal", message: "" } }),
  );
  await phone.setAirplaneMode(false);
  await phone.launch();
  await visit("error", ON_THE_SERVER);
});

test.describe(() => {
  test.use({ serverOptions: { ...serverOptions, modelFolder: DEFAULT_MODEL_FOLDER } });

  test("a day in the demo", async ({ server, openPhone, clock }) => {
    await seedDemo(server);
    const { api } = await signInAgain({ server, ...DEMO_PEOPLE.manager });
    const params = { id: (await api.listRestaurants({})).restaurants[0].id };
    const query = { date: FRIDAY };
    const { readings } = await api.listReadings({ params, query });
    const { sessions } = await api.listSessions({ params, query });
    const [chicken, fries] = DEMO_FOODS;
    const { areaId, productId } = readings.find(({ productName }) => productName === chicken.name);
    const sessionId = sessions.find((one) => one.areaId === areaId && one.status === "due").id;

    async function signIn(person) {
      const phone = await openPhone({ paired: true });
      await phone.signIn(person);
      return phone;
    }

    const phone = await signIn(DEMO_PEOPLE.manager);
    const { visit, open, tap, button, shoot, t } = guide(phone);
    await phone.pointCameraAt(Buffer.from(foodPicture(chicken.id)));
    await visit("", [
      ...["Home", "Settings", ...ON_THE_SERVER, "Thermometer", "Setup"],
      ["SetupArea", { areaId }],
      ["TeachProduct", { productId }],
      ["Reading", { readingId: readings.find(({ inRange }) => !inRange).id }],
      ["Temping", { sessionId }],
    ]);

    const confirm = button("temping:pick.confirm", { product: chicken.name });
    await tap("temping:capture");
    await confirm.waitFor();
    await shoot("Temping-match");
    await confirm.click();
    await shoot("Temping-result");

    await phone.pointCameraAt(Buffer.from(foodPicture(fries.id)));
    await phone.setTemperature(121.5);
    await phone.setAirplaneMode(true);
    await tap("temping:capture");
    await phone.page
      .getByRole("group", { name: t("temping:pick.products") })
      .getByText(fries.name)
      .click();
    await button("correction:discard.action").waitFor();
    await shoot("Correction");
    await visit("waiting", [["Summary", { sessionId }], "SyncQueue", "Home"]);

    await phone.setAirplaneMode(false);
    await clock.advance(40);
    await visit("missed", ["Alerts", "Home"]);

    await open("Devices");
    await tap("team:devices.link");
    await tap("team:devices.linkConfirm");
    await button("team:devices.link").waitFor({ state: "hidden" });
    await phone.launch();
    await visit("", ["PinPad"]);

    await guide(await signIn(DEMO_PEOPLE.franchisee)).visit("", ["RestaurantPicker"]);
    await guide(await signIn(DEMO_PEOPLE.support)).visit("", ["SupportInbox"]);
  });
});
