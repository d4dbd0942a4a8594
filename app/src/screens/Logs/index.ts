export { LogsScreen } from "./LogsScreen.tsx";

export type LogsParams = undefined;
