import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { expect, SERIALS, test } from "./support/index.ts";

async function openThermometerScreen(server, phone) {
  const { manager } = await openRestaurant(server);
  await phone.signIn(manager);
  await goToThermometer(phone.page);
  return phone;
}

async function goToThermometer(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Thermometer/ }).click();
}

test("either kind of thermometer pairs, and stays paired until it is unpaired", async ({
  server,
  openPhone,
}) => {
  const phone = await openThermometerScreen(server, await openPhone());
  const { page } = phone;

  await page.getByRole("button", { name: /RayTemp Blue Strong signal Battery 82%/ }).click();
  await expect(page.getByText(`Serial number ${SERIALS.blueTherm}`)).toBeVisible();
  await phone.setTemperature(-4.5);
  await expect(page.getByText("−4.5 °F").last()).toBeVisible();

  await page.getByRole("button", { name: /Health Thermometer.*Fair signal/ }).click();
  await expect(page.getByText(`Serial number ${SERIALS.health}`)).toBeVisible();

  await phone.launch();
  await goToThermometer(page);
  await expect(page.getByText(`Serial number ${SERIALS.health}`)).toBeVisible();
  await expect(page.getByText("−4.5 °F").last()).toBeVisible();

  await page.getByRole("button", { name: "Unpair" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Unpair" }).click();
  await expect(
    page.getByRole("group", { name: "Nearby thermometers" }).getByRole("button"),
  ).toHaveCount(2);
});

test("the screen explains a low battery, a faulty sensor and denied Bluetooth", async ({
  server,
  openPhone,
}) => {
  const { page, controls } = await openThermometerScreen(server, await openPhone({ paired: true }));

  await controls.setThermometer({ battery: 14 });
  await expect(page.getByText("The battery is low. Change it")).toBeVisible();

  await controls.setThermometer({ fault: "sensor_error" });
  await expect(page.getByRole("alert")).toContainText("It isn’t sending temperatures");
  await expect(page.getByRole("button", { name: "Reconnect" })).toBeVisible();

  await controls.setThermometer({ fault: "none" });
  await controls.setBluetooth("denied");
  await expect(page.getByText("Bluetooth access is off").last()).toBeVisible();
  await page.getByRole("button", { name: "Open Settings" }).click();
  expect((await controls.status()).settingsOpened).toBe(1);

  await controls.setBluetooth("on");
  await expect(page.getByText("150.0 °F").last()).toBeVisible();
});
