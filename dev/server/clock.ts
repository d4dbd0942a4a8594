import { toInstant, type Clock, type Instant } from "@holdline/core";

export type MovableClock = Clock & { set(now: Instant): void };

/** It runs on from wherever it is set. */
export function movableClock(): MovableClock {
  let aheadMs = 0;
  return {
    now: () => toInstant(Date.now() + aheadMs),
    set(now) {
      aheadMs = Date.parse(now) - Date.now();
    },
  };
}
