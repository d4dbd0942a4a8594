import { z } from "zod";
import type { SqlConnection, SqlValue } from "#platform/storage.ts";

/** The one column of a query that names it `value`. */
export async function selectValues<Value>(
  sql: SqlConnection,
  schema: z.ZodType<Value>,
  query: string,
  values: SqlValue[] = [],
): Promise<Value[]> {
  return rowsSchema.parse(await sql.all(query, values)).map(({ value }) => schema.parse(value));
}

const rowsSchema = z.array(z.object({ value: z.unknown() }));
