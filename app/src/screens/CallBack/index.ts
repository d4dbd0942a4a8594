export { CallBackScreen } from "./CallBackScreen.tsx";

export type CallBackParams = undefined;
