export { SyncQueueScreen } from "./SyncQueueScreen.tsx";

export type SyncQueueParams = undefined;
