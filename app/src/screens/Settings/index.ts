export { SettingsScreen } from "./SettingsScreen.tsx";

export type SettingsParams = undefined;
