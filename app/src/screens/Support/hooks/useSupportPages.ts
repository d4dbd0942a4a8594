import { PRESENCE_EVERY_MS } from "@holdline/core";
import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "#contexts/ServicesProvider.tsx";

export type SupportPages<Page> = {
  /** The first page, with the items of all that have been loaded. */
  data: Page | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  loadMore(): void;
};

/** Reloads whatever is showing of support. */
export function useSupportRefresh(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: ["support"] });
}

/** An alert reloads it at once. The poll is for what raises none: presence, and colleagues' work. */
export function useSupportPages<Page extends { items: unknown[]; more: boolean }, Cursor>(
  name: string,
  load: (cursor: Cursor | undefined) => Promise<Page>,
  cursorAfter: (last: Page, pages: Page[]) => Cursor | undefined,
): SupportPages<Page> {
  const { arrivals } = useServices().alerts;
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["support", name],
    queryFn: ({ pageParam }) => load(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (last, pages) => (last.more ? cursorAfter(last, pages) : undefined),
    select: ({ pages }) => pages[0] && { ...pages[0], items: pages.flatMap(({ items }) => items) },
    refetchInterval: PRESENCE_EVERY_MS,
  });
  useEffect(() => arrivals.subscribe(() => refetch()), [arrivals, refetch]);
  return { data, error, refetch, loadMore: () => hasNextPage && fetchNextPage() };
}
