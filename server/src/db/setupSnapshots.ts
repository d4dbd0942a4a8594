import type { Setup } from "@holdline/core";
import { LRUCache } from "lru-cache";
import type { Sql } from "#db/database.ts";

const snapshots = new LRUCache<string, Setup>({ max: 2000 });

/**
 * A committed version never changes, so it is cached. Don't ask for one that the same transaction
 * wrote: after a rollback its number is used again.
 */
export async function setupVersion(
  sql: Sql,
  restaurantId: string,
  version: number,
): Promise<Setup> {
  const key = `${restaurantId}/${version}`;
  const cached = snapshots.get(key);
  if (cached) return cached;
  const { setup } = await sql.one<{ setup: Setup }>(
    "select setup from setup_versions where restaurant_id = $1 and version = $2",
    [restaurantId, version],
  );
  snapshots.set(key, setup);
  return setup;
}

export async function currentSetup(sql: Sql, restaurantId: string): Promise<Setup> {
  const { version } = await sql.one<{ version: number }>(
    "select setup_version as version from restaurants where id = $1",
    [restaurantId],
  );
  return setupVersion(sql, restaurantId, version);
}
