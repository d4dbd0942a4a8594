import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { entriesOf, type Entry } from "../facts/entry.ts";
import { offLineReasonSchema, photoKeySchema } from "../facts/fact.ts";
import { idSchema } from "../primitives.ts";
import { correctiveRuleSchema, stepKeySchema } from "../setup/correctiveRules.ts";
import type { SetupContent } from "../setup/setup.ts";
import { correctionOf, opensCorrection, type FailedReading } from "../state/correction.ts";
import { loggedReadings, loggedReadingSchema } from "../state/loggedReading.ts";
import { instantSchema, type Instant } from "../time.ts";
import { groupBy } from "./groupBy.ts";

const deedSchema = z.object({
  authorName: z.string(),
  at: instantSchema,
  photoKey: photoKeySchema.nullable(),
});
type Deed = z.infer<typeof deedSchema>;

const trailSchema = z.object({
  /** The failed reading, which carries the outcome. */
  readingId: idSchema,
  rule: correctiveRuleSchema,
  deadline: instantSchema,
  steps: z.array(deedSchema.extend({ step: stepKeySchema })),
  /** Voided ones too. */
  retempIds: z.array(idSchema),
  discard: deedSchema.nullable(),
});
/** What was done about a reading that was out of range. */
export type CorrectiveTrail = z.infer<typeof trailSchema>;

const offLineRecordSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  areaId: idSchema,
  date: localDateSchema,
  at: instantSchema,
  authorName: z.string(),
  productNames: z.array(z.string()),
  scope: z.enum(["session", "day"]),
  reason: offLineReasonSchema,
  note: z.string().nullable(),
});
export type OffLineRecord = z.infer<typeof offLineRecordSchema>;

export const recordsSchema = z.object({
  /** In capture order. */
  readings: z.array(loggedReadingSchema),
  /** They count for nothing, but they showed food out of range, which needed an outcome. */
  refused: z.array(loggedReadingSchema),
  corrections: z.array(trailSchema),
  offLine: z.array(offLineRecordSchema),
});
/** A stretch of the log as people read it, the same from the server and from a phone's own copy. */
export type Records = z.infer<typeof recordsSchema>;

export const readingDetailSchema = loggedReadingSchema.extend({
  /** The correction that it opened or is a re-temp in, with each reading of that chain. */
  correction: trailSchema.extend({ readings: z.array(loggedReadingSchema) }).nullable(),
});
export type ReadingDetail = z.infer<typeof readingDetailSchema>;

export function recordsOf(log: readonly Entry[], setup: SetupContent, now: Instant): Records {
  // Each correction searches the log that it is given, so it is given no more than it needs.
  const areaDays = [...groupBy(log, (entry) => entry.date + entry.areaId).values()];
  const byId = new Map(
    areaDays.flatMap((day) => loggedReadings(day, now)).map((one) => [one.id, one]),
  );
  const all = entriesOf(log, "reading").flatMap(({ id }) => byId.get(id) ?? []);
  return {
    readings: all.filter((reading) => !reading.refusal),
    refused: all.filter((reading) => reading.refusal),
    corrections: areaDays.flatMap((day) =>
      entriesOf(day, "reading")
        .filter(opensCorrection)
        .map((failed) => trailOf(failed, day, now)),
    ),
    offLine: entriesOf(log, "off_line").map((entry) => offLineRecordOf(entry, setup)),
  };
}

export function readingDetailIn(
  { readings, refused, corrections }: Records,
  id: string,
): ReadingDetail | undefined {
  const all = [...refused, ...readings];
  const reading = all.find((one) => one.id === id);
  const isPartOf = (trail: CorrectiveTrail, readingId: string) =>
    trail.readingId === readingId || trail.retempIds.includes(readingId);
  const trail = corrections.find((one) => isPartOf(one, id));
  const correction = trail
    ? { ...trail, readings: all.filter((one) => isPartOf(trail, one.id)) }
    : null;
  return reading && { ...reading, correction };
}

function trailOf(failed: FailedReading, log: readonly Entry[], now: Instant): CorrectiveTrail {
  const { deadline, steps, discard } = correctionOf(failed, log, now);
  return {
    readingId: failed.id,
    rule: failed.rule,
    deadline,
    // Two phones may have ticked the same step.
    steps: failed.rule.steps.flatMap((step, index) => {
      const done = steps.find(({ stepIndex }) => stepIndex === index);
      return done ? { step, ...deedOf(done) } : [];
    }),
    retempIds: entriesOf(
      log.filter((entry) => entry.kind === "reading" && entry.correctsId === failed.id),
      "reading",
    ).map(({ id }) => id),
    discard: discard && deedOf(discard),
  };
}

function deedOf({ authorName, at, photoKey }: Entry<"step" | "discard">): Deed {
  return { authorName, at, photoKey };
}

function offLineRecordOf(entry: Entry<"off_line">, { products }: SetupContent): OffLineRecord {
  const { id, sessionId, areaId, date, at, authorName, scope, reason, note } = entry;
  const productNames = products
    .filter((product) => entry.productIds.includes(product.id))
    .map(({ name }) => name);
  return { id, sessionId, areaId, date, at, authorName, productNames, scope, reason, note };
}
