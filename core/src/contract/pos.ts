import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { loggedReadingSchema } from "../state/loggedReading.ts";
import { unitSchema } from "../temperature.ts";
import { instantSchema } from "../time.ts";
import type { Endpoint } from "./endpoint.ts";

/** Customers can see a till, so it gets no photo, full name or typed note. */
const displayedReadingSchema = loggedReadingSchema
  .pick({
    id: true,
    productName: true,
    tempF: true,
    limits: true,
    inRange: true,
    source: true,
    capturedAt: true,
    outcome: true,
    awaitsDiscard: true,
  })
  .extend({ areaName: z.string(), initials: z.string(), voided: z.boolean() });
export type DisplayedReading = z.infer<typeof displayedReadingSchema>;

const displayedSessionSchema = z.object({ areaName: z.string(), dueAt: instantSchema });
export type DisplayedSession = z.infer<typeof displayedSessionSchema>;

const displayedDaySchema = z.object({
  restaurant: z.object({ name: z.string(), timezone: z.string(), unit: unitSchema }),
  date: localDateSchema,
  now: instantSchema,
  overdue: z.array(displayedSessionSchema),
  dueNow: z.array(displayedSessionSchema),
  nextDueAt: instantSchema.nullable(),
  /** Food that is out of range, or that should have been thrown out. */
  unresolved: z.array(displayedReadingSchema),
  readings: z.array(displayedReadingSchema),
});
export type DisplayedDay = z.infer<typeof displayedDaySchema>;

export const posEndpoints = {
  getDisplayedDay: {
    method: "get",
    path: "/pos/today",
    summary: "Today's log for a till, by the restaurant's display code",
    callers: "anyone",
    query: z.object({ code: z.string() }),
    response: displayedDaySchema,
  },
} as const satisfies Record<string, Endpoint>;
