export { SupportInboxScreen } from "./SupportInboxScreen.tsx";

export type SupportInboxParams = undefined;
