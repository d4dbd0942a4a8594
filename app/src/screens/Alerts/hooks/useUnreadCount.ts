import { useEffect } from "react";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { needsAttention } from "#services/alerts/standing.ts";
import { useInbox } from "./useInbox.ts";

/** The tab's badge. Since it is always on screen, it also keeps the list current. */
export function useUnreadCount(): number {
  const { arrivals } = useServices().alerts;
  const { data: alerts = [], refetch } = useInbox();
  const now = useNow();
  useEffect(() => arrivals.subscribe(() => refetch()), [arrivals, refetch]);
  return alerts.filter((alert) => needsAttention(alert, now)).length;
}
