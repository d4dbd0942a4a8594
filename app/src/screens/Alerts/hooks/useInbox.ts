import type { Alert } from "@holdline/core";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";

type InboxView = {
  /** Newest first. Until the server has answered, those that the phone has kept. */
  data: Alert[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  loadMore(): void;
};

export function useInbox(): InboxView {
  const { inbox } = useServices().alerts;
  const kept = useQuery({ queryKey: ["kept alerts"], queryFn: inbox.kept });
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["alerts"],
    queryFn: ({ pageParam }) => inbox.page(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ alerts, more }) => (more ? alerts.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ alerts }) => alerts),
  });
  return {
    data: data ?? kept.data ?? undefined,
    error,
    refetch,
    loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
  };
}
