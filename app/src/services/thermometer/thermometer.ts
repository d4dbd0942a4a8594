import { SECOND_MS, type Clock } from "@holdline/core";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ServicePlatform } from "#platform/index.ts";
import type { Cancel } from "#platform/system.ts";
import { createTimer } from "../timer.ts";
import { openDevice, type Device } from "./device.ts";
import { openLink, type Link } from "./link.ts";
import { loadPairing, savePairing, type Pairing } from "./pairing.ts";
import { scanNearby } from "./scanner.ts";
import {
  INITIAL_STATE,
  ThermometerError,
  type Measurement,
  type ThermometerState,
} from "./state.ts";

const MAX_RETRY_MS = 8 * SECOND_MS;
/** What a person asked for goes ahead of the battery readings that a scan has lined up. */
const URGENT = 1;

export type Thermometer = {
  store: StoreApi<ThermometerState>;
  /** Restores the pairing, and from then on keeps it connected while the app is in front. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Keeps `nearby` current until it is cancelled. */
  scan(): Cancel;
  pair(peripheralId: string): Promise<void>;
  forget(): Promise<void>;
  /** Never rejects: the outcome is the status. */
  reconnect(): Promise<void>;
  /** A value measured now, or by the button press just announced. Rejects with `ThermometerError`. */
  measure(): Promise<Measurement>;
  onButton(listener: () => void): Cancel;
};

export type ThermometerParts = {
  platform: Pick<ServicePlatform, "bluetooth" | "keychain"> & {
    system: Pick<ServicePlatform["system"], "now" | "after" | "onActiveChange">;
  };
  clock: Clock;
  recordPairing(serial: string): Promise<unknown>;
};

export function createThermometer({
  platform,
  clock,
  recordPairing,
}: ThermometerParts): Thermometer {
  const { bluetooth, keychain, system } = platform;
  const store = createStore(() => INITIAL_STATE);
  const buttonListeners = new Set<() => void>();
  // Android drops a connection when asked for a second one, so connecting takes turns.
  const radio = new Mutex();
  const retry = createTimer(system, () => void connect());
  const watchers: Cancel[] = [];
  const stopWatching = (): void => watchers.splice(0).forEach((cancel) => cancel());
  let pairing: Pairing | null = null;
  let link: Link | null = null;
  let inForeground = true;
  let stopped = false;
  let failures = 0;

  async function checkBluetooth(): Promise<boolean> {
    const state = await bluetooth.prepare();
    store.setState({ bluetooth: state });
    return state === "on";
  }

  function adopt(next: Pairing | null): void {
    pairing = next;
    store.setState({
      paired: next && { serial: next.serial, name: next.name },
      status: next ? "connecting" : "unpaired",
      battery: null,
    });
  }

  function attach(device: Device): void {
    failures = 0;
    link = openLink({
      device,
      system,
      clock,
      onChange: store.setState,
      onButton: () => buttonListeners.forEach((listener) => listener()),
      onLost() {
        void detach();
        tryAgainLater();
      },
    });
  }

  async function detach(): Promise<void> {
    const closing = link?.close();
    link = null;
    retry.cancel();
    store.setState({ liveF: null, faulty: false });
    await closing;
  }

  function tryAgainLater(): void {
    store.setState({ status: "disconnected" });
    if (stopped || !inForeground || store.getState().bluetooth !== "on") return;
    retry.restart(Math.min(SECOND_MS * 2 ** failures++, MAX_RETRY_MS));
  }

  async function openPaired({ peripheralId, serial }: Pairing): Promise<Device> {
    if (!(await checkBluetooth())) throw new ThermometerError("disconnected");
    const device = await openDevice(bluetooth, peripheralId);
    if (device.serial === serial) return device;
    await device.connection.disconnect();
    throw new ThermometerError("disconnected");
  }

  function connect(): Promise<void> {
    return radio.runExclusive(async () => {
      if (pairing && !link && !stopped) await openPaired(pairing).then(attach, tryAgainLater);
    });
  }

  async function pair(peripheralId: string): Promise<void> {
    const { nearby } = store.getState();
    const name = nearby.find((found) => found.peripheralId === peripheralId)?.name ?? null;
    await radio.runExclusive(async () => {
      if (link && pairing?.peripheralId === peripheralId) return;
      await checkBluetooth();
      const device = await openDevice(bluetooth, peripheralId);
      const next = { peripheralId, serial: device.serial, name };
      await savePairing(keychain, next).catch(async (error: unknown) => {
        await device.connection.disconnect();
        throw error;
      });
      await detach();
      adopt(next);
      attach(device);
      await recordPairing(device.serial);
    }, URGENT);
  }

  function readBattery(peripheralId: string): Promise<number | null> {
    return radio.runExclusive(async () => {
      if (peripheralId === pairing?.peripheralId) return store.getState().battery;
      const { connection, battery } = await openDevice(bluetooth, peripheralId);
      await connection.disconnect();
      return battery;
    });
  }

  function scan(): Cancel {
    let stopScan: Cancel | undefined;
    const onChange = (found: ThermometerState["nearby"]): void =>
      store.setState({ nearby: found.filter((one) => one.peripheralId !== pairing?.peripheralId) });
    const follow = (): void => {
      stopScan?.();
      const isOn = store.getState().bluetooth === "on";
      stopScan = isOn ? scanNearby({ bluetooth, system, readBattery, onChange }) : undefined;
    };
    const unsubscribe = store.subscribe((state, before) => {
      if (state.bluetooth !== before.bluetooth) follow();
    });
    follow();
    void checkBluetooth();
    return () => {
      unsubscribe();
      stopScan?.();
    };
  }

  return {
    store,
    scan,
    pair,
    async start() {
      stopped = false;
      // Android can mount the app again in a runtime that is still connected.
      stopWatching();
      watchers.push(
        bluetooth.onStateChange((state) => {
          store.setState({ bluetooth: state });
          if (state === "on") void connect();
        }),
        system.onActiveChange((active) => {
          inForeground = active;
          if (!active) return;
          // Permission may have been given in Settings meanwhile.
          if (store.getState().bluetooth === "denied") void checkBluetooth();
          void connect();
        }),
      );
      await radio.runExclusive(async () => {
        if (!link) adopt(await loadPairing(keychain));
      });
      void connect();
    },
    async stop() {
      stopped = true;
      stopWatching();
      await radio.runExclusive(detach);
    },
    forget: () =>
      radio.runExclusive(async () => {
        await savePairing(keychain, null);
        await detach();
        adopt(null);
      }, URGENT),
    async reconnect() {
      if (!pairing) return;
      store.setState({ status: "connecting" });
      await detach();
      await connect();
    },
    async measure() {
      if (!link) throw new ThermometerError("disconnected");
      return link.measure();
    },
    onButton(listener) {
      buttonListeners.add(listener);
      return () => buttonListeners.delete(listener);
    },
  };
}
