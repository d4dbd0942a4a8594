import type { Alert, Instant } from "@holdline/core";
import { match } from "ts-pattern";

export type Standing = "open" | "settled" | "stale";

export function standingOf(alert: Alert, now: Instant): Standing {
  const isOpen = (id: string) => !alert.settlements[id];
  return match<Alert, Standing>(alert)
    .with({ kind: "reminder" }, ({ sessions }) => {
      const open = sessions.filter(({ id }) => isOpen(id));
      if (open.length === 0) return "settled";
      return open.some(({ deadline }) => now < deadline) ? "open" : "stale";
    })
    .with({ kind: "missed" }, ({ sessionIds }) => (sessionIds.some(isOpen) ? "open" : "settled"))
    .with({ kind: "discard" }, ({ food }) => (isOpen(food.readingId) ? "open" : "settled"))
    .with({ kind: "digest" }, { kind: "support" }, { kind: "test" }, () => "open")
    .exhaustive();
}

/** What rings, and what the badge counts. */
export function needsAttention(alert: Alert, now: Instant): boolean {
  return !alert.read && standingOf(alert, now) === "open";
}

/** Leaves out a past reminder whose session was then missed: that alert tells the rest. */
export function withoutRepeats(alerts: Alert[], now: Instant): Alert[] {
  const missed = new Set(
    alerts.flatMap(({ kind, sessionIds }) => (kind === "missed" ? sessionIds : [])),
  );
  const isRepeat = (alert: Alert) =>
    alert.kind === "reminder" &&
    standingOf(alert, now) !== "open" &&
    alert.sessionIds.some((id) => missed.has(id));
  return alerts.filter((alert) => !isRepeat(alert));
}
