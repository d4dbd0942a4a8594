import { factSchema } from "@holdline/core";
import { z } from "zod";
import { jsonText } from "./json.ts";

/** What it takes to show and route an item after its restaurant's cache is gone. */
const labelSchema = z.object({
  authorName: z.string(),
  productName: z.string().nullable(),
  /** Null for a pairing. */
  place: z.object({ areaId: z.string(), areaName: z.string(), date: z.string() }).nullable(),
});
export type QueueLabel = z.infer<typeof labelSchema>;

export const queueItemSchema = z.object({
  sequence: z.int(),
  fact: jsonText(factSchema),
  label: jsonText(labelSchema),
  /** The first two are unsent, and the last two set aside. */
  state: z.enum(["waiting", "parked", "refused", "held"]),
  /** Why it is in that state, or how its last try failed. */
  reason: z.string().nullable(),
  /** How often it has failed against a healthy server. */
  strikes: z.int(),
  /** When someone said that they had read why it was set aside. */
  seenAt: z.string().nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queueTallySchema = z.object({
  /** Every unsent fact, parked ones included. */
  waiting: z.int(),
  waitingReadings: z.int(),
  parked: z.int(),
  /** Refused or held, and not yet seen. */
  setAside: z.int(),
});
export type QueueTally = z.infer<typeof queueTallySchema>;
