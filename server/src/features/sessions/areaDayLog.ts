import type { Entry, LocalDate } from "@holdline/core";
import { LRUCache } from "lru-cache";
import type { Sql } from "#db/database.ts";

/** At about a kilobyte each. */
const CACHED_ENTRIES = 50_000;

export type AreaDay = { restaurantId: string; areaId: string; date: LocalDate };

const alreadyRead = new LRUCache<string, { upTo: number; entries: readonly Entry[] }>({
  maxSize: CACHED_ENTRIES,
  sizeCalculation: ({ entries }) => entries.length,
});

/**
 * All that core needs to derive the state of an area's sessions and corrections on one date.
 * Entries never change and commit in order, so only new ones are read. Don't ask in a transaction
 * that has added one: after a rollback its position is used again.
 */
export async function areaDayLog(
  sql: Sql,
  { restaurantId, areaId, date }: AreaDay,
): Promise<readonly Entry[]> {
  const key = `${restaurantId}/${areaId}/${date}`;
  const known = alreadyRead.get(key) ?? { upTo: 0, entries: [] };
  const rows = await sql.rows<{ position: number; entry: Entry }>(
    `select position, entry from facts
     where restaurant_id = $1 and date = $2 and area_id = $3 and position > $4 order by position`,
    [restaurantId, date, areaId, known.upTo],
  );
  const upTo = rows.at(-1)?.position;
  if (upTo === undefined) return known.entries;
  const entries = [...known.entries, ...rows.map(({ entry }) => entry)];
  alreadyRead.set(key, { upTo, entries });
  return entries;
}
