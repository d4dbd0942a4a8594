import { MINUTE_MS } from "@holdline/core";
import type { Job } from "#features/feature.ts";
import { claimDuePlans, extendPlans } from "#features/sessions/plan.ts";
import type { Base } from "#http/base.ts";

/** Keeps every restaurant's sessions made through tomorrow, whether or not anyone opens the app. */
export function planSessionsJob({ db, clock }: Base): Job {
  const planSome = () =>
    db.transaction(async (tx) => {
      const now = clock.now();
      const plans = await claimDuePlans(tx, now);
      if (plans.length > 0) await extendPlans(tx, plans, now);
      return plans.length;
    });

  return {
    name: "plan sessions",
    everyMs: MINUTE_MS / 6,
    async run() {
      while ((await planSome()) > 0);
    },
  };
}
