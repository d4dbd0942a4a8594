export { TempingScreen } from "./TempingScreen.tsx";

export type TempingParams = { sessionId: string };
