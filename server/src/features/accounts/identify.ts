import { MINUTE_MS, msBetween, type Instant } from "@holdline/core";
import type { MiddlewareHandler } from "hono";
import { LRUCache } from "lru-cache";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import type { Caller, HttpEnv } from "#http/caller.ts";
import { findSignIn } from "./signIns.ts";
import type { Tokens } from "./tokens.ts";

export function identifyCallers(parts: Base & { tokens: Tokens }): MiddlewareHandler<HttpEnv> {
  const { db, clock, tokens } = parts;
  const lastNoted = new LRUCache<string, Instant>({ max: 50_000 });

  /** At most one write a minute for each device, however fast its queue drains. */
  async function noteHeardFrom(deviceId: string): Promise<void> {
    const now = clock.now();
    const noted = lastNoted.get(deviceId);
    if (noted && Math.abs(msBetween(noted, now)) < MINUTE_MS) return;
    const known = await db.run("update devices set last_seen_at = $2 where id = $1", [
      deviceId,
      now,
    ]);
    if (!known) throw new ApiError("unauthenticated");
    lastNoted.set(deviceId, now);
  }

  async function identify(authorization: string = ""): Promise<Caller> {
    const claims = await tokens.read(authorization.replace(/^bearer +/i, ""));
    const caller: Caller | undefined =
      claims?.kind === "device"
        ? { kind: "device", deviceId: claims.sub }
        : claims && (await findSignIn(db, claims.sid));
    if (!caller) throw new ApiError("unauthenticated");
    if (caller.deviceId) await noteHeardFrom(caller.deviceId);
    return caller;
  }

  return (context, next) => {
    context.set("identify", () => identify(context.req.header("authorization")));
    return next();
  };
}
