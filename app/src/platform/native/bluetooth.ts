import { toByteArray } from "base64-js";
import { PermissionsAndroid, Platform, type Permission } from "react-native";
import { BleManager, ScanMode, State, type Device } from "react-native-ble-plx";
import type { Advertisement, Bluetooth, BluetoothState } from "../bluetooth.ts";
import { openGattConnection } from "./gattConnection.ts";
import { isAndroid12OrLater } from "./system.ts";

/** Null while the system has yet to say. */
const STATES: Record<State, BluetoothState | null> = {
  [State.Unknown]: null,
  [State.Resetting]: null,
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "denied",
  [State.PoweredOff]: "off",
  [State.PoweredOn]: "on",
};

function androidPermissions(): Permission[] {
  if (Platform.OS !== "android") return [];
  return isAndroid12OrLater
    ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
    : ["android.permission.ACCESS_FINE_LOCATION"];
}

function toAdvertisement(device: Device): Advertisement {
  const serviceData = Object.entries(device.serviceData ?? {});
  return {
    peripheralId: device.id,
    name: device.localName ?? device.name,
    rssi: device.rssi,
    serviceUuids: device.serviceUUIDs ?? [],
    serviceData: Object.fromEntries(serviceData.map(([uuid, data]) => [uuid, toByteArray(data)])),
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : null,
  };
}

export function createBluetooth(): Bluetooth {
  const stateListeners = new Set<(state: BluetoothState) => void>();
  let started: BleManager | undefined;
  let asked: Promise<unknown> | undefined;

  /** iOS asks for permission as soon as a manager exists, so none does until one is needed. */
  function manager(): BleManager {
    if (started) return started;
    started = new BleManager({});
    started.onStateChange((native) => {
      const state = STATES[native];
      if (state) stateListeners.forEach((listener) => listener(state));
    });
    return started;
  }

  async function isPermitted(): Promise<boolean> {
    const permissions = androidPermissions();
    if (permissions.length === 0) return true;
    await (asked ??= PermissionsAndroid.requestMultiple(permissions));
    const granted = await Promise.all(permissions.map((one) => PermissionsAndroid.check(one)));
    return granted.every(Boolean);
  }

  return {
    async prepare() {
      if (!(await isPermitted())) return "denied";
      return new Promise((resolve) => {
        const subscription = manager().onStateChange((native) => {
          const state = STATES[native];
          if (!state) return;
          subscription.remove();
          resolve(state);
        }, true);
      });
    },
    onStateChange(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    scan(listener) {
      // Unfiltered, because a BlueTherm thermometer advertises no service.
      const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
      void manager().startDeviceScan(null, options, (_error, device) => {
        if (device) listener(toAdvertisement(device));
      });
      return () => void manager().stopDeviceScan();
    },
    connect: async (peripheralId, timeout) =>
      openGattConnection(await manager().connectToDevice(peripheralId, { timeout })),
  };
}
