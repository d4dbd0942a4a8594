import type { Advertisement, GattAddress } from "@holdline/app/src/platform/bluetooth.ts";
import { GATT } from "@holdline/app/src/services/thermometer/gatt.ts";

export type Packet = [GattAddress, Uint8Array];

/** The bytes that one kind of thermometer puts on the air. */
export type Firmware = {
  advertise(serial: string, battery: number): Omit<Advertisement, "peripheralId">;
  /** What it has besides battery and serial, with the value that reading each gives. */
  characteristics(intervalSeconds: number): Packet[];
  sample(tempF: number, atMs: number): Packet;
  sensorError: Packet;
  /** Whether a sample carries its time, so that one sent twice can be told from a new one. */
  stampsSamples: boolean;
  beforeButtonSample: Packet[];
  isMeasureCommand(packet: Packet): boolean;
};

const celsiusOf = (tempF: number): number => ((tempF - 32) * 5) / 9;

const health: Firmware = {
  advertise: (serial, battery) => ({
    name: `Health Thermometer ${serial.slice(-4)}`,
    rssi: -74,
    serviceUuids: [GATT.measurement.service],
    serviceData: { [GATT.battery.service]: Uint8Array.of(battery) },
    manufacturerData: null,
  }),
  characteristics: (intervalSeconds) => [
    [GATT.measurement, new Uint8Array()],
    [GATT.interval, Uint8Array.of(intervalSeconds, 0)],
  ],
  sample(tempF, atMs) {
    const at = new Date(atMs);
    const bytes = new Uint8Array(12);
    const view = new DataView(bytes.buffer);
    const celsiusWithTime = 0b010;
    view.setUint8(0, celsiusWithTime);
    view.setInt32(1, Math.round(celsiusOf(tempF) * 100), true);
    view.setInt8(4, -2);
    view.setUint16(5, at.getUTCFullYear(), true);
    bytes.set([at.getUTCMonth() + 1, at.getUTCDate()], 7);
    bytes.set([at.getUTCHours(), at.getUTCMinutes(), at.getUTCSeconds()], 9);
    return [GATT.measurement, bytes];
  },
  sensorError: [GATT.measurement, Uint8Array.of(0x00, 0xff, 0xff, 0x7f, 0x00)],
  stampsSamples: true,
  beforeButtonSample: [],
  isMeasureCommand: () => false,
};

const blueTherm: Firmware = {
  advertise: (serial) => ({
    name: `${serial} RayTemp Blue`,
    rssi: -52,
    serviceUuids: [],
    serviceData: {},
    manufacturerData: Uint8Array.of(0x76, 0x03),
  }),
  characteristics: (intervalSeconds) => [
    [GATT.blueThermSensor, new Uint8Array(4)],
    [GATT.blueThermCommand, new Uint8Array(2)],
    [GATT.blueThermSettings, Uint8Array.of(1, intervalSeconds, 0, 10, 0, 0, 3, 95)],
  ],
  sample(tempF) {
    const bytes = new Uint8Array(4);
    new DataView(bytes.buffer).setFloat32(0, celsiusOf(tempF), true);
    return [GATT.blueThermSensor, bytes];
  },
  sensorError: [GATT.blueThermSensor, Uint8Array.of(0xff, 0xff, 0xff, 0xff)],
  stampsSamples: false,
  beforeButtonSample: [[GATT.blueThermCommand, Uint8Array.of(1, 0)]],
  isMeasureCommand: ([{ characteristic }, bytes]) =>
    characteristic === GATT.blueThermCommand.characteristic && bytes.join() === "16,0",
};

export const FIRMWARE = { blueTherm, health };
