export { TeamScreen } from "./TeamScreen.tsx";

export type TeamParams = { invite: true } | undefined;
