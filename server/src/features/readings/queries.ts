import type { Entry, LocalDate } from "@holdline/core";
import type { Sql } from "#db/database.ts";

/** Both dates included; every area if none is named. */
export type Span = { from: LocalDate; to: LocalDate; areaId?: string };

const MOST_AWAITING_LISTED = 500;

export async function selectEntries(sql: Sql, text: string, values: unknown[]): Promise<Entry[]> {
  return (await sql.rows<{ entry: Entry }>(text, values)).map(({ entry }) => entry);
}

export function entriesIn(
  sql: Sql,
  restaurantId: string,
  { from, to, areaId }: Span,
): Promise<Entry[]> {
  return selectEntries(
    sql,
    `select entry from facts
     where restaurant_id = $1 and date between $2 and $3 and area_id = coalesce($4, area_id)
       and kind not in ('start', 'submit', 'sign_off')`,
    [restaurantId, from, to, areaId],
  );
}

/** The log of the reading's area and date. */
export function entriesAround(sql: Sql, readingId: string): Promise<Entry[]> {
  return selectEntries(
    sql,
    `select around.entry from facts reading join facts around using (restaurant_id, date, area_id)
     where reading.id = $1`,
    [readingId],
  );
}

export async function readingIdsOn(
  sql: Sql,
  restaurantId: string,
  date: LocalDate,
): Promise<string[]> {
  const rows = await sql.rows<{ id: string }>(
    "select id from facts where restaurant_id = $1 and date = $2 and kind = 'reading'",
    [restaurantId, date],
  );
  return rows.map(({ id }) => id);
}

export function entriesAwaitingApproval(sql: Sql, restaurantId: string): Promise<Entry[]> {
  return selectEntries(
    sql,
    `select entry from awaiting_approval awaiting join facts on facts.id = awaiting.reading_id
     where awaiting.restaurant_id = $1 order by counted_at limit $2`,
    [restaurantId, MOST_AWAITING_LISTED],
  );
}

export async function awaitApproval(sql: Sql, { id, restaurantId }: Entry): Promise<void> {
  await sql.send("insert into awaiting_approval values ($1, $2)", [id, restaurantId]);
}

export async function stopAwaitingApproval(sql: Sql, readingId: string): Promise<void> {
  await sql.send("delete from awaiting_approval where reading_id = $1", [readingId]);
}

export async function countHeldFacts(sql: Sql, restaurantId: string): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    "select count(*) from held_facts where restaurant_id = $1",
    [restaurantId],
  );
  return count;
}
