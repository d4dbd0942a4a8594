import type { Cancel } from "#platform/system.ts";

/** Several watchers that end as one. */
export function together(...watchers: Cancel[]): Cancel {
  return () => watchers.forEach((cancel) => cancel());
}
