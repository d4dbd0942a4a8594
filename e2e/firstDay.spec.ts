import { DEFAULT_MODEL_FOLDER } from "@holdline/server/features/recognition/model/files.ts";
import { fillIn, finishSheet, openTab } from "./support/gestures.ts";
import { expect, SERIALS, test } from "./support/index.ts";
import { crewOn } from "./support/kitchen.ts";

// A Monday, at 10:45 in Chicago.
test.use({ serverOptions: { now: "2027-03-01T16:45:00.000Z", modelFolder: DEFAULT_MODEL_FOLDER } });

test("acceptance 1: a new manager sets up the hot line, and Home shows its 11:00 session", async ({
  server,
  openPhone,
}) => {
  const login = { email: "first.day@holdline.test", password: "a test password" };
  const phone = await openPhone({ timezoneId: "America/Chicago" });
  const { page } = phone;
  const { tap, aimAt, capture, text, area } = crewOn(phone);

  await tap("Create an account");
  await fillIn(page, { "Your name": "Test Manager", Email: login.email, Password: login.password });
  await tap("Create account");
  await fillIn(page, { "Restaurant name": "Test Kitchen" });
  await tap("Continue");
  await expect(page.getByRole("dialog")).toContainText("135.0 °F or above");
  await tap("Confirm and create");

  await expect(text("No areas yet")).toBeVisible();
  await tap("Add area");
  await fillIn(page, { "Area name": "Hot line" });
  await page.getByRole("radio", { name: "Hot holding" }).click();
  await finishSheet(page);
  await tap("Add product");
  await fillIn(page, { "Product name": "Chicken drumsticks", Minimum: "135" });
  await finishSheet(page);
  await tap("Set schedule");
  await fillIn(page, { "Time 1": "11:00" });
  await finishSheet(page);
  await tap("Done");

  const sessions = area("Hot line").getByRole("button", { name: /\d:\d\d/ });
  await expect(sessions).toHaveText([/11:00\sAM.*Due/]);

  await test.step("they go on to submit it, and a second device shows the reading", async () => {
    await tap("Pair a thermometer");
    await tap(/RayTemp Blue/);
    await expect(text(`Serial number ${SERIALS.blueTherm}`)).toBeVisible();
    await tap("Back");

    await tap("Start session");
    await aimAt("poultry-leg");
    await capture(140);
    await tap("Confirm Chicken drumsticks");
    await tap("Finish");
    await tap("Submit");
    await expect(area("Hot line")).toContainText("Done");

    const office = await openPhone();
    await office.signIn(login);
    await openTab(office.page, "Logs");
    await expect(crewOn(office).button(/^Chicken.*140\.0\s°F/)).toBeVisible();
  });
});
