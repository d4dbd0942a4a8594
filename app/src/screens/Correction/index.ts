export { CorrectionScreen } from "./CorrectionScreen.tsx";

export type CorrectionParams = { readingId: string };
