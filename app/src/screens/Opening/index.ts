export { OpeningScreen } from "./OpeningScreen.tsx";

export type OpeningParams = undefined;
