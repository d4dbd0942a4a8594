import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { fillIn, finishSheet, openTab, press } from "./support/gestures.ts";
import { expect, test } from "./support/index.ts";
import { BEFORE_LUNCH } from "./support/kitchen.ts";

test.use({ serverOptions: { now: BEFORE_LUNCH } });

test("acceptance 9: a Spanish phone speaks Spanish, in the restaurant's unit", async ({
  server,
  openPhone,
}) => {
  const { manager } = await openRestaurant(server, { unit: "F" });
  const phone = await openPhone({ locale: "es-ES" });
  const { page } = phone;
  await expect(page.getByRole("button", { name: "Iniciar sesión" })).toBeVisible();
  await phone.signIn(manager);

  await openTab(page, "Ajustes");
  await press(page, /^Configuración/);
  await press(page, /^Hot line/);
  await expect(page.getByRole("button", { name: /^Chicken/ })).toContainText("135,0 °F o más");

  await press(page, "Atrás");
  await press(page, /^Test Kitchen/);
  await page.getByRole("radio", { name: "°C" }).click();
  await finishSheet(page, "Guardar");
  await press(page, /^Hot line/);
  await expect(page.getByRole("button", { name: /^Chicken/ })).toContainText("57,2 °C o más");
});

test("a manager edits, reorders, archives and restores", async ({ server, openPhone }) => {
  const restaurant = await openRestaurant(server, { areas: [{ products: ["Chicken", "Fries"] }] });
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(restaurant.manager);
  await openTab(page, "Settings");
  await press(page, /^Setup/);

  await press(page, /^Closed dates/);
  await fillIn(page, { "Date to close": "2027-12-25" });
  await press(page, "Add");
  await expect(page.getByText("December 25, 2027")).toBeVisible();
  await finishSheet(page, "Close");

  await press(page, /^Reheat or discard/);
  await fillIn(page, { "Reheat to": "170", "Re-temp within": "90" });
  await finishSheet(page);

  await press(page, /^Hot line/);
  await press(page, /^11:00/);
  await press(page, "Add a time");
  await page.getByRole("checkbox", { name: "Sun" }).click();
  await finishSheet(page);

  await press(page, "Reorder");
  await press(page, "Move Fries up");
  await finishSheet(page);

  await press(page, /^Fries/);
  await fillIn(page, { Minimum: "140,5" });
  await page.getByRole("radio", { name: "Discard" }).click();
  await finishSheet(page);

  await press(page, "Edit area");
  await press(page, "Archive area");
  await finishSheet(page, "Archive");
  await press(page, "Archived");
  await finishSheet(page, "Restore");

  const setup = await restaurant.manager.api.getSetup({ params: { id: restaurant.id } });
  const [fries, chicken] = [restaurant.product("Fries").id, restaurant.product("Chicken").id];
  const rule = (kind) => setup.rules.find((one) => one.kind === kind);
  expect(setup).toMatchObject({
    closedDates: ["2027-12-25"],
    areas: [
      {
        active: true,
        productIds: [fries, chicken],
        schedule: { timesOfDay: ["11:00", "13:00"], weekdays: [1, 2, 3, 4, 5, 6] },
      },
    ],
    products: [{ minF: 135 }, { id: fries, minF: 140.5, correctiveRuleId: rule("discard").id }],
  });
  expect(rule("reheat")).toMatchObject({ reheatToF: 170, reTempWithinMin: 90 });

  await test.step("a second area takes products in one go, and the first one's times", async () => {
    await press(page, "Add area");
    await fillIn(page, { "Area name": "hot-line" });
    await page.getByRole("radio", { name: "Cold holding" }).click();
    await press(page, "Save");
    await expect(page.getByRole("alert")).toHaveText("Another area has this name.");
    await fillIn(page, { "Area name": "Walk-in" });
    await finishSheet(page);

    await press(page, "Add product");
    await fillIn(page, { "Product name": "Milk" });
    await page.getByRole("checkbox", { name: "Add another" }).click();
    await press(page, "Save");
    await expect(page.getByLabel("Product name")).toBeEmpty();
    await page.keyboard.type("Eggs\n\n\n");
    await expect(page.getByText("Added Eggs")).toBeVisible();
    await finishSheet(page, "Close");

    await press(page, "Set schedule");
    await finishSheet(page);
    await expect(page.getByText(/^11:00.AM, 1:00.PM$/)).toBeVisible();
  });
});

test("what was typed outlives a failed save and a stray tap on Close", async ({
  server,
  openPhone,
}) => {
  const { manager } = await openRestaurant(server, { areas: [] });
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(manager);
  await press(page, "Add area");
  await fillIn(page, { "Area name": "Walk-in" });
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("Choose one.");
  await page.getByRole("radio", { name: "Cold holding" }).click();

  await phone.setAirplaneMode(true);
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toContainText("Can’t reach the server");
  await press(page, "Close");
  await press(page, "Keep editing");

  await phone.setAirplaneMode(false);
  await finishSheet(page);
  await expect(page.getByRole("heading", { name: "Walk-in" })).toBeVisible();
});
