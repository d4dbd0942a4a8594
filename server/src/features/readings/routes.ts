import {
  endpoints,
  localDateOf,
  readingDetailIn,
  recordsOf,
  type LoggedReading,
} from "@holdline/core";
import { currentSetup } from "#db/setupSnapshots.ts";
import { photosToCheck } from "#features/recognition/photosToCheck.ts";
import { authorize } from "#http/access.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { readLogbook } from "./logbook.ts";
import { entriesAround, readingIdsOn } from "./queries.ts";
import { reviewOf } from "./review.ts";

export function readingRoutes({ db, clock }: Base): Routes {
  const routes = createRoutes();

  serve(routes, endpoints.getReading, async ({ caller, params }) => {
    const { restaurantId } = await authorize(db, caller, "readLogs", "reading", params.id);
    const [log, setup] = await Promise.all([
      entriesAround(db, params.id),
      currentSetup(db, restaurantId),
    ]);
    return found(readingDetailIn(recordsOf(log, setup, clock.now()), params.id));
  });

  serve(routes, endpoints.listReadings, async ({ caller, params, query }) => {
    await authorize(db, caller, "readLogs", "restaurant", params.id);
    const setup = await currentSetup(db, params.id);
    const now = clock.now();
    const date = query.date ?? localDateOf(now, setup.timezone);
    const logbook = await readLogbook(
      db,
      setup,
      { from: date, to: date, areaId: query.areaId },
      now,
    );
    return { ...logbook, ...pageOf(logbook.readings, query) };
  });

  serve(routes, endpoints.listPhotosToCheck, async ({ caller, params, query }) => {
    await authorize(db, caller, "readReports", "restaurant", params.id);
    const marked = await photosToCheck(db, await readingIdsOn(db, params.id, query.date));
    return { readingIds: [...marked] };
  });

  serve(routes, endpoints.getReview, async ({ caller, params }) => {
    await authorize(db, caller, "manage", "restaurant", params.id);
    return reviewOf(db, await currentSetup(db, params.id), clock.now());
  });

  return routes;
}

/** A page begins after a reading, not at a number, so one that syncs meanwhile repeats no other. */
function pageOf(
  all: LoggedReading[],
  { after, limit }: { after?: string; limit: number },
): { readings: LoggedReading[]; next: string | null } {
  const start = all.findIndex(({ id }) => id === after) + 1;
  if (after && start === 0) {
    throw new ApiError("invalid_request", { message: "after: not a reading of this list" });
  }
  const readings = all.slice(start, start + limit);
  const last = readings.at(-1);
  return { readings, next: last && last !== all.at(-1) ? last.id : null };
}
