export { SetupAreaScreen } from "./SetupAreaScreen.tsx";

export type SetupAreaParams = { areaId: string };
