export { isBatteryLow, ThermometerError } from "./state.ts";
export type { Measurement, NearbyThermometer, ThermometerState } from "./state.ts";
export { createThermometer, type Thermometer } from "./thermometer.ts";
