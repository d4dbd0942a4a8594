export { SignOut } from "./components/SignOut.tsx";
export { SettingsScreen } from "./SettingsScreen.tsx";

export type SettingsParams = undefined;
