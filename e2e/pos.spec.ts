import { openKitchen } from "@holdline/dev/server/fixtures.ts";
import { press } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH } from "./support/kitchen.ts";

test.use({
  serverOptions: { now: BEFORE_LUNCH },
  viewport: { width: 1024, height: 768 },
});

async function enter(page, code: string) {
  await page.getByLabel("Display code").fill(code);
  await press(page, "Show the log");
}

test("acceptance 11: the display code lists today's readings, and a wrong one is an error", async ({
  server,
  page,
}) => {
  const kitchen = await openKitchen(server);
  await kitchen.log({ tempF: 152 });
  await page.goto(`${server.url}/pos`);

  await enter(page, "ZZZZZZZZ");
  await expect(page.getByRole("alert")).toHaveText("No restaurant has this code.");
  await expect(page.getByRole("table")).toBeHidden();

  await enter(page, kitchen.posDisplayCode.toLowerCase());
  await expect(page.getByRole("row", { name: /Chicken.*152\.0.*In range/ })).toBeVisible();
});

test("a till keeps itself current through a restart, an outage and a new code", async ({
  server,
  page,
  context,
}) => {
  const kitchen = await openKitchen(server);
  await page.clock.install();
  const nextRefresh = () => page.clock.runFor(15_000);
  await page.goto(`${server.url}/pos`);
  await enter(page, kitchen.posDisplayCode);
  await expect(page.getByText("No readings yet today.")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Nothing is overdue")).toBeVisible();

  await context.setOffline(true);
  await server.setClock("2027-03-01T11:16:00.000Z");
  await nextRefresh();
  await expect(page.getByRole("alert")).toContainText("may be out of date");
  await expect(page.getByText(/Last heard from the server 10:4\d/)).toBeVisible();

  await context.setOffline(false);
  await page.route("**/board?*", (proxy) => proxy.fulfill({ status: 404 }), { times: 1 });
  const overdue = page.getByRole("region", { name: "Overdue", exact: true });
  await expect
    .poll(() => nextRefresh().then(() => overdue.allTextContents()))
    .toEqual([expect.stringContaining("Hot line · 11:00")]);
  await expect(page.getByRole("alert")).toBeHidden();

  await kitchen.manager.api.replaceDisplayCode({ params: { id: kitchen.id } });
  await nextRefresh();
  await expect(page.getByLabel("Display code")).toBeVisible();
  await expect(page.getByText("Test Kitchen")).toBeHidden();
});
