import { DEFAULT_GRACE_MIN, EVERY_WEEKDAY, type Area, type Schedule } from "@holdline/core";
import type { Sql } from "#db/database.ts";

const UNSCHEDULED = { timesOfDay: [], graceMin: DEFAULT_GRACE_MIN, weekdays: EVERY_WEEKDAY };

export async function insertArea(
  sql: Sql,
  restaurantId: string,
  { id, name, type }: Pick<Area, "id" | "name" | "type">,
): Promise<void> {
  await sql.run(
    `insert into areas (restaurant_id, id, name, type, position)
     select $1, $2, $3, $4, coalesce(max(position), 0) + 1 from areas where restaurant_id = $1`,
    [restaurantId, id, name, type],
  );
  await saveSchedule(sql, id, UNSCHEDULED);
}

export async function updateArea(
  sql: Sql,
  id: string,
  { name, type, active }: Partial<Pick<Area, "name" | "type" | "active">>,
): Promise<void> {
  await sql.run(
    `update areas
     set name = coalesce($2, name), type = coalesce($3, type), active = coalesce($4, active)
     where id = $1`,
    [id, name, type, active],
  );
}

export async function saveSchedule(sql: Sql, areaId: string, schedule: Schedule): Promise<void> {
  await sql.run(
    `insert into schedules values ($1, $2, $3, $4)
     on conflict (area_id) do update set times_of_day = $2, grace_min = $3, weekdays = $4`,
    [areaId, schedule.timesOfDay, schedule.graceMin, schedule.weekdays],
  );
}

export async function orderAreas(sql: Sql, restaurantId: string, areaIds: string[]): Promise<void> {
  await sql.run(
    `update areas set position = coalesce(array_position($2::uuid[], id), cardinality($2) + position)
     where restaurant_id = $1`,
    [restaurantId, areaIds],
  );
}

export async function placeProduct(sql: Sql, areaId: string, productId: string): Promise<void> {
  await sql.run(
    `insert into area_products
     select $1, $2, coalesce(max(position), 0) + 1 from area_products where area_id = $1
     on conflict do nothing`,
    [areaId, productId],
  );
}

export async function orderProducts(sql: Sql, areaId: string, productIds: string[]): Promise<void> {
  await sql.run(
    `update area_products
     set position = coalesce(array_position($2::uuid[], product_id), cardinality($2) + position)
     where area_id = $1`,
    [areaId, productIds],
  );
}

export async function removeProduct(sql: Sql, areaId: string, productId: string): Promise<void> {
  await sql.run("delete from area_products where area_id = $1 and product_id = $2", [
    areaId,
    productId,
  ]);
}
