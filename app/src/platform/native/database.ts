import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "../storage.ts";

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("holdline.db");
  return {
    exec: (script) => database.execAsync(script),
    all: (sql, values) => database.getAllAsync(sql, values),
    async run(sql, values) {
      await database.runAsync(sql, values);
    },
  };
}
