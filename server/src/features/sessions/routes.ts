import { daysAfter, endpoints, localDateOf, sessionsOn } from "@holdline/core";
import { currentSetup } from "#db/setupSnapshots.ts";
import { authorize } from "#http/access.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";
import { sessionRows, summarize, UNTOUCHED } from "./queries.ts";

export function sessionRoutes({ db, clock }: Base): Routes {
  const routes = createRoutes();

  serve(routes, endpoints.listSessions, async ({ caller, params, query }) => {
    await authorize(db, caller, "readLogs", "restaurant", params.id);
    const setup = await currentSetup(db, params.id);
    const now = clock.now();
    const today = localDateOf(now, setup.timezone);
    const date = query.date ?? today;
    const sessions =
      date > daysAfter(today, 1)
        ? sessionsOn(setup, date).map((session) => ({ ...session, ...UNTOUCHED }))
        : await sessionRows(db, [params.id], date, date);
    return { sessions: sessions.map((session) => summarize(session, now)) };
  });

  return routes;
}
