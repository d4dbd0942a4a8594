import { hash } from "node:crypto";
import { SECOND_MS } from "@holdline/core";
import { RateLimiterPostgres, type RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "#db/database.ts";
import { ApiError } from "./ApiError.ts";

export type Allowance = { name: string; tries: number; perSeconds: number };

/** Counted in PostgreSQL, so it holds across servers. Beyond it, both reject with `rate_limited`. */
export type RateLimit = {
  /** Counts every call. */
  spend(key: string): Promise<void>;
  /** Counts only the attempts that find nothing, so that no honest burst is refused. */
  guess<Found>(key: string, attempt: () => Promise<Found | undefined>): Promise<Found | undefined>;
};

/** It takes connections of its own, so never call it inside a transaction. */
export function createRateLimit(db: Database, { name, tries, perSeconds }: Allowance): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix: name,
    points: tries,
    duration: perSeconds,
  });

  function refuseBeyond(allowed: number, count: RateLimiterRes | null): void {
    if (count === null || count.consumedPoints <= allowed) return;
    const retryAfterSeconds = Math.ceil(count.msBeforeNext / SECOND_MS);
    throw new ApiError("rate_limited", { details: { retryAfterSeconds } });
  }

  async function spend(key: string): Promise<void> {
    refuseBeyond(tries, await limiter.penalty(hash("sha256", key)));
  }

  async function requireTryLeft(key: string): Promise<void> {
    refuseBeyond(tries - 1, await limiter.get(hash("sha256", key)));
  }

  return {
    spend,
    async guess(key, attempt) {
      await requireTryLeft(key);
      const result = await attempt();
      // Guesses sent side by side all pass the first check, so a lucky one is checked again.
      await (result === undefined ? spend(key) : requireTryLeft(key));
      return result;
    },
  };
}
