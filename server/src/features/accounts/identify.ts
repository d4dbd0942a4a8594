import { MINUTE_MS, msBetween, type Instant } from "@holdline/core";
import type { MiddlewareHandler } from "hono";
import { LRUCache } from "lru-cache";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import type { Caller, HttpEnv } from "#http/caller.ts";
import { findDeviceId, findSignIn } from "./signIns.ts";
import { isSigned, type Tokens } from "./tokens.ts";

const REMEMBERED = { max: 50_000 };

export function identifyCallers(parts: Base & { tokens: Tokens }): MiddlewareHandler<HttpEnv> {
  const { db, clock, tokens } = parts;
  const deviceIds = new LRUCache<string, string>({ ...REMEMBERED, ttl: MINUTE_MS });
  const lastNoted = new LRUCache<string, Instant>(REMEMBERED);

  async function userWith(token: string): Promise<Caller | undefined> {
    const signInId = await tokens.signInIdOf(token);
    return signInId ? findSignIn(db, signInId) : undefined;
  }

  async function deviceWith(token: string): Promise<Caller | undefined> {
    const deviceId = deviceIds.get(token) ?? (await findDeviceId(db, token));
    if (!deviceId) return undefined;
    deviceIds.set(token, deviceId, { noUpdateTTL: true });
    return { kind: "device", deviceId };
  }

  /** At most one write a minute for each device, however fast its queue drains. */
  async function noteHeardFrom(deviceId: string): Promise<void> {
    const now = clock.now();
    const noted = lastNoted.get(deviceId);
    if (noted && Math.abs(msBetween(noted, now)) < MINUTE_MS) return;
    lastNoted.set(deviceId, now);
    await db.run("update devices set last_seen_at = $2 where id = $1", [deviceId, now]);
  }

  async function identify(authorization: string = ""): Promise<Caller> {
    const token = authorization.replace(/^bearer +/i, "");
    const caller = token && (await (isSigned(token) ? userWith(token) : deviceWith(token)));
    if (!caller) throw new ApiError("unauthenticated");
    if (caller.deviceId) await noteHeardFrom(caller.deviceId);
    return caller;
  }

  return (context, next) => {
    context.set("identify", () => identify(context.req.header("authorization")));
    return next();
  };
}
