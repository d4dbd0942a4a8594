export { ReadingScreen } from "./ReadingScreen.tsx";

export type ReadingParams = { readingId: string };
