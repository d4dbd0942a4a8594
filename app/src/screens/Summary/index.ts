export { SummaryScreen } from "./SummaryScreen.tsx";

export type SummaryParams = { sessionId: string };
