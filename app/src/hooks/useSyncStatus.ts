import { useServices } from "#contexts/ServicesProvider.tsx";
import type { SyncStatus } from "#services/sync/status.ts";
import { useWhileInFront } from "./useWhileInFront.ts";

export function useSyncStatus(): SyncStatus {
  const { store } = useServices().sync;
  return useWhileInFront(store.subscribe, store.getState);
}
