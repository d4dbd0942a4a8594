export { CaptureControl } from "./components/CaptureControl.tsx";
export { LiveReading } from "./components/LiveReading.tsx";
export { ManualSheet } from "./components/ManualSheet.tsx";
export { OffLineSheet } from "./components/OffLineSheet.tsx";
export { ResultCard } from "./components/ResultCard.tsx";
export { SessionGone } from "./components/SessionGone.tsx";
export { ThumbButton } from "./components/ThumbButton.tsx";
export { Thumbnail } from "./components/Thumbnail.tsx";
export { Viewfinder } from "./components/Viewfinder.tsx";
export { useExtraCheck } from "./hooks/useExtraCheck.ts";
export { useSessionWords } from "./hooks/useSessionWords.ts";
export { useShutter } from "./hooks/useShutter.ts";
export { useThermometerButton } from "./hooks/useThermometerButton.ts";
export { PHASE_EMBLEMS, phaseOf } from "./phase.ts";
export { TempingScreen } from "./TempingScreen.tsx";

export type TempingParams = { sessionId: string };
