import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { openTab, press } from "./support/gestures.ts";
import { expect, SERIALS, test } from "./support/index.ts";

async function openThermometerScreen(server, phone) {
  const { manager } = await openRestaurant(server);
  await phone.signIn(manager);
  await goToThermometer(phone.page);
  return phone;
}

async function goToThermometer(page) {
  await openTab(page, "Settings");
  await press(page, /^Thermometer/);
}

test("either kind of thermometer pairs, and stays paired until it is unpaired", async ({
  server,
  openPhone,
}) => {
  const phone = await openThermometerScreen(server, await openPhone());
  const { page } = phone;

  await press(page, /RayTemp Blue Strong signal Battery 82%/);
  await expect(page.getByText(`Serial number ${SERIALS.blueTherm}`)).toBeVisible();
  await phone.setTemperature(-4.5);
  await expect(page.getByText("−4.5 °F").last()).toBeVisible();

  await press(page, /Health Thermometer.*Fair signal/);
  await expect(page.getByText(`Serial number ${SERIALS.health}`)).toBeVisible();

  await phone.launch();
  await goToThermometer(page);
  await expect(page.getByText(`Serial number ${SERIALS.health}`)).toBeVisible();
  await expect(page.getByText("−4.5 °F").last()).toBeVisible();

  await press(page, "Unpair");
  await press(page.getByRole("dialog"), "Unpair");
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
  await press(page, "Open Settings");
  expect((await controls.status()).settingsOpened).toBe(1);

  await controls.setBluetooth("on");
  await expect(page.getByText("150.0 °F").last()).toBeVisible();
});
