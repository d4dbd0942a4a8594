import { DEMO_STOCK } from "@holdline/dev/inventory/demoAccount.ts";
import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import type { Page } from "@playwright/test";
import { fillIn, finishSheet, openTab, press } from "./support/gestures.ts";
import { test as base, expect, type Phone } from "./support/index.ts";

const test = base.extend<{ inSetup: Phone }>({
  async inSetup({ server, openPhone }, use) {
    const { manager } = await openRestaurant(server, {
      areas: [{ products: [] }, { name: "Dock", type: "receiving", products: [] }],
    });
    const phone = await openPhone();
    await phone.signIn(manager);
    await openTab(phone.page, "Settings");
    await press(phone.page, /^Setup/);
    await use(phone);
  },
});

const GUIDE = "March prices\n\nItem #;Description\nPOULTRY;\n0071;Wings\n0072;Napkins\n0073;Gravy";

function item(page: Page, name: string) {
  return page.getByRole("checkbox", { name });
}

async function importGuide(page: Page, content: string) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, /^Import order guide/);
  await (
    await chooser
  ).setFiles({ name: "march.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

test("a linked inventory fills the catalog, and its items join an area", async ({
  server,
  inSetup: { page },
}) => {
  const account = server.inventory.openAccount(DEMO_STOCK);
  await press(page, /^Hot line/);
  await press(page, "From catalog");
  await press(page, /^Link inventory account/);
  await expect(page.getByLabel("Access key")).toHaveAttribute("autocomplete", "off");
  await fillIn(page, { "Account ID": account.login.accountId, "Access key": "wrong" });
  await press(page, "Link account");
  await expect(page.getByRole("alert")).toContainText("didn’t accept the account ID or key");
  await fillIn(page, { "Access key": account.login.key });
  await finishSheet(page, "Link account");

  account.products = [];
  await press(page, /^Inventory account/);
  await press(page, "Refresh now");
  await expect(page.getByRole("dialog")).toContainText("lists no products");
  await finishSheet(page, "Close");
  await expect(page.getByText("Nothing was removed")).toBeVisible();

  await page.getByRole("searchbox").fill("chick");
  await expect(page.getByRole("heading", { name: "2 items" })).toBeVisible();
  await press(page, "Select all");
  await press(page, "Add 2 items");
  await finishSheet(page, "Add");
  await expect(page.getByRole("button", { name: /^Chicken/ })).toHaveText([
    /Chicken breast135.0\s°F or above/,
    /Chicken nuggets135.0\s°F or above/,
  ]);
});

test("a manager keeps part of an order guide, places one item and removes another", async ({
  inSetup: { page },
}) => {
  await press(page, /^Catalog/);
  await importGuide(page, "Description,Price\nWings,4");
  await expect(page.getByRole("alert")).toContainText("which column has the item numbers");

  await importGuide(page, GUIDE);
  await expect(page.getByText("1 row was left out")).toBeVisible();
  await press(page, "Select all");
  await item(page, "Napkins").click();
  await press(page, "Back");
  await finishSheet(page, "Cancel");
  await press(page, "Keep 2 items");
  await expect(page.getByRole("checkbox")).toHaveText([/Gravy0073/, /Wings0071/]);

  await item(page, "Wings").click();
  await press(page, "Add 1 item");
  await page.getByRole("radio", { name: "Dock" }).click();
  await page.getByRole("radio", { name: "Frozen" }).click();
  await finishSheet(page, "Add");
  await expect(item(page, "Wings")).toContainText("0071 · Dock");

  await item(page, "Gravy").click();
  await press(page, "Remove from catalog");
  await finishSheet(page, "Remove");
  await expect(page.getByRole("checkbox")).toHaveText([/Wings/]);
});

test("what was ticked outlasts a lost connection", async ({ inSetup: phone }) => {
  const { page } = phone;
  await press(page, /^Catalog/);
  await importGuide(page, GUIDE);
  await item(page, "Wings").click();

  await phone.setAirplaneMode(true);
  await press(page, "Keep 1 item");
  await expect(page.getByText("Can’t reach the server").filter({ visible: true })).toBeVisible();
  await phone.setAirplaneMode(false);
  await press(page, "Keep 1 item");
  await expect(page.getByText("1 item added to the catalog")).toBeVisible();
});
