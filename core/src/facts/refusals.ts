import { z } from "zod";

/** Why a fact can be refused. The phone and the server refuse for the same reasons. */
export const REFUSALS = {
  not_permitted: "Its author's role may not do this.",
  unknown_product: "The product is not one of this area's.",
  unknown_reading: "The reading that this refers to is not in this session.",
  unknown_step: "The corrective rule has no such step.",
  session_not_open: "A session opens 30 minutes before it is due.",
  implausible_temperature: "The temperature is outside −40 to 500 °F.",
  photo_required: "A thermometer reading needs a photo and its time.",
  photo_missing: "The photo has not been uploaded.",
  photo_reused: "This photo is already in the log.",
  photo_too_far_apart: "The photo and the temperature are more than 5 seconds apart.",
  thermometer_not_paired: "This thermometer was not the one paired at the time.",
  reason_required: "A reason is required, with a note if it is “other”.",
  nothing_to_correct: "That reading was in range.",
  session_incomplete: "Every product needs a reading, and every correction an outcome.",
  not_manual: "Only manual readings need approval.",
  own_reading: "A different manager must approve this reading.",
  reading_voided: "The reading has been voided.",
  session_still_running: "A session can be signed off once it is submitted or missed.",
} as const;

export type Refusal = keyof typeof REFUSALS;
export const refusalSchema = z.enum(Object.keys(REFUSALS) as Refusal[]);
