import type { z } from "zod";

/** One route of the API. The server's validation, its OpenAPI document and the app's client all come from it. */
export type Endpoint = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** With parameters in braces: `/areas/{id}`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A multipart body: the name of its one file, and any text fields beside it. */
  upload?: { file: string; maxBytes: number; fields?: z.ZodObject };
  response: z.ZodType;
};

/** The errors of a feature, by the stable `reason` that the app translates. */
export type Problems = Record<string, { status: ProblemStatus; message: string }>;

export type ProblemStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 502 | 503;
