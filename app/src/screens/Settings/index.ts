export { AccountRows } from "./components/AccountRows.tsx";
export { DeviceSection } from "./components/DeviceSection.tsx";
export { SignOut, SignOutButton } from "./components/SignOut.tsx";
export { SettingsScreen } from "./SettingsScreen.tsx";

export type SettingsParams = undefined;
