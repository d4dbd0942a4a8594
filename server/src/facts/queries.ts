import { countedAt, photoKeyOf, type Entry, type LocalDate } from "@holdline/core";
import type { Sql } from "#db/database.ts";

export async function appendEntry(sql: Sql, entry: Entry, digest: string): Promise<void> {
  await sql.send(
    `with counter as (
       update restaurants set last_position = last_position + 1 where id = $2 returning last_position
     )
     insert into facts (id, restaurant_id, position, kind, area_id, date, session_id, reading_id,
       photo_key, counted_at, digest, entry)
     select $1, $2, last_position, $3, $4, $5, $6, $7, $8, $9, $10, $11 from counter`,
    [
      entry.id,
      entry.restaurantId,
      entry.kind,
      entry.areaId,
      entry.date,
      entry.sessionId,
      "readingId" in entry ? entry.readingId : null,
      photoKeyOf(entry),
      countedAt(entry),
      digest,
      entry,
    ],
  );
}

export async function findReadingEntry(
  sql: Sql,
  id: string,
): Promise<Entry<"reading"> | undefined> {
  const row = await sql.first<{ entry: Entry<"reading"> }>(
    "select entry from facts where id = $1 and kind = 'reading'",
    [id],
  );
  return row?.entry;
}

export const ENTRIES_PER_PULL = 500;

export type Feed = { entries: Entry[]; cursor: number; more: boolean };

/**
 * A restaurant's entries after a cursor, in their order of arrival. A phone that is new, or long
 * away, skips what came before `since`, but not food that still awaits an outcome.
 */
export async function entriesAfter(
  sql: Sql,
  restaurantId: string,
  cursor: number,
  since: LocalDate,
): Promise<Feed> {
  const { start } = await sql.one<{ start: number }>(
    `select case when $2::bigint between greatest(1, last_position - $4) and last_position then $2
       else greatest(
         -- A cursor from beyond the end comes from before a restore.
         case when $2 <= last_position then $2 end,
         least(
           last_position,
           (select min(position - 1) from facts where restaurant_id = $1 and date >= $3),
           (select min(position - 1) from corrections c join facts on facts.id = c.reading_id
            where c.restaurant_id = $1 and not settled)))
       end as start
     from restaurants where id = $1`,
    [restaurantId, cursor, since, ENTRIES_PER_PULL],
  );
  const rows = await sql.rows<{ position: number; entry: Entry }>(
    `select position, entry from facts
     where restaurant_id = $1 and position > $2 order by position limit $3`,
    [restaurantId, start, ENTRIES_PER_PULL],
  );
  return {
    entries: rows.map(({ entry }) => entry),
    cursor: rows.at(-1)?.position ?? start,
    more: rows.length === ENTRIES_PER_PULL,
  };
}
