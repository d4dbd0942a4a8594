import type { Page } from "@playwright/test";
import { EVENTFUL_DATE, playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import { addMember, openKitchen, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { openTab, press } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH, ticking: false } });

const rows = (page: Page) => page.getByRole("button", { name: /°F/ });

test("acceptance 10: a franchisee reads the second restaurant's logs and can change nothing", async ({
  server,
  openPhone,
}) => {
  const first = await openRestaurant(server, { name: "Airport" });
  const second = await openKitchen(server, { name: "Downtown", areas: [{ products: ["Chili"] }] });
  await second.log({ tempF: 151, source: "manual" });
  const franchisee = await addMember(second, "franchisee", await addMember(first, "franchisee"));

  const phone = await openPhone();
  const { page } = phone;
  const controls = page.getByRole("button", {
    name: /Start session|Continue session|Capture|Manual entry|Approve|Void|Review/,
  });
  await phone.signIn(franchisee);
  await press(page, /Downtown/);
  await expect(page.getByRole("tab", { name: "Logs" })).toBeVisible();
  await expect(controls).toHaveCount(0);

  await openTab(page, "Logs");
  await expect(rows(page)).toHaveText([/Chili.*Awaiting approval.*151\.0/]);
  await expect(controls).toHaveCount(0);

  await rows(page).click();
  await expect(page.getByText("Battery dead")).toBeVisible();
  await expect(controls).toHaveCount(0);
});

test("today's log reads offline, and an older day says the same from the server", async ({
  server,
  openPhone,
  clock,
}) => {
  const day = await playEventfulDay(server);
  const phone = await openPhone({ viewport: { width: 390, height: 2000 } });
  const { page } = phone;

  async function expectTheDay() {
    await expect(rows(page)).toHaveText([
      /Patties.*−4\.0/,
      /Chicken.*150\.0/,
      /Fries.*Manual/,
      /Gravy.*Out of range.*Corrected/,
      /Gravy.*Re-temp/,
      /Chicken.*Voided/,
      /Chicken.*152\.0/,
      /Gravy.*160\.0/,
      /Chicken.*Rejected.*Discard not confirmed/,
    ]);
    await expect(page.getByText("Sold out · Day Manager")).toBeVisible();
    await expect(page.getByText(/Grill Cook, 1:05.PM · Synced 1:40.PM/)).toBeVisible();

    await press(page, /Gravy.*Corrected/);
    await expect(page.getByRole("group", { name: "Corrective action" })).toContainText(
      /120\.0.*Stop serving it.*Reheat to 165\.0.*Re-temp · 168\.0/,
    );
    await press(page, "Back");

    await page.getByRole("radio", { name: "Freezer" }).click();
    await expect(rows(page)).toHaveText([/Patties/]);
    await page.getByRole("radio", { name: "All areas" }).click();
  }

  await phone.signIn(day.manager);
  await openTab(page, "Logs");
  await expect(rows(page)).toHaveCount(9);
  await phone.setAirplaneMode(true);
  await phone.launch();
  await openTab(page, "Logs");
  await expect(page.getByText("Readings from other devices may be missing")).toBeVisible();
  await expectTheDay();

  await clock.set("2027-03-05T09:00:00.000Z");
  await expect(page.getByText("No readings yet today")).toBeVisible();
  await page.getByLabel("Date", { exact: true }).fill(EVENTFUL_DATE);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await phone.setAirplaneMode(false);
  await expectTheDay();

  await test.step("a day of many pages can be signed off", async () => {
    await page.route("**/readings?*", (route) =>
      route.continue({ url: `${route.request().url()}&limit=2` }),
    );
    await phone.launch();
    await press(page, /^Waiting for your review/);
    await page.getByRole("radio", { name: "Sign-off" }).click();
    await page.getByLabel("Date", { exact: true }).fill(EVENTFUL_DATE);
    await expect(page.getByText("Sign off the day (5 sessions)")).toBeVisible();
    await expect(rows(page).filter({ hasText: "Voided" })).toBeVisible();
  });
});
