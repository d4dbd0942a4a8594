import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { idSchema, noteSchema, textSchema } from "../primitives.ts";
import type { Ability } from "../roles.ts";
import { tempFSchema } from "../temperature.ts";
import { instantSchema } from "../time.ts";
import { clockEvidenceSchema } from "./clockEvidence.ts";

/** The SHA-256 of the photo's bytes, in hex. */
export const photoKeySchema = z.string().regex(/^[0-9a-f]{64}$/);
export const serialSchema = textSchema(64);

export const manualReasonSchema = z.enum(["thermometer_broken", "battery_dead", "other"]);

export const offLineReasonSchema = z.enum(["sold_out", "not_served", "equipment_down", "other"]);
export type OffLineReason = z.infer<typeof offLineReasonSchema>;

/** A request may leave the field out; a fact always has it. */
function orNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

const envelopeSchema = z.object({
  id: idSchema,
  at: instantSchema,
  authorId: idSchema,
  deviceId: orNull(idSchema),
  /** Its place in its device's queue, which no change of clock can disturb. */
  sequence: orNull(z.int32().positive()),
  /** The setup that its author worked under. Null means the latest. */
  setupVersion: orNull(z.int32().positive()),
  clock: orNull(clockEvidenceSchema),
});
export type Envelope = z.infer<typeof envelopeSchema>;

const inSession = envelopeSchema.extend({ sessionId: idSchema });
const aboutReading = inSession.extend({ readingId: idSchema });

export const factSchemas = {
  pairing: envelopeSchema.extend({
    kind: z.literal("pairing"),
    deviceId: idSchema,
    serial: serialSchema,
  }),
  start: inSession.extend({ kind: z.literal("start"), areaId: idSchema, date: localDateSchema }),
  reading: inSession.extend({
    kind: z.literal("reading"),
    productId: idSchema,
    tempF: tempFSchema,
    source: z.enum(["probe", "manual"]),
    photoKey: orNull(photoKeySchema),
    photoAt: orNull(instantSchema),
    probeSerial: orNull(serialSchema),
    manualReason: orNull(manualReasonSchema),
    manualNote: orNull(noteSchema),
    parentReadingId: orNull(idSchema),
  }),
  step: aboutReading.extend({
    kind: z.literal("step"),
    stepIndex: z.int().nonnegative(),
    photoKey: orNull(photoKeySchema),
  }),
  batch: aboutReading.extend({ kind: z.literal("batch"), sameBatch: z.boolean() }),
  discard: aboutReading.extend({ kind: z.literal("discard"), photoKey: orNull(photoKeySchema) }),
  off_line: inSession.extend({
    kind: z.literal("off_line"),
    productIds: z.array(idSchema).min(1).max(1000),
    scope: z.enum(["session", "day"]),
    reason: offLineReasonSchema,
    note: orNull(noteSchema),
  }),
  submit: inSession.extend({
    kind: z.literal("submit"),
    /** The facts that its phone judged it on. Null means all that the server has. */
    knownIds: orNull(z.array(idSchema).max(5000)),
  }),
  approval: aboutReading.extend({ kind: z.literal("approval") }),
  void: aboutReading.extend({ kind: z.literal("void"), reason: noteSchema }),
  sign_off: inSession.extend({ kind: z.literal("sign_off") }),
};

export type FactKind = keyof typeof factSchemas;
/** Something that happened in a kitchen. It is never changed; all state is derived from facts. */
export type Fact<Kind extends FactKind = FactKind> = z.infer<(typeof factSchemas)[Kind]>;
export type SessionFact = Exclude<Fact, { kind: "pairing" }>;

/** What its author decides about a fact; whoever records it adds the envelope. */
export type FactDraft<F extends Fact = Fact> = F extends Fact ? Omit<F, keyof Envelope> : never;

const { pairing, ...sessionFactSchemas } = factSchemas;
export const factSchema = z.discriminatedUnion("kind", [
  pairing,
  ...Object.values(sessionFactSchemas),
]);

export const FACT_ABILITY: Record<SessionFact["kind"], Ability> = {
  start: "capture",
  reading: "capture",
  step: "capture",
  batch: "capture",
  discard: "capture",
  submit: "capture",
  off_line: "takeOffLine",
  approval: "manage",
  void: "manage",
  sign_off: "manage",
};

export function photoKeyOf(fact: Fact): string | null {
  return "photoKey" in fact ? fact.photoKey : null;
}
