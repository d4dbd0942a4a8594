import type { Bluetooth, BluetoothState } from "@holdline/app/src/platform/bluetooth.ts";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SimulatedThermometer } from "./thermometer.ts";

export type SimulatedBluetooth = Bluetooth & { store: StoreApi<{ state: BluetoothState }> };

/** A phone's radio with these thermometers in reach. */
export function createSimulatedBluetooth(thermometers: SimulatedThermometer[]): SimulatedBluetooth {
  const store = createStore<{ state: BluetoothState }>(() => ({ state: "on" }));
  store.subscribe(({ state }) => {
    if (state !== "on") thermometers.forEach((thermometer) => thermometer.dropConnection());
  });

  return {
    store,
    prepare: async () => store.getState().state,
    onStateChange: (listener) => store.subscribe(({ state }) => listener(state)),
    scan(listener) {
      const cancels = thermometers.map((thermometer) => thermometer.advertise(listener));
      return () => cancels.forEach((cancel) => cancel());
    },
    async connect(peripheralId) {
      const thermometer = thermometers.find((one) => one.peripheralId === peripheralId);
      if (!thermometer || store.getState().state !== "on") throw new Error("Nothing answered");
      return thermometer.accept();
    },
  };
}
