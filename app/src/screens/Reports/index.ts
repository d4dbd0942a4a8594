export { ReportsScreen } from "./ReportsScreen.tsx";

export type ReportsParams = undefined;
