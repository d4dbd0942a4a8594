import { MAX_CATALOG_ITEMS, type Catalog, type CatalogItem } from "@holdline/core";
import type { Database, Sql } from "#db/database.ts";
import { ApiError } from "#http/ApiError.ts";

const GIVEN = "unnest($2::text[], $3::text[]) as given (sku, name)";

function valuesOf(restaurantId: string, items: CatalogItem[]): unknown[] {
  return [restaurantId, items.map(({ sku }) => sku), items.map(({ name }) => name)];
}

/** Changes to a catalog take turns, but not on the restaurant's row, where readings would wait too. */
export function changeCatalog<Result>(
  db: Database,
  restaurantId: string,
  change: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.run("select pg_advisory_xact_lock(hashtext('catalog'), hashtext($1))", [restaurantId]);
    const result = await change(tx);
    const { count } = await tx.one<{ count: number }>(
      "select count(*) from catalog_items where restaurant_id = $1",
      [restaurantId],
    );
    if (count > MAX_CATALOG_ITEMS) throw new ApiError("catalog_full");
    return result;
  });
}

export function listItems(sql: Sql, restaurantId: string): Promise<Catalog["items"]> {
  return sql.rows(
    "select sku, name, source from catalog_items where restaurant_id = $1 order by lower(name), sku",
    [restaurantId],
  );
}

export function itemsWithSkus(
  sql: Sql,
  restaurantId: string,
  skus: string[],
): Promise<CatalogItem[]> {
  return sql.rows(
    "select sku, name from catalog_items where restaurant_id = $1 and sku = any($2)",
    [restaurantId, skus],
  );
}

export async function keepGuideItems(
  sql: Sql,
  restaurantId: string,
  items: CatalogItem[],
): Promise<void> {
  await sql.run(
    `insert into catalog_items select distinct $1::uuid, sku, name, 'guide' from ${GIVEN}
     on conflict (restaurant_id, sku, name) do update set source = 'guide'`,
    valuesOf(restaurantId, items),
  );
}

export async function removeGuideItems(
  sql: Sql,
  restaurantId: string,
  items: CatalogItem[],
): Promise<void> {
  await sql.run(
    `delete from catalog_items
     where restaurant_id = $1 and source = 'guide' and (sku, name) in (select * from ${GIVEN})`,
    valuesOf(restaurantId, items),
  );
}

export async function replaceInventoryItems(
  sql: Sql,
  restaurantId: string,
  items: CatalogItem[],
): Promise<void> {
  await sql.run(
    `with dropped as (
       delete from catalog_items where restaurant_id = $1 and (sku, name) in (
         select sku, name from catalog_items where restaurant_id = $1 and source = 'inventory'
         except select * from ${GIVEN}))
     insert into catalog_items select $1, sku, name, 'inventory' from ${GIVEN}
     on conflict do nothing`,
    valuesOf(restaurantId, items),
  );
}
