import { daysAfter, endpoints, localDateOf, RECENT_DAYS } from "@holdline/core";
import { currentSetup } from "#db/setupSnapshots.ts";
import { authorize } from "#http/access.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { entriesAfter } from "./queries.ts";

export function feedRoutes({ db, clock }: Base): Routes {
  const routes = createRoutes();

  serve(routes, endpoints.pullChanges, async ({ caller, params, query }) => {
    await authorize(db, caller, "readLogs", "restaurant", params.id);
    const setup = await currentSetup(db, params.id);
    const since = daysAfter(localDateOf(clock.now(), setup.timezone), -RECENT_DAYS);
    const feed = await entriesAfter(db, params.id, query.cursor, since);
    return { ...feed, setup: setup.version === query.setupVersion ? null : setup };
  });

  return routes;
}
