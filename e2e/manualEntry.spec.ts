import { addMember, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH, crewOn, expectOnServer } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH } });

test("acceptance 5: a manual reading is flagged, and its author can't approve it", async ({
  server,
  openPhone,
}) => {
  const restaurant = await openRestaurant(server);
  const phone = await openPhone();
  const { page } = phone;
  const { tap, button, card, text } = crewOn(phone);
  await phone.signIn(restaurant.manager);
  await tap("Start session");

  await tap("Manual entry");
  await page.getByRole("textbox", { name: "Temperature" }).fill("150");
  await tap("Save reading");
  await expect(text("Choose one.")).toBeVisible();
  await page.getByRole("radio", { name: "Battery dead" }).click();
  await tap("Save reading");
  await expect(card).toContainText(/150\.0\s°F.*Manual.*Awaiting approval/);
  await expectOnServer(restaurant).toMatchObject([
    { tempF: 150, source: "manual", manualReason: "battery_dead", awaitsApproval: true },
  ]);

  await tap("Finish");
  await tap("Submit");
  await tap(/^11:00\sAM Done/);
  await tap(/^Chicken.*Awaiting approval/);
  await expect(text("another manager must approve it")).toBeVisible();
  await expect(button("Approve")).toBeHidden();

  const otherPhone = await openPhone();
  const other = crewOn(otherPhone);
  await otherPhone.signIn(await addMember(restaurant, "manager"));
  await other.tap(/^11:00\sAM Done/);
  await other.tap(/^Chicken/);
  await other.tap("Approve");
  await expectOnServer(restaurant).toMatchObject([{ awaitsApproval: false }]);
});

test("a frozen delivery is typed with the sign key, a decimal comma and the other unit", async ({
  server,
  openPhone,
}) => {
  const products = ["Patties", "Fries"].map((name) => ({ name, holding: "frozen" as const }));
  const restaurant = await openRestaurant(server, {
    areas: [{ name: "Back door", type: "receiving", products, timesOfDay: [] }],
  });
  const phone = await openPhone();
  const { page } = phone;
  const { tap, card, text } = crewOn(phone);
  const degrees = page.getByRole("textbox", { name: "Temperature" });
  await phone.signIn(restaurant.manager);
  await tap("Extra check");
  await tap("Manual entry");
  await tap("Fries");

  await degrees.fill("cold");
  await page.getByRole("radio", { name: "Other" }).click();
  await tap("Save reading");
  await expect(text("Enter a temperature, like 38.5.")).toBeVisible();
  await expect(text("Fill this in.")).toBeVisible();
  await degrees.fill("1850");
  await expect(text(/from −40\.0\s°F to 500\.0\s°F/)).toBeVisible();

  await degrees.fill("18,5");
  await tap("Switch between plus and minus");
  await page.getByRole("radio", { name: "°C" }).click();
  await page.getByRole("textbox", { name: "What happened?" }).fill("Left in the van");
  await tap("Save reading");
  await expect(card).toContainText(/Fries.*−1\.3\s°F.*In range/);
  await expectOnServer(restaurant).toMatchObject([{ tempF: -1.3, manualNote: "Left in the van" }]);
});
