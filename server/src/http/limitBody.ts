import type { Endpoint } from "@holdline/core";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "./ApiError.ts";

export const MAX_JSON_BYTES = 256 * 1024;
const MULTIPART_OVERHEAD_BYTES = 4096;

export function limitBody({ upload }: Endpoint): MiddlewareHandler {
  const maxBytes = upload?.maxBytes ?? MAX_JSON_BYTES;
  const maxSize = maxBytes + (upload ? MULTIPART_OVERHEAD_BYTES : 0);

  function refuse(): never {
    const message = `The limit is ${maxBytes} bytes.`;
    throw new ApiError("too_large", { message, details: { maxBytes } });
  }

  const measure = bodyLimit({
    maxSize,
    onError(context) {
      // With half a body unread, the connection is no use for another request.
      context.header("connection", "close");
      return refuse();
    },
  });

  // Measuring turns the body into a web stream, which is slow. Node holds a body to its stated length.
  return (context, next) => {
    const statedLength = context.req.header("content-length");
    if (statedLength === undefined) return measure(context, next);
    return Number(statedLength) > maxSize ? refuse() : next();
  };
}
