import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { idSchema } from "../primitives.ts";
import { correctiveRuleSchema } from "../setup/correctiveRules.ts";
import { limitsSchema } from "../temperature.ts";
import { instantSchema, type Instant } from "../time.ts";
import { factSchemas } from "./fact.ts";
import { refusalSchema } from "./refusals.ts";

const stampSchema = z.object({
  restaurantId: idSchema,
  areaId: idSchema,
  /** Its session's date, also past midnight. */
  date: localDateSchema,
  authorName: z.string(),
  /** Null on the phone until the server has it. */
  receivedAt: instantSchema.nullable(),
  timeUnverified: z.boolean(),
});
export type Stamp = z.infer<typeof stampSchema>;
const stamp = stampSchema.shape;

/** A reading keeps what it was judged by, so no later edit of the setup rewrites it. */
const readingEntrySchema = factSchemas.reading.extend({
  ...stamp,
  productName: z.string(),
  limits: limitsSchema,
  inRange: z.boolean(),
  /** Set when this reading opens a correction. */
  rule: correctiveRuleSchema.nullable(),
  /** For a re-temp, the failed reading that began its chain. */
  correctsId: idSchema.nullable(),
  /** It passed by its phone's setup, but would have failed by the one then in force. */
  failsLimitsInForce: z.boolean(),
  /** A refused reading counts for nothing, but stays in the log if its food needs an outcome. */
  refusal: refusalSchema.nullable(),
});

export const entrySchema = z.discriminatedUnion("kind", [
  readingEntrySchema,
  factSchemas.start.extend(stamp),
  factSchemas.step.extend(stamp),
  factSchemas.batch.extend(stamp),
  factSchemas.discard.extend(stamp),
  factSchemas.off_line.extend(stamp),
  factSchemas.submit.extend(stamp),
  factSchemas.approval.extend(stamp),
  factSchemas.void.extend(stamp),
  factSchemas.sign_off.extend(stamp),
]);

type AnyEntry = z.infer<typeof entrySchema>;
export type EntryKind = AnyEntry["kind"];
/** A fact as it stands in a restaurant's log, once judged. */
export type Entry<Kind extends EntryKind = EntryKind> = Extract<AnyEntry, { kind: Kind }>;

/** A time that can't be trusted gives way to the time of arrival. */
export function countedAt(entry: Entry): Instant {
  return entry.timeUnverified ? (entry.receivedAt ?? entry.at) : entry.at;
}

export function byCaptureOrder(one: Entry, other: Entry): number {
  const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
  return (
    compare(countedAt(one), countedAt(other)) ||
    (one.sequence ?? 0) - (other.sequence ?? 0) ||
    compare(one.id, other.id)
  );
}

/** In capture order, whatever order they arrived in. */
export function entriesOf<Kind extends EntryKind>(
  log: readonly Entry[],
  kind: Kind,
): Entry<Kind>[] {
  return log.filter((entry): entry is Entry<Kind> => entry.kind === kind).sort(byCaptureOrder);
}

export function entriesAbout<Kind extends EntryKind>(
  log: readonly Entry[],
  kind: Kind,
  readingId: string,
): Entry<Kind>[] {
  return entriesOf(
    log.filter((entry) => "readingId" in entry && entry.readingId === readingId),
    kind,
  );
}

export function findReading(
  log: readonly Entry[],
  id: string | null,
): Entry<"reading"> | undefined {
  return log.find(
    (entry): entry is Entry<"reading"> => entry.kind === "reading" && entry.id === id,
  );
}

/** The readings that count: neither refused nor voided. */
export function standingReadings(log: readonly Entry[]): Entry<"reading">[] {
  const voided = new Set(entriesOf(log, "void").map((entry) => entry.readingId));
  return entriesOf(log, "reading").filter((reading) => !reading.refusal && !voided.has(reading.id));
}
