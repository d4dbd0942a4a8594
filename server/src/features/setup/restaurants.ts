import {
  complianceOf,
  localDateOf,
  PRESETS,
  readyRules,
  type Instant,
  type ListedRestaurant,
  type LocalDate,
  type SetupContent,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { sessionRows } from "#features/sessions/queries.ts";
import type { UserCaller } from "#http/caller.ts";
import { randomCode } from "#http/codes.ts";

type Details = Pick<SetupContent, "name" | "timezone" | "unit">;
type DisplayCode = { posDisplayCode: string };

/** False if it was there already. */
export async function insertRestaurant(
  sql: Sql,
  id: string,
  { name, timezone, unit, preset }: Details & Pick<SetupContent, "preset">,
): Promise<boolean> {
  const inserted = await sql.run(
    `insert into restaurants (id, name, timezone, unit, preset, pos_display_code)
     values ($1, $2, $3, $4, $5, $6) on conflict (id) do nothing`,
    [id, name, timezone, unit, preset, randomCode()],
  );
  if (!inserted) return false;
  const rules = readyRules(PRESETS[preset]).map((rule, position) => ({ ...rule, position }));
  await sql.run(
    `insert into corrective_rules
       (restaurant_id, kind, steps, allow_reheat, reheat_to_f, re_temp_within_min, position)
     select $1, * from jsonb_to_recordset($2) as given (kind text, steps text[],
       "allowReheat" boolean, "reheatToF" numeric, "reTempWithinMin" integer, position integer)`,
    [id, JSON.stringify(rules)],
  );
  return true;
}

export async function updateDetails(
  sql: Sql,
  id: string,
  details: Partial<Details>,
): Promise<void> {
  await sql.run(
    `update restaurants
     set name = coalesce($2, name), timezone = coalesce($3, timezone), unit = coalesce($4, unit)
     where id = $1`,
    [id, details.name, details.timezone, details.unit],
  );
}

export async function updateClosedDates(
  sql: Sql,
  id: string,
  { add, remove }: { add: LocalDate[]; remove: LocalDate[] },
): Promise<void> {
  await sql.run("delete from closed_dates where restaurant_id = $1 and date = any($2)", [
    id,
    remove,
  ]);
  await sql.run("insert into closed_dates select $1, unnest($2::date[]) on conflict do nothing", [
    id,
    add,
  ]);
}

export function displayCodeOf(sql: Sql, id: string): Promise<DisplayCode> {
  return sql.one("select pos_display_code from restaurants where id = $1", [id]);
}

export function replaceDisplayCode(sql: Sql, id: string): Promise<DisplayCode> {
  return sql.one(
    "update restaurants set pos_display_code = $2 where id = $1 returning pos_display_code",
    [id, randomCode()],
  );
}

export async function restaurantsOf(
  sql: Sql,
  caller: UserCaller,
  now: Instant,
): Promise<ListedRestaurant[]> {
  const restaurants = await sql.rows<Details & Pick<ListedRestaurant, "id" | "role">>(
    `select restaurants.id, name, timezone, unit, role
     from memberships join restaurants on restaurants.id = restaurant_id
     where user_id = $1 and ended_at is null and restaurant_id = coalesce($2, restaurant_id)
     order by lower(name), restaurant_id`,
    [caller.userId, caller.onlyRestaurantId],
  );
  const todays = new Map(restaurants.map(({ id, timezone }) => [id, localDateOf(now, timezone)]));
  const sessionsByDate = await Promise.all(
    [...new Set(todays.values())].map((date) => {
      const ids = [...todays.keys()].filter((id) => todays.get(id) === date);
      return sessionRows(sql, ids, date, date);
    }),
  );
  const sessions = sessionsByDate.flat();

  return restaurants.map((restaurant) => {
    const theirs = sessions.filter(({ restaurantId }) => restaurantId === restaurant.id);
    const { percent, ...counts } = complianceOf(theirs, now);
    return { ...restaurant, ...counts, compliance: percent };
  });
}
