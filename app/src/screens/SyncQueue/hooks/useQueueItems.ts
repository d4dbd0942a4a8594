import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";
import type { QueueItem } from "#services/sync/sync.ts";

export const MOST_LISTED = 200;

export function useQueueItems(): UseQueryResult<QueueItem[]> {
  const { sync } = useServices();
  return useQuery({
    queryKey: ["queue", useSyncStatus().revision],
    queryFn: () => sync.items(MOST_LISTED),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
