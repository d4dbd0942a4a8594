import { DEMO_PEOPLE } from "@holdline/dev/demo/logins.ts";
import { servePanel } from "@holdline/dev/panel/server.ts";
import { openRestaurant, signUp } from "@holdline/dev/server/fixtures.ts";
import { serveWebBuild } from "@holdline/dev/web/serve.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH } from "./support/kitchen.ts";
import { signInOn } from "./support/Phone.ts";

test.use({
  serverOptions: { now: BEFORE_LUNCH },
  viewport: { width: 1440, height: 900 },
});

test("the dev panel works two phones apart, moves the clock, and resets", async ({
  server,
  appUrl,
  page,
}) => {
  const { manager } = await openRestaurant(server, {
    manager: await signUp(server, DEMO_PEOPLE.manager),
  });
  const secondOrigin = await serveWebBuild();
  let demo = 1;
  const panel = await servePanel({
    port: 0,
    reset: async () => void demo++,
    session: () => ({
      apiUrl: server.url,
      timezone: "UTC",
      phoneUrls: [appUrl, secondOrigin.url].map(
        (url) => `${url}/?api=${server.url}&demo=${demo}&paired`,
      ),
    }),
  });
  const [first, second] = [1, 2].map((number) => page.frameLocator(`[title="Phone ${number}"]`));
  const click = (name) =>
    page.getByRole("complementary").getByRole("button", { name }).first().click();

  await page.goto(panel.url);
  await signInOn(first, manager);
  await page.getByRole("switch", { name: "Second phone" }).click();
  await click("Phone 2");
  await click(manager.name);

  await click("Disconnect");
  await expect(second.getByText("Thermometer disconnected")).toBeVisible();
  await expect(first.getByText("Thermometer connected")).toBeVisible();

  await click("+1 h");
  await click(/session missed/);
  await expect(second.getByRole("button", { name: "Manual entry" })).toBeVisible();

  page.once("dialog", (dialog) => dialog.accept());
  await click("Reset demo");
  await expect(first.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  panel.stop();
  secondOrigin.stop();
});
