export { PinPadScreen } from "./PinPadScreen.tsx";

export type PinPadParams = undefined;
