import type { Advertisement, GattConnection } from "@holdline/app/src/platform/bluetooth.ts";
import type { Cancel, System } from "@holdline/app/src/platform/system.ts";
import { GATT } from "@holdline/app/src/services/thermometer/gatt.ts";
import { createStore, type StoreApi } from "zustand/vanilla";
import { FIRMWARE, type Packet } from "./firmware.ts";

export type ThermometerDials = {
  tempF: number;
  battery: number;
  powered: boolean;
  /** A stuck one measures no more: it repeats its last stamped sample, or falls silent. */
  fault: "none" | "sensor_error" | "stuck";
};

export type SimulatedThermometer = {
  peripheralId: string;
  serial: string;
  name: string | null;
  store: StoreApi<ThermometerDials>;
  pressButton(): void;
  /** Puts any bytes on the air, as faulty firmware might. */
  send(packet: Packet): void;
  advertise(listener: (advertisement: Advertisement) => void): Cancel;
  accept(): GattConnection;
  dropConnection(): void;
};

type Options = {
  profile: keyof typeof FIRMWARE;
  serial: string;
  system: Pick<System, "now" | "after">;
  /** 0 makes it measure only on demand. */
  intervalSeconds?: number;
  peripheralId?: string;
};

const ADVERTISE_EVERY_MS = 1000;
/** What is in its memory from earlier use, which it sends to each new subscriber. */
const LEFTOVER = { tempF: 72.5, ageMs: 3_600_000 };

export function createSimulatedThermometer(options: Options): SimulatedThermometer {
  const { serial, system, intervalSeconds = 1, peripheralId = `simulated-${serial}` } = options;
  const firmware = FIRMWARE[options.profile];
  const store = createStore<ThermometerDials>(() => ({
    tempF: 150,
    battery: 82,
    powered: true,
    fault: "none",
  }));
  const subscribers = new Map<string, (value: Uint8Array) => void>();
  const disconnectListeners = new Set<() => void>();
  let lastSample = firmware.sample(LEFTOVER.tempF, system.now() - LEFTOVER.ageMs);
  let stopStreaming: Cancel | undefined;
  let connected = false;

  function every(ms: number, run: () => void): Cancel {
    let cancel = system.after(ms, function tick() {
      cancel = system.after(ms, tick);
      run();
    });
    return () => cancel();
  }

  function send([{ characteristic }, bytes]: Packet): void {
    queueMicrotask(() => subscribers.get(characteristic)?.(bytes));
  }

  function measure(): void {
    const { tempF, fault } = store.getState();
    if (fault === "sensor_error") return send(firmware.sensorError);
    if (fault === "none") lastSample = firmware.sample(tempF, system.now());
    if (fault === "none" || firmware.stampsSamples) send(lastSample);
  }

  function valueOf(characteristic: string): Uint8Array | undefined {
    const table: Packet[] = [
      [GATT.serial, new TextEncoder().encode(serial)],
      [GATT.battery, Uint8Array.of(store.getState().battery)],
      ...firmware.characteristics(intervalSeconds),
    ];
    return table.find(([address]) => address.characteristic === characteristic)?.[1];
  }

  function dropConnection(): void {
    connected = false;
    stopStreaming?.();
    subscribers.clear();
    const listeners = [...disconnectListeners];
    disconnectListeners.clear();
    listeners.forEach((listener) => listener());
  }

  function accept(): GattConnection {
    if (!store.getState().powered) throw new Error("The thermometer is switched off");
    dropConnection();
    connected = true;
    if (intervalSeconds > 0) stopStreaming = every(intervalSeconds * 1000, measure);
    return {
      has: ({ characteristic }) => valueOf(characteristic) !== undefined,
      async read({ characteristic }) {
        const value = valueOf(characteristic);
        if (!connected || !value) throw new Error(`Cannot read ${characteristic}`);
        return value;
      },
      async write(address, value) {
        if (!connected) throw new Error("Not connected");
        if (firmware.isMeasureCommand([address, value])) measure();
      },
      subscribe({ characteristic }, listener) {
        subscribers.set(characteristic, listener);
        if (characteristic === lastSample[0].characteristic) send(lastSample);
        return () => subscribers.delete(characteristic);
      },
      onDisconnect(listener) {
        disconnectListeners.add(listener);
        return () => disconnectListeners.delete(listener);
      },
      disconnect: async () => dropConnection(),
    };
  }

  store.subscribe(({ powered, battery }, before) => {
    if (battery !== before.battery) send([GATT.battery, Uint8Array.of(battery)]);
    if (!powered) dropConnection();
  });

  return {
    peripheralId,
    serial,
    name: firmware.advertise(serial, 0).name,
    store,
    send,
    accept,
    dropConnection,
    pressButton() {
      firmware.beforeButtonSample.forEach(send);
      measure();
    },
    advertise(listener) {
      const announce = (): void => {
        const { powered, battery } = store.getState();
        if (powered && !connected)
          listener({ peripheralId, ...firmware.advertise(serial, battery) });
      };
      queueMicrotask(announce);
      return every(ADVERTISE_EVERY_MS, announce);
    },
  };
}
