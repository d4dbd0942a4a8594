import type { Cancel } from "./system.ts";

export type BluetoothState = "on" | "off" | "denied" | "unsupported";

export type Advertisement = {
  peripheralId: string;
  name: string | null;
  rssi: number | null;
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
  manufacturerData: Uint8Array | null;
};

/** Both are full, lower-case UUIDs. */
export type GattAddress = { service: string; characteristic: string };

export type GattConnection = {
  has(address: GattAddress): boolean;
  /** Empty where the characteristic only notifies. */
  read(address: GattAddress): Promise<Uint8Array>;
  write(address: GattAddress, value: Uint8Array): Promise<void>;
  subscribe(address: GattAddress, listener: (value: Uint8Array) => void): Cancel;
  onDisconnect(listener: () => void): Cancel;
  /** Never rejects: a link that has already dropped is as good as closed. */
  disconnect(): Promise<void>;
};

export type Bluetooth = {
  /** Asks for permission the first time. */
  prepare(): Promise<BluetoothState>;
  onStateChange(listener: (state: BluetoothState) => void): Cancel;
  scan(listener: (advertisement: Advertisement) => void): Cancel;
  connect(peripheralId: string, timeoutMs: number): Promise<GattConnection>;
};
