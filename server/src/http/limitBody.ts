import type { Endpoint } from "@holdline/core";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "./ApiError.ts";

export const MAX_JSON_BYTES = 256 * 1024;
const MULTIPART_OVERHEAD_BYTES = 4096;

export function limitBody({ upload }: Endpoint): MiddlewareHandler {
  const maxBytes = upload?.maxBytes ?? MAX_JSON_BYTES;
  const measure = bodyLimit({
    maxSize: maxBytes + (upload ? MULTIPART_OVERHEAD_BYTES : 0),
    onError() {
      throw new ApiError("too_large", {
        message: `The limit is ${maxBytes} bytes.`,
        details: { maxBytes },
      });
    },
  });
  // Measuring turns the body into a web stream, which is slow. Node holds a body to its stated length.
  return (context, next) =>
    Number(context.req.header("content-length")) <= maxBytes ? next() : measure(context, next);
}
