export { DevicesScreen } from "./DevicesScreen.tsx";

export type DevicesParams = undefined;
