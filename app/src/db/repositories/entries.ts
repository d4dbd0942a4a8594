import { entrySchema, opensCorrection, type Entry, type LocalDate } from "@holdline/core";
import { z } from "zod";
import type { SqlConnection, SqlValue } from "#platform/storage.ts";
import { jsonText } from "../schemas/json.ts";
import { selectValues } from "./select.ts";

const storedEntrySchema = jsonText(entrySchema);
const areaDaysSchema = z.array(
  z.object({
    restaurantId: z.string(),
    areaId: z.string(),
    date: z.string(),
    hasFailures: z.coerce.boolean(),
  }),
);
/** One area on one date: all that any rule needs to see at once. */
export type AreaDay = z.infer<typeof areaDaysSchema>[number];

export type EntryRepository = {
  find(id: string): Promise<Entry | undefined>;
  since(restaurantId: string, date: LocalDate): Promise<Entry[]>;
  daysBefore(restaurantId: string, date: LocalDate): Promise<AreaDay[]>;
  ofDay(day: AreaDay): Promise<Entry[]>;
  put(entry: Entry): Promise<void>;
  remove(id: string): Promise<void>;
  /** Leaves a day alone while any of it is still in the queue. */
  removeDay(day: AreaDay): Promise<void>;
  /** Spares what is still in the queue. */
  removeAllBut(restaurantIds: string[]): Promise<void>;
};

const IN_DAY = "restaurant_id = ?1 and date = ?2 and area_id = ?3";

export function entryRepository(sql: SqlConnection): EntryRepository {
  function where(condition: string, values: SqlValue[]): Promise<Entry[]> {
    const query = `select entry as value from entries where ${condition}`;
    return selectValues(sql, storedEntrySchema, query, values);
  }

  return {
    find: async (id) => (await where("id = ?", [id]))[0],
    since: (restaurantId, date) => where("restaurant_id = ? and date >= ?", [restaurantId, date]),
    daysBefore: async (restaurantId, date) =>
      areaDaysSchema.parse(
        await sql.all(
          `select restaurant_id as restaurantId, area_id as areaId, date,
             max(opens_correction) as hasFailures
           from entries where restaurant_id = ? and date < ? group by date, area_id`,
          [restaurantId, date],
        ),
      ),
    ofDay: ({ restaurantId, date, areaId }) => where(IN_DAY, [restaurantId, date, areaId]),
    put: (entry) =>
      sql.run("insert or replace into entries values (?, ?, ?, ?, ?, ?)", [
        entry.id,
        entry.restaurantId,
        entry.areaId,
        entry.date,
        Number(entry.kind === "reading" && opensCorrection(entry)),
        JSON.stringify(entry),
      ]),
    remove: (id) => sql.run("delete from entries where id = ?", [id]),
    removeDay: ({ restaurantId, date, areaId }) =>
      sql.run(
        `delete from entries where ${IN_DAY}
         and not exists (select 1 from entries join queue using (id) where ${IN_DAY})`,
        [restaurantId, date, areaId],
      ),
    removeAllBut: (restaurantIds) =>
      sql.run(
        `delete from entries where restaurant_id not in (select value from json_each(?))
         and id not in (select id from queue)`,
        [JSON.stringify(restaurantIds)],
      ),
  };
}
