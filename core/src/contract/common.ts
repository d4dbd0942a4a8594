import { z } from "zod";
import { idSchema } from "../primitives.ts";
import type { Problems } from "./endpoint.ts";

export const idParamsSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});

export const problemSchema = z.object({
  reason: z.string(),
  message: z.string(),
  /** Values for the translated message, such as `retryAfterSeconds`. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export const commonProblems = {
  invalid_request: { status: 422, message: "The request is not valid." },
  unauthenticated: { status: 401, message: "Sign in first." },
  forbidden: { status: 403, message: "Your role may not do this." },
  not_found: { status: 404, message: "There is no such thing." },
  too_large: { status: 413, message: "The request is too large." },
  rate_limited: { status: 429, message: "Too many tries. Wait a little." },
  internal: { status: 500, message: "Something went wrong on the server." },
} as const satisfies Problems;
