import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { idSchema } from "../primitives.ts";
import { sessionStatusSchema } from "../state/sessionState.ts";
import { instantSchema } from "../time.ts";
import { idParamsSchema } from "./common.ts";
import type { Endpoint } from "./endpoint.ts";

export const sessionSummarySchema = z.object({
  id: idSchema,
  areaId: idSchema,
  date: localDateSchema,
  /** Null for an extra check, as is the deadline. */
  dueAt: instantSchema.nullable(),
  deadline: instantSchema.nullable(),
  status: sessionStatusSchema,
  late: z.boolean(),
  startedAt: instantSchema.nullable(),
  submittedAt: instantSchema.nullable(),
  submittedBy: z.string().nullable(),
  /** When the submit reached the server. */
  syncedAt: instantSchema.nullable(),
  onTimeByDeviceClock: z.boolean(),
  heldUpByRetemp: z.boolean(),
  signedOffAt: instantSchema.nullable(),
  signedOffBy: z.string().nullable(),
  /** The ids that its entries may carry from before its time was moved. */
  formerIds: z.array(idSchema),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const sessionEndpoints = {
  listSessions: {
    method: "get",
    path: "/restaurants/{id}/sessions",
    summary: "A day's sessions; today's without a date",
    params: idParamsSchema,
    query: z.object({ date: localDateSchema.optional() }),
    response: z.object({ sessions: z.array(sessionSummarySchema) }),
  },
} as const satisfies Record<string, Endpoint>;
