import { promisify } from "node:util";
import { constants, gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

/** A smaller answer arrives in one burst of packets either way. */
const COMPRESS_FROM_BYTES = 8 * 1024;

const compress = promisify(gzip);

function takesGzip(context: Context): boolean {
  return (
    accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip"
  );
}

export async function answerJson(context: Context, answer: unknown): Promise<Response> {
  const json = JSON.stringify(answer);
  context.header("content-type", "application/json");
  if (json.length < COMPRESS_FROM_BYTES || !takesGzip(context)) return context.body(json);

  context.header("content-encoding", "gzip");
  context.header("vary", "accept-encoding", { append: true });
  return context.body(new Uint8Array(await compress(json, { level: constants.Z_BEST_SPEED })));
}
