export { SetupScreen } from "./SetupScreen.tsx";

export type SetupParams = { addArea: true } | undefined;
