import { openKitchen, openRestaurant, signUp } from "@holdline/dev/server/fixtures.ts";
import { test } from "../support/index.ts";
import { BEFORE_LUNCH } from "../support/kitchen.ts";
import { guide } from "./guide.ts";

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

test.use({ serverOptions: { now: BEFORE_LUNCH, ticking: false } });

test("a new account", async ({ server, openPhone }) => {
  const manager = await signUp(server);
  const phone = await openPhone();
  const { visit, open, peek, tap, button, named, field, shoot } = guide(phone);
  await visit("", ["SignIn", "SignUp"]);
  await tap("account:signUp.submit");
  await shoot("SignUp-invalid");
  await visit("", ["ResetPassword", "CallBack"]);
  await open("SignIn");
  await phone.signIn(manager);
  await visit("", ["JoinRestaurant", "NewRestaurant"]);
  await field("setup:restaurant.name").fill("Test Kitchen");
  await tap("setup:create.next");
  await shoot("NewRestaurant-limits");
  await tap("setup:create.submit");
  await visit("empty", ["Home", ...ON_THE_SERVER, "Setup", "SyncQueue", "Thermometer"]);

  const name = "Saint-Jean-sur-Richelieu Drive-Through";
  const later = await openRestaurant(server, {
    manager,
    name,
    areas: [{ name: "Front counter holding cabinet", timesOfDay: ["15:00", "18:00", "21:00"] }],
  });
  await phone.launch();
  await open("Home");
  await open("RestaurantPicker");
  await named(name).click();
  await button("home:start").waitFor();
  await shoot("Home-quiet");
  await peek("Home", { extra: button("home:start") });
  await visit("early", [["Temping", { sessionId: (await later.sessions())[0].id }]]);
});

test("when things go wrong", async ({ server, openPhone }) => {
  const kitchen = await openKitchen(server);
  const phone = await openPhone({ paired: true });
  const { page, controls } = phone;
  const { visit } = guide(phone);
  await phone.signIn(kitchen.manager);

  await controls.setThermometer({ powered: false });
  await visit("disconnected", ["Thermometer"]);

  await controls.setDials({ cameraAllowed: false });
  await controls.setBluetooth("denied");
  await controls.setNotificationPermission("denied");
  await phone.launch();
  await visit("denied", [
    "Home",
    "Alerts",
    "Thermometer",
    ["Temping", { sessionId: kitchen.session.id }],
  ]);
  await controls.setNotificationPermission("granted");

  await phone.setAirplaneMode(true);
  await phone.launch();
  await visit("offline", ["Home", ...ON_THE_SERVER, "Setup", "RestaurantPicker"]);

  await page.route(
    ({ origin, pathname }) => origin === server.url && !pathname.startsWith("/dev/"),
    (route) => route.fulfill({ status: 500, json: { reason: "internal", message: "" } }),
  );
  await phone.setAirplaneMode(false);
  await phone.launch();
  await visit("error", ["Home", ...ON_THE_SERVER]);
});
