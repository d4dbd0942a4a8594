import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { ThermometerState } from "#services/thermometer/index.ts";

/** The live value changes every second, so each component picks only what it shows. */
export function useThermometer<Picked>(pick: (state: ThermometerState) => Picked): Picked {
  return useStore(useServices().thermometer.store, pick);
}
