export { HomeScreen } from "./HomeScreen.tsx";

export type HomeParams = undefined;
