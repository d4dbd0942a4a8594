import { toInstant } from "@holdline/core";
import { FIRMWARE } from "@holdline/dev/bluetooth/firmware.ts";
import {
  createSimulatedBluetooth,
  createSimulatedThermometer,
} from "@holdline/dev/bluetooth/index.ts";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createThermometer, isBatteryLow } from "./index.ts";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

const system = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  onActiveChange: () => () => {},
};

function phoneWith(devices, secrets = new Map()) {
  const bluetooth = createSimulatedBluetooth(devices);
  const recordPairing = vi.fn(async () => {});
  const keychain = {
    get: async (key) => secrets.get(key) ?? null,
    set: async (key, value) => void secrets.set(key, value),
    remove: async (key) => void secrets.delete(key),
  };
  const thermometer = createThermometer({
    platform: { bluetooth, keychain, system },
    clock: { now: () => toInstant(Date.now()) },
    recordPairing,
  });
  async function capture() {
    const outcome = thermometer.measure().catch((error) => error.reason);
    await pass(4000);
    return outcome;
  }
  return {
    thermometer,
    bluetooth,
    recordPairing,
    secrets,
    capture,
    state: thermometer.store.getState,
  };
}

async function paired(profile, options = {}) {
  const device = createSimulatedThermometer({ profile, serial: "26010042", system, ...options });
  const phone = phoneWith([device]);
  await phone.thermometer.start();
  await phone.thermometer.pair(device.peripheralId);
  return { ...phone, device };
}

describe.each(["blueTherm", "health"])("%s", (profile) => {
  test("a capture gives what it measures now, never what it had in memory", async () => {
    const { device, capture, state, recordPairing } = await paired(profile);
    device.store.setState({ tempF: 135 });
    await pass(0);
    expect(state()).toMatchObject({ status: "connected", liveF: null });
    expect(await capture()).toMatchObject({ tempF: 135, serial: "26010042" });
    device.store.setState({ tempF: -0.4 });
    expect(await capture()).toMatchObject({ tempF: -0.4 });
    expect(recordPairing.mock.calls).toEqual([["26010042"]]);
  });

  test.each(["sensor_error", "stuck"])("%s counts as disconnected until it ends", async (fault) => {
    const { device, capture, state } = await paired(profile);
    await pass(2000);
    device.store.setState({ fault });
    await pass(6000);
    expect(state()).toMatchObject({ status: "disconnected", faulty: true, liveF: null });
    expect(await capture()).toBe("no_reading");

    device.store.setState({ fault: "none" });
    await pass(1000);
    expect(state()).toMatchObject({ status: "connected", faulty: false, liveF: 150 });
  });

  test("it reconnects by itself", async () => {
    const { device, capture, state } = await paired(profile);
    device.store.setState({ powered: false });
    expect(await capture()).toBe("disconnected");
    await pass(600_000);
    expect(state().status).toBe("disconnected");
    device.store.setState({ powered: true });
    await pass(8000);
    expect(state().status).toBe("connected");
  });

  test("its button captures the value at the press, once", async () => {
    const { device, thermometer, capture } = await paired(profile, { intervalSeconds: 0 });
    const onButton = vi.fn();
    thermometer.onButton(onButton);
    await pass(5000);
    device.pressButton();
    await pass(0);
    device.store.setState({ tempF: 70 });
    expect(onButton).toHaveBeenCalledOnce();
    expect(await thermometer.measure()).toMatchObject({ tempF: 150 });
    expect((await capture()).tempF).not.toBe(150);
  });

  test("a stream is not taken for button presses", async () => {
    const { thermometer, state } = await paired(profile, { intervalSeconds: 4 });
    const onButton = vi.fn();
    thermometer.onButton(onButton);
    await pass(20_000);
    expect(onButton).not.toHaveBeenCalled();
    expect(state()).toMatchObject({ status: "connected", liveF: 150 });
  });
});

test("stored readings played back after connecting are not taken", async () => {
  const { device, thermometer } = await paired("health", { intervalSeconds: 0 });
  const outcome = thermometer.measure().catch((error) => error.reason);
  const storedAt = Date.now() - 600_000;
  for (let second = 0; second < 40; second++) {
    device.send(FIRMWARE.health.sample(170, storedAt + second * 1000));
    await pass(100);
  }
  expect(await outcome).toBe("no_reading");
});

test("a reading that was held back is not taken", async () => {
  const { device, state } = await paired("health", { intervalSeconds: 0 });
  await pass(5000);
  device.pressButton();
  await pass(60_000);
  device.send(FIRMWARE.health.sample(170, Date.now() - 30_000));
  await pass(0);
  expect(state().liveF).toBeNull();
});

test("a disconnect ends the capture that was waiting", async () => {
  const { device, thermometer } = await paired("health", { intervalSeconds: 0 });
  const outcome = thermometer.measure().catch((error) => error.reason);
  await pass(100);
  device.store.setState({ powered: false });
  expect(await outcome).toBe("disconnected");
});

test("a scan lists signal and battery, and drops what has gone quiet", async () => {
  const infrared = createSimulatedThermometer({ profile: "blueTherm", serial: "1", system });
  const standard = createSimulatedThermometer({ profile: "health", serial: "2", system });
  standard.store.setState({ battery: 9 });
  const { thermometer, state } = phoneWith([infrared, standard]);
  thermometer.scan();
  await pass(0);
  expect(state().nearby).toMatchObject([
    { name: "1 RayTemp Blue", rssi: -52, battery: 82 },
    { rssi: -74, battery: 9 },
  ]);
  infrared.store.setState({ powered: false });
  await pass(13_000);
  expect(state().nearby).toMatchObject([{ battery: 9 }]);
});

test("the battery is low under 15%", async () => {
  const { device, state } = await paired("blueTherm");
  for (const [battery, low] of [
    [15, false],
    [14, true],
    [0, true],
  ]) {
    device.store.setState({ battery });
    await pass(0);
    expect(isBatteryLow(state().battery)).toBe(low);
  }
});

test("Bluetooth coming back on restores the connection", async () => {
  const { bluetooth, state } = await paired("blueTherm");
  bluetooth.store.setState({ state: "off" });
  await pass(5000);
  expect(state()).toMatchObject({ status: "disconnected", bluetooth: "off" });
  bluetooth.store.setState({ state: "on" });
  await pass(0);
  expect(state().status).toBe("connected");
});

test("starting again keeps the connection", async () => {
  const { thermometer, state } = await paired("blueTherm", { intervalSeconds: 0 });
  await thermometer.start();
  expect(state()).toMatchObject({ status: "connected", battery: 82 });
});

describe("after a restart", () => {
  async function restart(before, device) {
    await before.thermometer.stop();
    const phone = phoneWith([device], before.secrets);
    await phone.thermometer.start();
    await pass(0);
    return phone;
  }

  test("the pairing holds", async () => {
    const before = await paired("blueTherm");
    const { capture, recordPairing } = await restart(before, before.device);
    expect(await capture()).toMatchObject({ serial: "26010042" });
    expect(recordPairing).not.toHaveBeenCalled();
  });

  test("a forgotten thermometer stays forgotten", async () => {
    const before = await paired("blueTherm");
    await before.thermometer.forget();
    expect((await restart(before, before.device)).state().status).toBe("unpaired");
  });

  test("another serial at the same address is refused", async () => {
    const before = await paired("blueTherm");
    const { peripheralId } = before.device;
    const other = createSimulatedThermometer({
      profile: "blueTherm",
      serial: "9",
      system,
      peripheralId,
    });
    expect(await (await restart(before, other)).capture()).toBe("disconnected");
  });
});
