import { isInRange, PLAUSIBLE } from "../temperature.ts";
import { msBetween, SECOND_MS } from "../time.ts";
import type { Fact } from "./fact.ts";
import type { Refusal } from "./refusals.ts";

export const MAX_PHOTO_GAP_MS = 5 * SECOND_MS;

export type Capture = Pick<Fact<"reading">, "tempF" | "at" | "photoAt" | "probeSerial">;

/** The checks that can be made at the tap, before anyone has said which product it is. */
export function checkCapture(capture: Capture, pairedSerial: string | null): Refusal | null {
  if (!isInRange(capture.tempF, PLAUSIBLE)) return "implausible_temperature";
  if (capture.photoAt === null) return "photo_required";
  if (Math.abs(msBetween(capture.photoAt, capture.at)) > MAX_PHOTO_GAP_MS)
    return "photo_too_far_apart";
  if (pairedSerial === null || capture.probeSerial !== pairedSerial)
    return "thermometer_not_paired";
  return null;
}

export function checkReason(reason: string | null, note: string | null): Refusal | null {
  return reason === null || (reason === "other" && note === null) ? "reason_required" : null;
}

export function checkReading(
  reading: Fact<"reading">,
  pairedSerial: string | null,
): Refusal | null {
  if (!isInRange(reading.tempF, PLAUSIBLE)) return "implausible_temperature";
  if (reading.source === "manual") return checkReason(reading.manualReason, reading.manualNote);
  return reading.photoKey === null ? "photo_required" : checkCapture(reading, pairedSerial);
}
