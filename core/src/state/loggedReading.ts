import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { entriesOf, type Entry } from "../facts/entry.ts";
import { manualReasonSchema, photoKeySchema } from "../facts/fact.ts";
import { refusalSchema } from "../facts/refusals.ts";
import { idSchema } from "../primitives.ts";
import { limitsSchema } from "../temperature.ts";
import { instantSchema, type Instant } from "../time.ts";
import { correctionOf, opensCorrection } from "./correction.ts";

const actSchema = z.object({ authorId: idSchema, authorName: z.string(), at: instantSchema });

export const loggedReadingSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  areaId: idSchema,
  date: localDateSchema,
  productId: idSchema,
  productName: z.string(),
  tempF: z.number(),
  limits: limitsSchema,
  inRange: z.boolean(),
  source: z.enum(["probe", "manual"]),
  probeSerial: z.string().nullable(),
  manualReason: manualReasonSchema.nullable(),
  manualNote: z.string().nullable(),
  photoKey: photoKeySchema.nullable(),
  photoAt: instantSchema.nullable(),
  parentReadingId: idSchema.nullable(),
  authorId: idSchema,
  authorName: z.string(),
  capturedAt: instantSchema,
  receivedAt: instantSchema.nullable(),
  syncState: z.enum(["local", "synced"]),
  timeUnverified: z.boolean(),
  failsLimitsInForce: z.boolean(),
  refusal: refusalSchema.nullable(),
  /** Of the correction that this reading opened, if it did. */
  outcome: z.enum(["open", "resolved", "discarded"]).nullable(),
  awaitsDiscard: z.boolean(),
  awaitsApproval: z.boolean(),
  approvedBy: idSchema.nullable(),
  approval: actSchema.nullable(),
  voided: actSchema.extend({ reason: z.string() }).nullable(),
});
/** A reading with all that has since happened to it, as logs and reports show it. */
export type LoggedReading = z.infer<typeof loggedReadingSchema>;

/** Every reading of `log` in capture order, refused ones included. */
export function loggedReadings(log: readonly Entry[], now: Instant): LoggedReading[] {
  const approvals = firstByReading(entriesOf(log, "approval"));
  const voids = firstByReading(entriesOf(log, "void"));

  return entriesOf(log, "reading").map((reading) => {
    const approval = approvals.get(reading.id);
    const voided = voids.get(reading.id);
    const correction = opensCorrection(reading) && !voided ? correctionOf(reading, log, now) : null;
    return {
      id: reading.id,
      sessionId: reading.sessionId,
      areaId: reading.areaId,
      date: reading.date,
      productId: reading.productId,
      productName: reading.productName,
      tempF: reading.tempF,
      limits: reading.limits,
      inRange: reading.inRange,
      source: reading.source,
      probeSerial: reading.probeSerial,
      manualReason: reading.manualReason,
      manualNote: reading.manualNote,
      photoKey: reading.photoKey,
      photoAt: reading.photoAt,
      parentReadingId: reading.parentReadingId,
      authorId: reading.authorId,
      authorName: reading.authorName,
      capturedAt: reading.at,
      receivedAt: reading.receivedAt,
      syncState: reading.receivedAt ? "synced" : "local",
      timeUnverified: reading.timeUnverified,
      failsLimitsInForce: reading.failsLimitsInForce,
      refusal: reading.refusal,
      outcome: correction?.outcome ?? null,
      awaitsDiscard: correction?.awaitsDiscard ?? false,
      awaitsApproval: reading.source === "manual" && !approval && !voided && !reading.refusal,
      approvedBy: approval?.authorId ?? null,
      approval: approval ? actOf(approval) : null,
      voided: voided ? { ...actOf(voided), reason: voided.reason } : null,
    };
  });
}

function firstByReading<About extends { readingId: string }>(entries: About[]): Map<string, About> {
  return new Map(entries.reverse().map((entry) => [entry.readingId, entry]));
}

function actOf({ authorId, authorName, at }: Entry): z.infer<typeof actSchema> {
  return { authorId, authorName, at };
}
