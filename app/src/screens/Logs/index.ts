export { ChapterHeading } from "./components/ChapterHeading.tsx";
export { DateStepper } from "./components/DateStepper.tsx";
export { MarkBadges } from "./components/MarkBadges.tsx";
export { OffLineRow } from "./components/OffLineRow.tsx";
export { ReadingRow } from "./components/ReadingRow.tsx";
export { logsOn, LogsScreen, type LogsParams } from "./LogsScreen.tsx";
