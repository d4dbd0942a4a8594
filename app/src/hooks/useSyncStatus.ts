import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { SyncStatus } from "#services/sync/status.ts";

export function useSyncStatus(): SyncStatus {
  return useStore(useServices().sync.store);
}
