import { openRestaurant, signUp } from "@holdline/dev/server/fixtures.ts";
import { fillIn, finishSheet, openTab, press, typePin } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH } });

test("signing in says why it failed, then offers each restaurant with its compliance", async ({
  server,
  openPhone,
  clock,
}) => {
  const { manager } = await openRestaurant(server, { name: "Downtown" });
  await openRestaurant(server, { name: "Airport", manager, areas: [] });
  await clock.advance(60);
  const phone = await openPhone();
  const { page } = phone;

  await fillIn(page, { Email: manager.email });
  await page.keyboard.type("\nnot the password\n");
  await expect(page.getByRole("alert")).toContainText("Wrong email or password.");

  await phone.setAirplaneMode(true);
  await fillIn(page, { Password: manager.password });
  await press(page, "Sign in");
  await expect(page.getByText("Check the connection and try again.")).toBeVisible();

  await phone.setAirplaneMode(false);
  await press(page, "Sign in");
  await expect(page.getByRole("button", { name: /^Downtown/ })).toContainText("0%");
  await press(page, /^Airport/);
  await expect(page.getByText("No areas yet")).toBeVisible();

  await openTab(page, "Settings");
  await press(page, /^Language/);
  await page.getByRole("radio", { name: "Français" }).click();
  await press(page, "Se déconnecter");
  await finishSheet(page, "Se déconnecter");
  await phone.launch();
  await expect(page.getByRole("button", { name: "Se connecter" })).toBeVisible();
});

test("an invited crew member joins by code, sees no management, and can be removed", async ({
  server,
  openPhone,
}) => {
  const { manager } = await openRestaurant(server);
  const office = await openPhone();
  await office.signIn(manager);
  await openTab(office.page, "Settings");
  await press(office.page, /^Team/);
  await press(office.page, "Invite with a code");
  await press(office.page, "Create code");
  const code = await office.page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
  await finishSheet(office.page, "Done");

  const own = await openPhone();
  await own.signIn(await signUp(server, { name: "Test Crew" }));
  await press(own.page, "I have an invite code");
  await fillIn(own.page, { "Invite code": code.toLowerCase() });
  await press(own.page, "Join");
  await openTab(own.page, "Settings");
  await expect(own.page.getByText("Crew member")).toBeVisible();
  await expect(own.page.getByRole("button", { name: /^(Setup|Team|Devices)/ })).toHaveCount(0);
  await expect(own.page.getByRole("tab", { name: "Reports" })).toHaveCount(0);

  await press(office.page, "Back");
  await press(office.page, /^Team/);
  await press(office.page, /^Test Crew/);
  await press(office.page, "Remove from team");
  await finishSheet(office.page, "Remove");
  await own.launch();
  await expect(own.page.getByRole("heading", { name: "New restaurant" })).toBeVisible();
});

test("a linked device takes a crew PIN, and returns to the PIN pad when idle", async ({
  server,
  openPhone,
}) => {
  const { manager } = await openRestaurant(server);
  const phone = await openPhone();
  const { page } = phone;
  await page.clock.install();
  await phone.signIn(manager);
  await press(page, /^Add your crew/);
  await press(page, "Add crew member");
  await fillIn(page, { Name: "Test Crew", "4-digit PIN": "0482" });
  await press(page, "Save");
  await finishSheet(page, "Done");

  await press(page, /^No shared device yet/);
  await press(page, "Link this device");
  await fillIn(page, { "Device name": "Line tablet" });
  await finishSheet(page, "Link");
  await expect(page.getByRole("button", { name: /^Line tablet/ })).toContainText("Synced just now");

  await press(page, "Back");
  await press(page, "Back");
  await press(page, "Switch person");

  await typePin(page, "1111");
  await expect(page.getByRole("alert")).toContainText("Wrong PIN");
  await typePin(page, "0482");
  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();

  for (const tab of ["Logs", "Settings"]) {
    await page.clock.fastForward("02:00");
    await openTab(page, tab);
  }
  await press(page, /^Support/);
  for (const typed of ["The thermometer", "The thermometer won't pair"]) {
    await page.clock.fastForward("02:00");
    await page.getByRole("textbox").fill(typed);
  }
  await page.clock.fastForward("03:00");
  await expect(page.getByText("Enter your PIN")).toBeVisible();
});
