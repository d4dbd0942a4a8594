import { nextSetup, type Instant, type Setup, type SetupContent } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { currentSetup } from "#db/setupSnapshots.ts";
import { replanSessions } from "#features/sessions/plan.ts";
import type { Owned } from "#http/access.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { changeRestaurant, type CallAbout } from "#http/changeRestaurant.ts";

/** The one way to change a setup: `edit` changes the tables, and a new version follows from them. */
export function editSetup(
  parts: Base,
  call: CallAbout,
  owned: Owned,
  edit: (tx: Sql, previous: Setup) => Promise<unknown>,
): Promise<{ setup: Setup }> {
  return changeRestaurant(
    parts,
    call,
    { ability: "manage", owned },
    async ({ tx, restaurantId, now }) => {
      const previous = await currentSetup(tx, restaurantId);
      await edit(tx, previous);
      return { setup: await storeVersion(tx, restaurantId, previous, now) };
    },
  );
}

export function requireWithin(max: number, count: number): void {
  if (count > max) throw new ApiError("setup_full", { details: { max } });
}

export async function storeVersion(
  tx: Sql,
  restaurantId: string,
  previous: Setup | null,
  now: Instant,
): Promise<Setup> {
  const setup = nextSetup(previous, await contentOf(tx, restaurantId), now);
  await tx.run(
    `with stored as (insert into setup_versions values ($1, $2, $3, $4))
     update restaurants set setup_version = $2 where id = $1`,
    [restaurantId, setup.version, now, setup],
  );
  await replanSessions(tx, previous, setup);
  return setup;
}

function contentOf(sql: Sql, restaurantId: string): Promise<SetupContent> {
  return sql.one(
    `select id as restaurant_id, name, timezone, unit, preset,
       to_json(array(
         select json_build_object(
           'id', id, 'name', name, 'type', type, 'active', active,
           'productIds', array(
             select product_id from area_products where area_id = areas.id order by position),
           'schedule', json_build_object(
             'timesOfDay', times_of_day, 'graceMin', grace_min, 'weekdays', weekdays))
         from areas join schedules on area_id = id where restaurant_id = $1 order by position
       )) as areas,
       to_json(array(
         select json_build_object(
           'id', id, 'name', name, 'catalogSku', catalog_sku, 'recognitionLabel', recognition_label,
           'minF', min_f, 'maxF', max_f, 'correctiveRuleId', corrective_rule_id, 'active', active)
         from products where restaurant_id = $1 order by lower(name), recognition_label
       )) as products,
       to_json(array(
         select json_build_object(
           'id', id, 'kind', kind, 'steps', steps, 'allowReheat', allow_reheat,
           'reheatToF', reheat_to_f, 'reTempWithinMin', re_temp_within_min)
         from corrective_rules where restaurant_id = $1 order by position
       )) as rules,
       to_json(array(
         select date from closed_dates where restaurant_id = $1 order by date
       )) as closed_dates
     from restaurants where id = $1`,
    [restaurantId],
  );
}
