export { SyncNotice } from "./components/SyncNotice.tsx";
export { SyncQueueScreen } from "./SyncQueueScreen.tsx";

export type SyncQueueParams = undefined;
