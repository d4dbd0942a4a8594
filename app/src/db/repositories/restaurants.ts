import { setupSchema, type Setup } from "@holdline/core";
import { z } from "zod";
import type { SqlConnection } from "#platform/storage.ts";
import { jsonText } from "../schemas/json.ts";
import { selectValues } from "./select.ts";

const bookmarkSchema = z.object({ cursor: z.int(), setupVersion: z.int() });
/** How much of a restaurant's feed the phone has. */
export type Bookmark = z.infer<typeof bookmarkSchema>;

export type RestaurantRepository = {
  setup(id: string): Promise<Setup | undefined>;
  bookmark(id: string): Promise<Bookmark | undefined>;
  saveSetup(setup: Setup): Promise<void>;
  saveCursor(id: string, cursor: number): Promise<void>;
  removeAllBut(ids: string[]): Promise<void>;
};

export function restaurantRepository(sql: SqlConnection): RestaurantRepository {
  return {
    async setup(id) {
      const query = "select setup as value from restaurants where id = ?";
      return (await selectValues(sql, jsonText(setupSchema), query, [id]))[0];
    },
    async bookmark(id) {
      const [row] = await sql.all(
        "select cursor, setup ->> 'version' as setupVersion from restaurants where id = ?",
        [id],
      );
      return row === undefined ? row : bookmarkSchema.parse(row);
    },
    saveSetup: (setup) =>
      sql.run(
        "insert into restaurants values (?, ?, 0) on conflict do update set setup = excluded.setup",
        [setup.restaurantId, JSON.stringify(setup)],
      ),
    saveCursor: (id, cursor) =>
      sql.run("update restaurants set cursor = ? where id = ?", [cursor, id]),
    removeAllBut: (ids) =>
      sql.run("delete from restaurants where id not in (select value from json_each(?))", [
        JSON.stringify(ids),
      ]),
  };
}
