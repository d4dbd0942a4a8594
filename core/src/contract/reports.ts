import { z } from "zod";
import { localDateSchema } from "../calendar.ts";
import { idSchema } from "../primitives.ts";
import { exceptionCountsSchema } from "../records/exceptions.ts";
import { unitSchema } from "../temperature.ts";
import { instantSchema } from "../time.ts";
import type { Endpoint } from "./endpoint.ts";
import { logbookSchema } from "./readings.ts";

const complianceShape = {
  /** A percentage, or null while nothing has come due. */
  compliance: z.number().nullable(),
  due: z.int(),
  onTime: z.int(),
};

const weeklyReportSchema = logbookSchema.extend({
  restaurant: z.object({ name: z.string(), timezone: z.string(), unit: unitSchema }),
  areaNames: z.record(z.string(), z.string()),
  from: localDateSchema,
  to: localDateSchema,
  generatedAt: instantSchema,
  ...complianceShape,
  days: z.array(z.object({ date: localDateSchema, ...complianceShape })),
  counts: exceptionCountsSchema,
});
export type WeeklyReport = z.infer<typeof weeklyReportSchema>;

export const reportEndpoints = {
  getWeeklyReport: {
    method: "get",
    path: "/reports/weekly",
    summary: "Monday to Sunday around a date, up to this moment; this week without a date",
    query: z.object({ restaurantId: idSchema, date: localDateSchema.optional() }),
    response: weeklyReportSchema,
  },
} as const satisfies Record<string, Endpoint>;
