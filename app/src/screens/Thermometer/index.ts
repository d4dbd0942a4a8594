export { ThermometerScreen } from "./ThermometerScreen.tsx";

export type ThermometerParams = undefined;
