import { expect, type Locator, type Page } from "@playwright/test";

/** A string must be the button's whole name. A row's name goes on with its caption, so use /^Title/. */
export function buttonIn(within: Page | Locator, name: string | RegExp) {
  return within.getByRole("button", { name, exact: true });
}

export function press(within: Page | Locator, name: string | RegExp) {
  return buttonIn(within, name).click();
}

export async function fillIn(within: Page | Locator, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) {
    await within.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

/** Presses a button of the open sheet, and waits for the sheet to close. */
export async function finishSheet(page: Page, name = "Save") {
  await press(page.getByRole("dialog"), name);
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export async function typePin(page: Page, pin: string) {
  for (const digit of pin) await press(page, digit);
}
