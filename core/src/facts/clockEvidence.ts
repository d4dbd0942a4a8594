import { z } from "zod";
import { MINUTE_MS, msBetween, type Instant } from "../time.ts";

export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export const clockEvidenceSchema = z.object({
  /** Server time minus device time, as last learned before the fact was made. */
  offsetMs: z.int(),
  /** How far the device's clock had been seen to run backwards since then. */
  ranBackMs: z.int().nonnegative(),
});
export type ClockEvidence = z.infer<typeof clockEvidenceSchema>;

export type Arrival = {
  receivedAt: Instant;
  /** The device's own, uncorrected clock as it sent the fact. */
  deviceTime: Instant | null;
};

export function isTimeUnverified(
  { at, clock }: { at: Instant; clock: ClockEvidence | null },
  arrival: Arrival | null,
): boolean {
  const doubts = [clock?.ranBackMs ?? 0];
  if (arrival) doubts.push(msBetween(arrival.receivedAt, at));
  if (arrival?.deviceTime && clock) {
    doubts.push(Math.abs(msBetween(arrival.deviceTime, arrival.receivedAt) - clock.offsetMs));
  }
  return Math.max(...doubts) > CLOCK_TOLERANCE_MS;
}
