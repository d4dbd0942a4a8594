export { SupportScreen } from "./SupportScreen.tsx";

export type SupportParams = { threadId: string } | undefined;
