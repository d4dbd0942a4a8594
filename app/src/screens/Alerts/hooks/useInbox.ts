import type { Alert } from "@holdline/core";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useApi } from "#hooks/useApi.ts";
import { useAuth } from "#hooks/useAuth.ts";

/** The person's alerts, newest first. */
export function useInbox(): UseInfiniteQueryResult<Alert[]> {
  const api = useApi();
  const { person } = useAuth();
  return useInfiniteQuery({
    queryKey: ["alerts", person?.id],
    queryFn: ({ pageParam: before, signal }) =>
      api.listAlerts({ query: { before }, as: "user", signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ alerts, more }) => (more ? alerts.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ alerts }) => alerts),
  });
}
