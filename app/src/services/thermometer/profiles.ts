import type { Advertisement, GattAddress, GattConnection } from "#platform/bluetooth.ts";
import type { Cancel } from "#platform/system.ts";
import { GATT } from "./gatt.ts";
import {
  parseBlueThermEvent,
  parseBlueThermInterval,
  parseBlueThermSample,
  parseHealthSample,
  parseUint16,
  type Parsed,
  type Sample,
} from "./packets.ts";

export type ProfileListener = {
  sample(sample: Parsed<Sample>, byButton: boolean): void;
  /** A value still settling: fit to show, not to log. */
  preview(tempF: number): void;
  shutdown(): void;
};

type Peer = { connection: GattConnection; streams: boolean; now(): number };

export type Profile = {
  sensor: GattAddress;
  /** Where it says how many seconds pass between the samples that it sends unasked. */
  interval: { address: GattAddress; parse(bytes: Uint8Array): Parsed<number> };
  isAdvertisedBy(advertisement: Advertisement): boolean;
  listen(peer: Peer, listener: ProfileListener): Cancel[];
  requestSample(connection: GattConnection): Promise<void>;
};

/** The profile has no button event: a sample that breaks this much silence is taken as a press. */
const PRESS_AFTER_SILENCE_MS = 3000;

const healthThermometer: Profile = {
  sensor: GATT.measurement,
  interval: { address: GATT.interval, parse: parseUint16 },
  isAdvertisedBy: ({ serviceUuids }) => serviceUuids.includes(GATT.measurement.service),
  listen({ connection, streams, now }, listener) {
    let heardAt = now();
    const measurements = connection.subscribe(GATT.measurement, (bytes) => {
      const silence = now() - heardAt;
      heardAt = now();
      listener.sample(parseHealthSample(bytes), !streams && silence >= PRESS_AFTER_SILENCE_MS);
    });
    if (!connection.has(GATT.intermediate)) return [measurements];
    const previews = connection.subscribe(GATT.intermediate, (bytes) => {
      const sample = parseHealthSample(bytes);
      if (sample.ok) listener.preview(sample.value.tempF);
    });
    return [measurements, previews];
  },
  // It has no such command, so the next sample that it sends has to do.
  requestSample: () => Promise.resolve(),
};

const ETI_COMPANY_ID = 0x0376;
const MEASURE_COMMAND = Uint8Array.of(0x10, 0x00);

const blueTherm: Profile = {
  sensor: GATT.blueThermSensor,
  interval: { address: GATT.blueThermSettings, parse: parseBlueThermInterval },
  isAdvertisedBy({ manufacturerData }) {
    const company = parseUint16(manufacturerData ?? new Uint8Array());
    return company.ok && company.value === ETI_COMPANY_ID;
  },
  listen({ connection }, listener) {
    // A press is announced first, and its sample follows.
    let pressed = false;
    return [
      connection.subscribe(GATT.blueThermCommand, (bytes) => {
        const event = parseBlueThermEvent(bytes);
        if (event.ok && event.value === "button") pressed = true;
        if (event.ok && event.value === "shutdown") listener.shutdown();
      }),
      connection.subscribe(GATT.blueThermSensor, (bytes) => {
        const byButton = pressed;
        pressed = false;
        listener.sample(parseBlueThermSample(bytes), byButton);
      }),
    ];
  },
  requestSample: (connection) => connection.write(GATT.blueThermCommand, MEASURE_COMMAND),
};

export const PROFILES = [blueTherm, healthThermometer];
