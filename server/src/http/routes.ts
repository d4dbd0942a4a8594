import { problemSchema, type Endpoint, type ResponseOf } from "@holdline/core";
import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import type { Context, MiddlewareHandler } from "hono";
import { z } from "zod";
import { answerJson } from "./answerJson.ts";
import { ApiError } from "./ApiError.ts";
import type { Caller, DeviceCaller, HttpEnv, UserCaller } from "./caller.ts";
import { limitBody } from "./limitBody.ts";

type RouteEnv = HttpEnv & { Variables: { caller: Caller } };
export type Routes = OpenAPIHono<RouteEnv>;

type CallerOf<E> = E extends { callers: infer Callers extends keyof CallerKinds }
  ? CallerKinds[Callers]
  : UserCaller;
type CallerKinds = { anyone: undefined; device: DeviceCaller; userOrDevice: Caller };
type Parsed<E, Part extends string> =
  E extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export type Call<E extends Endpoint> = {
  caller: CallerOf<E>;
  params: Parsed<E, "params">;
  query: Parsed<E, "query">;
  body: Parsed<E, "body">;
  file: E extends { upload: object } ? File : undefined;
  fields: Parsed<E["upload"], "fields">;
  context: Context<RouteEnv>;
};

export function createRoutes(): Routes {
  return new OpenAPIHono<RouteEnv>({
    defaultHook(result) {
      if (result.success) return;
      const faults = result.error.issues
        .flatMap((issue) =>
          issue.code === "invalid_union" ? [issue, ...issue.errors.flat()] : issue,
        )
        .slice(0, 5)
        .map(({ path, message }) => `${path.join(".") || "body"}: ${message}`);
      throw new ApiError("invalid_request", { message: faults.join("; ") });
    },
  });
}

/** Answers an endpoint of the contract. The handler gives the JSON, or a Response of its own. */
export function serve<const E extends Endpoint>(
  routes: Routes,
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResponseOf<E> | Response>,
): void {
  routes.openapi(describe(endpoint), async (context: Context<RouteEnv>) => {
    // The validators have run on the endpoint's own schemas, which Hono's types can't follow.
    const valid = (part: string) =>
      context.req.valid(part as never) as Record<string, unknown> | undefined;
    const fields = valid("form");
    const answer = await handle({
      caller: context.get("caller"),
      params: valid("param"),
      query: valid("query"),
      body: valid("json"),
      file: endpoint.upload && fields?.[endpoint.upload.file],
      fields,
      context,
    } as Call<E>);
    return answer instanceof Response ? answer : answerJson(context, answer);
  });
}

function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, callers, params, query, response, responseType } = endpoint;
  const content = bodyContent(endpoint);
  return {
    method,
    path,
    summary,
    security: callers === "anyone" ? [] : [{ bearer: [] }],
    // Strangers are turned away before their body is read.
    middleware: [
      ...(callers === "anyone" ? [] : [admit(callers)]),
      ...(content ? [limitBody(endpoint)] : []),
    ],
    request: { params, query, body: content && { required: true, content } },
    responses: {
      200: {
        description: "Done",
        content: { [responseType ?? "application/json"]: { schema: response } },
      },
      default: {
        description: "Refused",
        content: { "application/json": { schema: problemSchema } },
      },
    },
  };
}

function bodyContent({
  body,
  upload,
}: Endpoint): Record<string, { schema: z.ZodType }> | undefined {
  if (!upload) return body && { "application/json": { schema: body } };
  const file = z.file().meta({ type: "string", format: "binary" });
  return {
    "multipart/form-data": { schema: z.object({ ...upload.fields?.shape, [upload.file]: file }) },
  };
}

function admit(callers: Caller["kind"] | "userOrDevice" = "user"): MiddlewareHandler<RouteEnv> {
  return async (context, next) => {
    const caller = await context.get("identify")();
    if (callers !== "userOrDevice" && callers !== caller.kind) throw new ApiError("forbidden");
    context.set("caller", caller);
    await next();
  };
}
