export { ReadingScreen, type ReadingParams } from "./ReadingScreen.tsx";
