import { SECOND_MS, serialSchema } from "@holdline/core";
import type { Bluetooth, GattAddress, GattConnection } from "#platform/bluetooth.ts";
import { GATT } from "./gatt.ts";
import { parseBattery, parseText } from "./packets.ts";
import { PROFILES, type Profile } from "./profiles.ts";

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;

/** A thermometer that is connected and has said what it is. */
export type Device = {
  connection: GattConnection;
  profile: Profile;
  serial: string;
  battery: number | null;
  /** 0 when it measures only on demand, or doesn't say. */
  intervalMs: number;
};

export async function openDevice(bluetooth: Bluetooth, peripheralId: string): Promise<Device> {
  const connection = await bluetooth.connect(peripheralId, CONNECT_TIMEOUT_MS);
  const read = async (address: GattAddress): Promise<Uint8Array> =>
    connection.has(address) ? connection.read(address) : new Uint8Array();

  try {
    const profile = PROFILES.find(({ sensor }) => connection.has(sensor));
    if (!profile) throw new Error("The device speaks neither thermometer profile");
    const serial = serialSchema.safeParse(parseText(await read(GATT.serial)));
    const battery = parseBattery(await read(GATT.battery));
    const interval = profile.interval.parse(await read(profile.interval.address));
    return {
      connection,
      profile,
      // One that has no serial number is known by its address.
      serial: serial.data ?? peripheralId,
      battery: battery.ok ? battery.value : null,
      intervalMs: interval.ok ? interval.value * SECOND_MS : 0,
    };
  } catch (error) {
    await connection.disconnect();
    throw error;
  }
}
