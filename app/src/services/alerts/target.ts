import type { Alert } from "@holdline/core";
import { match } from "ts-pattern";
import { z } from "zod";
import type { Alarm } from "./plan.ts";

export const targetSchema = z.object({
  opens: z.enum(["session", "correction", "digest", "support", "alerts"]),
  /** Of the sessions, the failed readings or the digest. */
  ids: z.array(z.string()),
  restaurantId: z.string().optional(),
});
/** Where a tap leads. */
export type Target = z.infer<typeof targetSchema>;

export function targetOfAlert(alert: Alert): Target {
  return match<Alert, Target>(alert)
    .with({ kind: "reminder" }, { kind: "missed" }, ({ restaurantId, sessionIds }) => ({
      opens: "session",
      ids: sessionIds,
      restaurantId,
    }))
    .with({ kind: "discard" }, ({ restaurantId, food }) => ({
      opens: "correction",
      ids: [food.readingId],
      restaurantId,
    }))
    .with({ kind: "digest" }, ({ id }) => ({ opens: "digest", ids: [id] }))
    .with({ kind: "support" }, () => ({ opens: "support", ids: [] }))
    .with({ kind: "test" }, () => ({ opens: "alerts", ids: [] }))
    .exhaustive();
}

export function targetOfAlarm({ kind, subjects }: Alarm, restaurantId: string): Target {
  const ids = subjects.map(({ id }) => id);
  return { opens: kind === "retemp" ? "correction" : "session", ids, restaurantId };
}
