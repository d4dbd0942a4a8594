import { z } from "zod";
import type { SessionState, SessionStatus } from "../state/sessionState.ts";
import type { Instant } from "../time.ts";
import type { Records } from "./records.ts";

export const exceptionCountsSchema = z.object({
  manual: z.int(),
  outOfRange: z.int(),
  voided: z.int(),
  /** Products, each time that one was taken off. */
  offLine: z.int(),
  unconfirmedDiscards: z.int(),
  onTimeByDeviceClock: z.int(),
  heldUpByRetemp: z.int(),
  refused: z.int(),
});
/** What a compliance figure could hide. */
export type ExceptionCounts = z.infer<typeof exceptionCountsSchema>;

export const EXCEPTION_KINDS = exceptionCountsSchema.keyof().options;

export function exceptionCounts(
  { readings, refused, offLine }: Omit<Records, "corrections">,
  sessions: readonly Pick<SessionState, "onTimeByDeviceClock" | "heldUpByRetemp">[],
): ExceptionCounts {
  const standing = readings.filter((reading) => !reading.voided);
  return {
    manual: standing.filter(({ source }) => source === "manual").length,
    outOfRange: standing.filter(({ inRange }) => !inRange).length,
    voided: readings.length - standing.length,
    offLine: offLine.flatMap(({ productNames }) => productNames).length,
    unconfirmedDiscards: [...readings, ...refused].filter((one) => one.awaitsDiscard).length,
    onTimeByDeviceClock: sessions.filter((session) => session.onTimeByDeviceClock).length,
    heldUpByRetemp: sessions.filter((session) => session.heldUpByRetemp).length,
    refused: refused.length,
  };
}

export function awaitsSignOff({
  status,
  signedOffAt,
}: {
  status: SessionStatus;
  signedOffAt: Instant | null;
}): boolean {
  return signedOffAt === null && (status === "submitted" || status === "missed");
}
