import { deserialize, serialize } from "node:v8";
import type { Instant } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import type { DatedLook } from "./matching/appearance.ts";
import { MODEL_ID } from "./model/files.ts";
import type { Look } from "./model/look.ts";

export const MAX_EXAMPLES = 24;

export type Example = {
  id: string;
  restaurantId: string;
  productId: string;
  /** Null for a photo that a manager taught. */
  areaId: string | null;
  photoKey: string;
  at: Instant;
};
export type LearnedExample = DatedLook & Pick<Example, "id" | "photoKey"> & { marked: boolean };

const COLUMNS = "id, restaurant_id, product_id, area_id, photo_key, at";

/** If the product already has this photo, that example is renewed and keeps its id. */
export async function addExample(sql: Sql, example: Example): Promise<void> {
  const { id, restaurantId, productId, areaId, photoKey, at } = example;
  await sql.send(
    `insert into examples (${COLUMNS}) values ($1, $2, $3, $4, $5, $6)
     on conflict (product_id, photo_key) do update set at = excluded.at`,
    [id, restaurantId, productId, areaId, photoKey, at],
  );
}

export function findExampleWith(
  sql: Sql,
  { productId, photoKey }: Example,
): Promise<{ id: string } | undefined> {
  return sql.first("select id from examples where product_id = $1 and photo_key = $2", [
    productId,
    photoKey,
  ]);
}

export function findExample(sql: Sql, id: string): Promise<Example | undefined> {
  return sql.first(`select ${COLUMNS} from examples where id = $1`, [id]);
}

export async function removeExample(sql: Sql, id: string): Promise<void> {
  await sql.run("delete from examples where id = $1", [id]);
}

export function recentExamples(
  sql: Sql,
  productId: string,
): Promise<(Example & { learned: boolean })[]> {
  return sql.rows(
    `select ${COLUMNS}, model = $2 as learned from examples
     where product_id = $1 order by at desc, id limit $3`,
    [productId, MODEL_ID, MAX_EXAMPLES],
  );
}

/** For each product that has learned examples, a digest that changes when they do. */
export async function exampleDigests(sql: Sql, productIds: string[]): Promise<Map<string, string>> {
  const rows = await sql.rows<{ productId: string; digest: string }>(
    `select product_id, md5(array_agg(id order by id)::text) as digest from examples
     where product_id = any($1) and model = $2 group by product_id`,
    [productIds, MODEL_ID],
  );
  return new Map(rows.map(({ productId, digest }) => [productId, digest]));
}

export async function learnedExamples(sql: Sql, productId: string): Promise<LearnedExample[]> {
  const rows = await sql.rows<Omit<LearnedExample, keyof Look> & { look: Buffer }>(
    `select id, photo_key, extract(epoch from at) * 1000 as taken_ms, look,
       exists (select from photos_to_check where reading_id = id) as marked
     from examples
     where product_id = $1 and model = $2 order by at desc, id`,
    [productId, MODEL_ID],
  );
  return rows.map(({ look, ...example }) => ({ ...example, ...deserialize(look) }));
}

/**
 * Takes the newest example that no model has seen, or else one of another model's. If this server
 * stops, another takes it over when the claim runs out.
 */
export function claimExample(
  sql: Sql,
  now: Instant,
): Promise<(Example & { isNew: boolean }) | undefined> {
  return sql.first(
    `update examples set claimed_until = $2::timestamptz + interval '1 minute'
     where id = (
       select id from examples
       -- Unlike <>, this is answered from the index when there is nothing to do.
       where model = coalesce(
           (select min(model) from examples where model < $1),
           (select min(model) from examples where model > $1))
         and (claimed_until is null or claimed_until < $2)
       order by at desc limit 1 for update skip locked)
     returning ${COLUMNS}, look is null as is_new`,
    [MODEL_ID, now],
  );
}

/** Also drops the product's oldest examples beyond the cap. */
export async function saveLook(sql: Sql, { id, productId }: Example, look: Look): Promise<void> {
  await sql.run("update examples set model = $2, look = $3, claimed_until = null where id = $1", [
    id,
    MODEL_ID,
    serialize(look),
  ]);
  await sql.run(
    `delete from examples where id in (
       select id from examples where product_id = $1 and look is not null
       order by at desc, id offset $2)`,
    [productId, MAX_EXAMPLES],
  );
}
