import { fromByteArray, toByteArray } from "base64-js";
import { BleErrorCode, type Characteristic, type Device } from "react-native-ble-plx";
import type { GattAddress, GattConnection } from "../bluetooth.ts";

async function discover(device: Device): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

export async function openGattConnection(device: Device): Promise<GattConnection> {
  async function disconnect(): Promise<void> {
    await Promise.allSettled([device.cancelConnection()]);
  }

  const characteristics = await discover(device).catch(async (error: unknown) => {
    await disconnect();
    throw error;
  });
  const lossListeners = new Set<() => void>();

  function find({ service, characteristic }: GattAddress): Characteristic | undefined {
    return characteristics.find(
      (one) => one.serviceUUID === service && one.uuid === characteristic,
    );
  }

  function get(address: GattAddress): Characteristic {
    const found = find(address);
    if (!found) throw new Error(`The device has no characteristic ${address.characteristic}`);
    return found;
  }

  /** One lost link is reported by the device and by each of its monitors. */
  function reportLoss(): void {
    const listeners = [...lossListeners];
    lossListeners.clear();
    listeners.forEach((listener) => listener());
  }

  return {
    disconnect,
    has: (address) => find(address) !== undefined,
    async read(address) {
      const characteristic = get(address);
      const value = characteristic.isReadable ? (await characteristic.read()).value : null;
      return toByteArray(value ?? "");
    },
    async write(address, value) {
      const characteristic = get(address);
      await (characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(fromByteArray(value))
        : characteristic.writeWithoutResponse(fromByteArray(value)));
    },
    subscribe(address, listener) {
      const characteristic = get(address);
      if (!characteristic.isNotifiable && !characteristic.isIndicatable) return () => {};
      // The library goes on calling back after remove(), until the native side has answered.
      let subscribed = true;
      const subscription = characteristic.monitor((error, update) => {
        if (!subscribed) return;
        if (update) listener(toByteArray(update.value ?? ""));
        else if (error?.errorCode !== BleErrorCode.OperationCancelled) reportLoss();
      });
      return () => {
        subscribed = false;
        subscription.remove();
      };
    },
    onDisconnect(listener) {
      lossListeners.add(listener);
      const subscription = device.onDisconnected(reportLoss);
      return () => {
        lossListeners.delete(listener);
        subscription.remove();
      };
    },
  };
}
