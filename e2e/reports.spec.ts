import { fillBusyHistory } from "@holdline/dev/records/busyHistory.ts";
import { playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import { buttonIn, openTab, press } from "./support/gestures.ts";
import { expect, test, type Phone } from "./support/index.ts";
import { printPdf } from "./support/pdf.ts";

test.use({ serverOptions: { ticking: false } });

const HIGHLIGHT = "#fbd978";

async function exportedPages(phone: Phone, printer) {
  await press(phone.page, "Export PDF");
  return printPdf(printer, (await phone.sharedDocument("pdf")).content);
}

test("acceptance 8: the weekly PDF has today's readings, with manual rows highlighted", async ({
  server,
  openPhone,
  page: printer,
}) => {
  const day = await playEventfulDay(server);
  const phone = await openPhone();
  await phone.signIn(day.manager);
  await openTab(phone.page, "Reports");
  await expect(buttonIn(phone.page, "Monday, March 1: 50%")).toBeVisible();
  await phone.page.getByRole("radio", { name: "Manual" }).click();
  await expect(buttonIn(phone.page, /^Mon \d/)).toHaveText([/Fries.*148\.0/]);
  await day.log({ tempF: -7.5 });

  const pages = await exportedPages(phone, printer);
  const text = pages.map((page) => page.text).join(" ");
  for (const degrees of ["−4.0", "150.0", "148.0", "120.0", "168.0", "−7.5"])
    expect(text).toContain(degrees);
  expect(text).toContain("3:00 PM Hot line Missed");

  const highlighted = await Promise.all(pages.map((page) => page.textOn(HIGHLIGHT)));
  expect(highlighted.join(" ").trim()).toBe(
    "MANUAL ENTRY 11:02 AM Fries 148.0 °F ≥ 135.0 °F In range Grill Cook MANUAL ENTRY Battery dead · Awaiting approval",
  );
});

test("a past week of 1,512 readings exports whole, with headings on every page", async ({
  server,
  openPhone,
  page: printer,
}) => {
  const { manager } = await fillBusyHistory(server, { restaurants: 1, days: 14 });
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(manager);
  await openTab(page, "Reports");
  await press(page, "Week before");
  const monday = buttonIn(page, "Monday, February 22: 100%");
  await expect(monday).toBeVisible();

  const texts = (await exportedPages(phone, printer)).map(({ text }) => text);
  expect(texts.join(" ").match(/[≥≤]/g)).toHaveLength(1512);
  expect(
    texts.filter((text) => !/February 2\d, 2027.*Time Product Temp\. Limit/.test(text)),
  ).toEqual([]);

  await press(page, "CSV");
  expect((await phone.sharedDocument("csv")).content.match(/^2027-02-2\d,/gm)).toHaveLength(1512);

  await monday.click();
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2027-02-22");
});
