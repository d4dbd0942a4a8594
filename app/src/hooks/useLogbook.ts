import type { Logbook } from "@holdline/core";
import { useFocusEffect } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { isKeptOnPhone, localLogbook, type DayFilter } from "#services/reports/localLogbook.ts";
import { useRestaurantId } from "./useAuth.ts";
import { useEntries, useSessions, useSetup } from "./useLog.ts";
import { useNow } from "./useNow.ts";
import { useRecordsQuery, useToday } from "./useRecords.ts";

export type DayLogbook = {
  data: Logbook | undefined;
  error: unknown;
  refetch(): unknown;
  /** Set while the server has more of the day's readings. */
  loadMore?(): void;
};

/** A recent day from the phone's own log, which needs no connection; an older one from the server. */
export function useLogbook(filter: DayFilter): DayLogbook {
  const { api, sync } = useServices();
  const id = useRestaurantId();
  const onPhone = isKeptOnPhone(filter.date, useToday());
  const own = localLogbook(
    { setup: useSetup(), entries: useEntries(), sessions: useSessions() },
    filter,
    useNow(),
  );
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useRecordsQuery("logbook", filter),
    queryFn: ({ pageParam: after, signal }) =>
      api.listReadings({ params: { id }, query: { ...filter, after }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    enabled: !onPhone,
  });
  useFocusEffect(sync.pullSoon);
  if (onPhone) return { data: own, error: null, refetch };

  const latest = data?.pages.at(-1);
  const synced = data?.pages.flatMap(({ readings }) => readings) ?? [];
  // A phone that was offline for days can still hold some of an older day's readings.
  const unsent = own.readings.filter(
    (reading) => reading.syncState === "local" && !synced.some((other) => other.id === reading.id),
  );
  return {
    data: latest
      ? { ...latest, readings: [...synced, ...unsent] }
      : error && unsent.length > 0
        ? own
        : undefined,
    error,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
