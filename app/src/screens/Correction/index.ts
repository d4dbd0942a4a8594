export { CorrectionRow } from "./components/CorrectionRow.tsx";
export { CorrectionScreen } from "./CorrectionScreen.tsx";

export type CorrectionParams = { readingId: string };
