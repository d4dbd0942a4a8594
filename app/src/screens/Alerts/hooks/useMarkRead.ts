import type { Alert } from "@holdline/core";
import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useApi } from "#hooks/useApi.ts";

/** Marks what is on screen as read. Gives the ids that were new, for as long as this visit lasts. */
export function useMarkRead(alerts: Alert[] | undefined, onMarked: () => unknown): string[] {
  const api = useApi();
  const focused = useIsFocused();
  const [marked, setMarked] = useState<string[]>([]);
  if (!focused && marked.length > 0) setMarked([]);

  const { mutate } = useMutation({
    mutationFn: (ids: string[]) => api.markAlertsRead({ body: { ids }, as: "user" }),
    onSuccess(_, ids) {
      setMarked((earlier) => [...earlier, ...ids]);
      onMarked();
    },
  });
  useEffect(() => {
    const ids = unreadIds(alerts);
    if (focused && ids.length > 0) mutate(ids);
  }, [alerts, focused, mutate]);

  return [...marked, ...unreadIds(alerts)];
}

function unreadIds(alerts: Alert[] = []): string[] {
  return alerts.filter(({ read }) => !read).map(({ id }) => id);
}
