export { createSimulatedBluetooth } from "./radio.ts";
export { createSimulatedThermometer } from "./thermometer.ts";
export type { SimulatedThermometer, ThermometerDials } from "./thermometer.ts";
