import { randomUUID } from "node:crypto";
import { endpoints } from "@holdline/core";
import { v5 as uuidFromName } from "uuid";
import { currentSetup } from "#db/setupSnapshots.ts";
import { beginMembership } from "#features/team/memberships.ts";
import { authorize, requirePassword } from "#http/access.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { lockForChange } from "#http/changeRestaurant.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { editSetup, requireWithin, storeVersion } from "./editSetup.ts";
import {
  displayCodeOf,
  insertRestaurant,
  replaceDisplayCode,
  restaurantsOf,
  updateClosedDates,
  updateDetails,
} from "./restaurants.ts";

const MAX_CLOSED_DATES = 5000;

export function restaurantRoutes(parts: Base): Routes {
  const { db, clock } = parts;
  const routes = createRoutes();

  serve(routes, endpoints.listRestaurants, async ({ caller }) => ({
    restaurants: await restaurantsOf(db, caller, clock.now()),
  }));

  serve(routes, endpoints.createRestaurant, async ({ caller, body }) => {
    requirePassword(caller);
    const { requestId = randomUUID(), name, timezone, unit, preset, role } = body;
    const id = uuidFromName([requestId, name, timezone, unit, preset, role].join(), caller.userId);
    await db.transaction(async (tx) => {
      if (!(await insertRestaurant(tx, id, body))) return;
      const now = await lockForChange(parts, tx, id);
      await beginMembership(tx, { restaurantId: id, userId: caller.userId, role }, now);
      await storeVersion(tx, id, null, now);
    });
    // A retry can come after its sender has lost that role.
    const access = await authorize(db, caller, "readLogs", "restaurant", id);
    if (access.role !== role) throw new ApiError("forbidden");
    return { id, ...(await displayCodeOf(db, id)), setup: await currentSetup(db, id) };
  });

  serve(routes, endpoints.getSetup, async ({ caller, params }) => {
    await authorize(db, caller, "readLogs", "restaurant", params.id);
    return currentSetup(db, params.id);
  });

  serve(routes, endpoints.updateRestaurant, (call) =>
    editSetup(parts, call, "restaurant", (tx) => updateDetails(tx, call.params.id, call.body)),
  );

  serve(routes, endpoints.updateClosedDates, (call) =>
    editSetup(parts, call, "restaurant", (tx, { closedDates }) => {
      requireWithin(MAX_CLOSED_DATES, closedDates.length + call.body.add.length);
      return updateClosedDates(tx, call.params.id, call.body);
    }),
  );

  serve(routes, endpoints.getDisplayCode, async ({ caller, params }) => {
    await authorize(db, caller, "manage", "restaurant", params.id);
    return displayCodeOf(db, params.id);
  });

  serve(routes, endpoints.replaceDisplayCode, async ({ caller, params }) => {
    await authorize(db, caller, "manage", "restaurant", params.id);
    return replaceDisplayCode(db, params.id);
  });

  return routes;
}
