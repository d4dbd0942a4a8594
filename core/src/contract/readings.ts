import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { idSchema } from "../primitives.ts";
import { readingDetailSchema, recordsSchema } from "../records/records.ts";
import { loggedReadingSchema } from "../state/loggedReading.ts";
import { idParamsSchema } from "./common.ts";
import type { Endpoint } from "./endpoint.ts";
import { sessionSummarySchema } from "./sessions.ts";

export const MAX_READINGS_PER_PAGE = 500;

export const logbookSchema = recordsSchema.extend({ sessions: z.array(sessionSummarySchema) });
/** Records with the sessions of the same days. */
export type Logbook = z.infer<typeof logbookSchema>;

const reviewSchema = z.object({
  /** Manual readings, oldest first, the caller's own among them. */
  awaitingApproval: z.array(loggedReadingSchema),
  /** Recent days with submitted or missed sessions that nobody has signed off, latest first. */
  unsigned: z.array(z.object({ date: localDateSchema, sessions: z.int() })),
  heldFacts: z.int(),
});
export type Review = z.infer<typeof reviewSchema>;

export const readingEndpoints = {
  getReading: {
    method: "get",
    path: "/readings/{id}",
    summary: "A reading as it stands, with its corrective chain",
    callers: "userOrDevice",
    params: idParamsSchema,
    response: readingDetailSchema,
  },
  listReadings: {
    method: "get",
    path: "/restaurants/{id}/readings",
    summary: "A day's log; today's without a date. Only `readings` is paged",
    callers: "userOrDevice",
    params: idParamsSchema,
    query: z.object({
      date: localDateSchema.optional(),
      areaId: idSchema.optional(),
      after: idSchema.optional(),
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_READINGS_PER_PAGE)
        .default(MAX_READINGS_PER_PAGE),
    }),
    response: logbookSchema.extend({
      /** The `after` of the next page, if there is one. */
      next: idSchema.nullable(),
    }),
  },
  listPhotosToCheck: {
    method: "get",
    path: "/restaurants/{id}/photos-to-check",
    summary: "A day's readings whose photo doesn't look like their product",
    params: idParamsSchema,
    query: z.object({ date: localDateSchema }),
    response: z.object({ readingIds: z.array(idSchema) }),
  },
  getReview: {
    method: "get",
    path: "/restaurants/{id}/review",
    summary: "What awaits a manager",
    params: idParamsSchema,
    response: reviewSchema,
  },
} as const satisfies Record<string, Endpoint>;
