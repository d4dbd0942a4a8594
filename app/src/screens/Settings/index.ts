export { DeviceSection } from "./components/DeviceSection.tsx";
export { SignOut } from "./components/SignOut.tsx";
export { SettingsScreen } from "./SettingsScreen.tsx";

export type SettingsParams = undefined;
