import type { z } from "zod";

/** One route of the API. The server's validation, its OpenAPI document and the app's client all come from it. */
export type Endpoint = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** With parameters in braces: `/areas/{id}`. */
  path: string;
  summary: string;
  /** Whose bearer token it takes. Left out, a signed-in user's. */
  callers?: "anyone" | "device" | "userOrDevice";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A multipart body: the name of its one file, and any text fields beside it. */
  upload?: { file: string; maxBytes: number; fields?: z.ZodObject };
  response: z.ZodType;
  /** Its media type, if not JSON. */
  responseType?: string;
};

/** The errors of a feature, by the stable `reason` that the app translates. */
export type Problems = Record<string, { status: ProblemStatus; message: string }>;

export type ProblemStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 502 | 503;

type Sent<E, Part extends string> =
  E extends Record<Part, infer Schema extends z.ZodType> ? Record<Part, z.input<Schema>> : unknown;

/** What a client passes to call an endpoint. `File` is whatever its FormData takes. */
export type RequestOf<E extends Endpoint, File> = Sent<E, "params"> &
  Sent<E, "query"> &
  Sent<E, "body"> &
  (E extends { upload: infer Upload } ? { file: File } & Sent<Upload, "fields"> : unknown);

export type ResponseOf<E extends Endpoint> = z.output<E["response"]>;

/** A client: one method per endpoint, each with any options of the client's own. */
export type ClientOf<Table extends Record<string, Endpoint>, File, Options = unknown> = {
  [Name in keyof Table]: unknown extends RequestOf<Table[Name], File>
    ? (request?: Options) => Promise<ResponseOf<Table[Name]>>
    : (request: RequestOf<Table[Name], File> & Options) => Promise<ResponseOf<Table[Name]>>;
};

/** Any endpoint's request, as the inside of a client sees it. */
export type AnyRequest<File> = {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: File;
  fields?: Record<string, string>;
};

export function pathOf(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
}
