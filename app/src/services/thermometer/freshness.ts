import { MAX_PHOTO_GAP_MS } from "@holdline/core";

/** Subscribing makes a thermometer send what it last measured, however long ago that was. */
const SETTLE_MS = 1000;
/** Stamps count whole seconds, so two that come closer than this are being played from memory. */
const BURST_GAP_MS = 400;

/** Tells, for each sample of one connection in turn, whether it was measured just now. */
export function createFreshnessCheck(now: () => number): (stampMs: number | null) => boolean {
  const subscribedAt = now();
  let newest: { stampMs: number; arrivedAt: number } | null = null;

  return (stampMs) => {
    const arrivedAt = now();
    const settled = Math.abs(arrivedAt - subscribedAt) >= SETTLE_MS;
    if (stampMs === null) return settled;

    const previous = newest;
    if (previous && stampMs <= previous.stampMs) return false;
    newest = { stampMs, arrivedAt };
    if (!previous) return settled;

    const gap = arrivedAt - previous.arrivedAt;
    const heldBack = gap - (stampMs - previous.stampMs);
    return settled && gap >= BURST_GAP_MS && heldBack <= MAX_PHOTO_GAP_MS;
  };
}
