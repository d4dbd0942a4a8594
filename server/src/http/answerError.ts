import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";
import type { Logger } from "pino";
import { ApiError } from "./ApiError.ts";

export function answerError(log: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) {
      context.header("retry-after", error.problem.details?.retryAfterSeconds?.toString());
      return context.json(error.problem, error.status);
    }
    // Hono's own refusals: malformed JSON, or the wrong content type.
    if (error instanceof HTTPException) {
      return context.json(
        new ApiError("invalid_request", { message: error.message }).problem,
        error.status,
      );
    }
    log.error({ stack: error.stack, route: routePath(context) }, "A request failed");
    return context.json(new ApiError("internal").problem, 500);
  };
}
