import type { Sql } from "#db/database.ts";
import { authorize } from "#http/access.ts";
import type { CallAbout } from "#http/changeRestaurant.ts";

/** The id of the restaurant in the path, if the caller may manage it. */
export async function managedRestaurant(sql: Sql, { caller, params }: CallAbout): Promise<string> {
  return (await authorize(sql, caller, "manage", "restaurant", params.id)).restaurantId;
}
