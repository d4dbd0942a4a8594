import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Logger } from "pino";
import { ApiError } from "./ApiError.ts";
import { idOf, type Caller } from "./caller.ts";

/** Logs the route's pattern and never the address, the headers or the body, where secrets travel. */
export function logRequests(log: Logger): MiddlewareHandler<{ Variables: { caller?: Caller } }> {
  return async (context, next) => {
    const began = performance.now();
    await next();
    const { req, res, error } = context;
    const caller = context.get("caller");
    const route = routePath(context);
    log[route === "/health" && res.ok ? "debug" : "info"](
      {
        method: req.method,
        route,
        status: res.status,
        ms: Math.round(performance.now() - began),
        reason: error instanceof ApiError ? error.problem.reason : undefined,
        ...(caller && { [caller.kind]: idOf(caller) }),
      },
      "Answered",
    );
  };
}
