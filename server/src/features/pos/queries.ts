import type { Entry, LocalDate } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { selectEntries } from "#features/readings/queries.ts";

export function restaurantWithCode(
  sql: Sql,
  code: string,
): Promise<{ id: string; setupVersion: number } | undefined> {
  return sql.first("select id, setup_version from restaurants where pos_display_code = $1", [code]);
}

/** A date's log, of only those areas where some food still has no outcome. */
export function entriesLeftUnresolved(
  sql: Sql,
  restaurantId: string,
  date: LocalDate,
): Promise<Entry[]> {
  return selectEntries(
    sql,
    `select entry from facts
     where restaurant_id = $1 and date = $2 and area_id = any(array(
       select area_id from corrections join facts failed on failed.id = corrections.reading_id
       where corrections.restaurant_id = $1 and not settled and date = $2))`,
    [restaurantId, date],
  );
}
