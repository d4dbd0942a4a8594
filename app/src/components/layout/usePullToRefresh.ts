import { useTransition } from "react";
import { useSnackbar } from "../feedback/Snackbar.tsx";

type PullToRefresh = { refreshing: boolean; onRefresh(): void };

export function usePullToRefresh(load?: () => Promise<unknown>): PullToRefresh | undefined {
  const snackbar = useSnackbar();
  const [refreshing, start] = useTransition();
  if (!load) return undefined;
  return {
    refreshing,
    onRefresh: () =>
      start(async () => {
        await load().catch(snackbar.error);
      }),
  };
}
