export { SupportSettingsScreen } from "./SupportSettingsScreen.tsx";

export type SupportSettingsParams = undefined;
