import { SUPPORT_PAGE_SIZE } from "@holdline/core";
import {
  hireSupport,
  openRestaurant,
  signInAgain,
  writeToSupport,
} from "@holdline/dev/server/fixtures.ts";
import { fillIn, finishSheet, openTab, press } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";

test.use({ serverOptions: { now: "2027-03-01T09:00:00.000Z" } });

async function openSupport({ page }) {
  await openTab(page, "Settings");
  await press(page, /^Support/);
}

async function say({ page }, text) {
  await fillIn(page, { Message: text });
  await press(page, "Send");
}

const shown = ({ page }, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test("a manager and support chat, each is told, and it is live only while staff are there", async ({
  server,
  openPhone,
}) => {
  const { manager } = await openRestaurant(server, { name: "Downtown" });
  const kitchen = await openPhone();
  await kitchen.signIn(manager);
  await openSupport(kitchen);
  await expect(shown(kitchen, "Away")).toBeVisible();

  const desk = await openPhone();
  await desk.signIn(await hireSupport(server));
  await expect(shown(desk, "Nobody has written yet")).toBeVisible();
  await say(kitchen, "It won’t <b>pair</b>");
  await expect(shown(kitchen, "Live")).toBeVisible();
  await expect
    .poll(() => desk.shownNotifications())
    .toMatchObject([{ title: "Message from Test Manager", body: "It won’t <b>pair</b>" }]);

  await press(kitchen.page, "Back");
  await press(desk.page, /^Test Manager.*Waiting/);
  await expect(desk.page.getByText("Downtown (Manager)")).toBeVisible();
  await say(desk, "Is it switched on?");
  await expect
    .poll(() => kitchen.shownNotifications())
    .toMatchObject([{ title: "Test Support from Support replied" }]);
  await kitchen.controls.tapNotification((await kitchen.shownNotifications())[0].id);
  await expect(shown(kitchen, "Is it switched on?")).toBeVisible();
  await expect
    .poll(async () => (await manager.api.listAlerts({ query: {} })).alerts)
    .toMatchObject([{ kind: "support", read: true }]);

  await say(kitchen, "That was it");
  await expect(shown(desk, "That was it")).toBeVisible();
  await press(desk.page, "No reply needed");
  await press(desk.page, "Back");
  await expect(desk.page.getByRole("radio", { name: "Chats", exact: true })).toBeVisible();

  await press(desk.page, "Settings");
  await press(desk.page, /^Language/);
  await desk.page.getByRole("radio", { name: "Français" }).click();
  await press(desk.page, "Se déconnecter");
  await finishSheet(desk.page, "Se déconnecter");
  await say(kitchen, "Thanks");
  await expect(shown(kitchen, "Away")).toBeVisible({ timeout: 20_000 });
});

test("a message whose answer was lost survives a restart, and arrives once", async ({
  server,
  openPhone,
}) => {
  const { manager } = await openRestaurant(server);
  for (let count = 0; count <= SUPPORT_PAGE_SIZE; count++) {
    await writeToSupport(manager, `Earlier ${count}`);
    await server.db.run("delete from rate_limits");
  }
  const phone = await openPhone();
  const { page } = phone;
  const composer = page.getByRole("textbox", { name: "Message" });
  await phone.signIn(manager);
  await openSupport(phone);

  await page.route("**/messages", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await say(phone, "Is anyone there?");
  await expect(page.getByText("Check the connection and try again.")).toBeVisible();

  await phone.launch();
  await openSupport(phone);
  await expect(composer).toHaveValue("Is anyone there?");
  await press(page, "Send");
  await expect(composer).toHaveValue("");
  const { items } = await manager.api.getSupportThread({ params: { id: manager.id }, query: {} });
  expect(items.filter(({ text }) => text === "Is anyone there?")).toHaveLength(1);

  await shown(phone, "Is anyone there?").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(shown(phone, "Earlier 0")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("someone who can't sign in asks for a call, and support closes the request", async ({
  server,
  openPhone,
}) => {
  const desk = await openPhone();
  const staff = await hireSupport(server);
  await desk.signIn(staff);
  const { page } = await openPhone();
  await fillIn(page, { Email: "locked.out@holdline.test" });
  await press(page, /^Forgot/);
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(/^locked/);
  await press(page, "Request a call back");

  await fillIn(page, { "Your name": "Locked Out", "Phone number": "555" });
  await press(page, "Call me");
  await expect(page.getByText("Enter one phone number, with its area code.")).toBeVisible();
  await press(page, "Back");
  await finishSheet(page, "Cancel");
  await fillIn(page, { "Phone number": "(415) 555–0123 ext. 4" });
  await press(page, "Call me");
  await expect(page.getByText("We’ll call you at (415) 555–0123 ext. 4")).toBeVisible();

  await desk.page.getByRole("radio", { name: "Call-backs (1)" }).click();
  await expect(shown(desk, "(415) 555–0123 ext. 4")).toBeVisible();
  await expect(desk.page.getByText("Not signed in.")).toBeVisible();
  await press(desk.page, "Mark as done");
  await expect(shown(desk, "Done by Test Support, just now")).toBeVisible();

  await test.step("staff change their own password", async () => {
    const password = "a newer password";
    await press(desk.page, "Settings");
    await press(desk.page, "Change password");
    await fillIn(desk.page, { "Current password": staff.password, "New password": password });
    await finishSheet(desk.page);
    expect(await signInAgain({ ...staff, password })).toMatchObject({ id: staff.id });
  });
});
