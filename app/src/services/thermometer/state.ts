import type { Instant } from "@holdline/core";
import type { BluetoothState } from "#platform/bluetooth.ts";

export type Measurement = { tempF: number; at: Instant; serial: string };

export type NearbyThermometer = {
  peripheralId: string;
  name: string | null;
  rssi: number | null;
  battery: number | null;
};

export type ThermometerState = {
  status: "unpaired" | "connecting" | "connected" | "disconnected";
  /** In reach, but giving nothing that could be logged. That counts as disconnected. */
  faulty: boolean;
  /** Null until it is first needed, since finding out asks for permission. */
  bluetooth: BluetoothState | null;
  paired: { serial: string; name: string | null } | null;
  liveF: number | null;
  battery: number | null;
  nearby: NearbyThermometer[];
};

export const INITIAL_STATE: ThermometerState = {
  status: "unpaired",
  faulty: false,
  bluetooth: null,
  paired: null,
  liveF: null,
  battery: null,
  nearby: [],
};

const LOW_BATTERY_PERCENT = 15;

export function isBatteryLow(battery: number | null): boolean {
  return battery !== null && battery < LOW_BATTERY_PERCENT;
}

export class ThermometerError extends Error {
  constructor(readonly reason: "disconnected" | "no_reading") {
    super(`Thermometer: ${reason}`);
  }
}
