import type { Sql } from "#db/database.ts";

/** Those of the readings whose photo plainly isn't the product that they were logged as. */
export async function photosToCheck(sql: Sql, readingIds: string[]): Promise<Set<string>> {
  const marks = await sql.rows<{ readingId: string }>(
    "select reading_id from photos_to_check where reading_id = any($1)",
    [readingIds],
  );
  return new Set(marks.map(({ readingId }) => readingId));
}

export async function markPhotoToCheck(sql: Sql, readingId: string): Promise<void> {
  await sql.run("insert into photos_to_check values ($1) on conflict do nothing", [readingId]);
}
