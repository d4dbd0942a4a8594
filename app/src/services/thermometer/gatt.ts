import type { GattAddress } from "#platform/bluetooth.ts";

function standard(service: string, characteristic: string): GattAddress {
  const uuid = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;
  return { service: uuid(service), characteristic: uuid(characteristic) };
}

function blueTherm(characteristic: string): GattAddress {
  const uuid = (ending: string): string => `45544942-4c55-4554-4845-524db87a${ending}`;
  return { service: uuid("d700"), characteristic: uuid(characteristic) };
}

export const GATT = {
  battery: standard("180f", "2a19"),
  serial: standard("180a", "2a25"),
  measurement: standard("1809", "2a1c"),
  intermediate: standard("1809", "2a1e"),
  interval: standard("1809", "2a21"),
  blueThermSensor: blueTherm("d701"),
  blueThermCommand: blueTherm("d705"),
  blueThermSettings: blueTherm("d709"),
} satisfies Record<string, GattAddress>;
