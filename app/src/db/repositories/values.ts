import type { z } from "zod";
import type { SqlConnection } from "#platform/storage.ts";
import { jsonText } from "../schemas/json.ts";
import { selectValues } from "./select.ts";

/** Small pieces of JSON, by name. Secrets go in the keychain. */
export type ValueRepository = {
  get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<void>;
};

export function valueRepository(sql: SqlConnection): ValueRepository {
  return {
    async get(key, schema) {
      const query = "select value from stored_values where key = ?";
      return (await selectValues(sql, jsonText(schema), query, [key]))[0];
    },
    set: (key, value) =>
      sql.run(
        "insert into stored_values values (?, ?) on conflict do update set value = excluded.value",
        [key, JSON.stringify(value)],
      ),
  };
}
