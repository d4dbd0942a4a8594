import {
  complianceOf,
  datesBetween,
  daysAfter,
  endpoints,
  exceptionCounts,
  localDateOf,
  mondayOf,
  type Instant,
  type SessionSummary,
  type WeeklyReport,
} from "@holdline/core";
import { currentSetup } from "#db/setupSnapshots.ts";
import { readLogbook } from "#features/readings/logbook.ts";
import { authorize } from "#http/access.ts";
import type { Base } from "#http/base.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";

export function reportRoutes({ db, clock }: Base): Routes {
  const routes = createRoutes();

  serve(routes, endpoints.getWeeklyReport, async ({ caller, query }) => {
    await authorize(db, caller, "readReports", "restaurant", query.restaurantId);
    const setup = await currentSetup(db, query.restaurantId);
    const { name, timezone, unit } = setup;
    const now = clock.now();
    const from = mondayOf(query.date ?? localDateOf(now, timezone));
    const to = daysAfter(from, 6);
    const logbook = await readLogbook(db, setup, { from, to }, now);
    const { sessions } = logbook;

    return {
      restaurant: { name, timezone, unit },
      areaNames: Object.fromEntries(setup.areas.map((area) => [area.id, area.name])),
      from,
      to,
      generatedAt: now,
      ...figuresOf(sessions, now),
      days: datesBetween(from, to).map((date) => {
        const thatDay = sessions.filter((session) => session.date === date);
        return { date, ...figuresOf(thatDay, now) };
      }),
      counts: exceptionCounts(logbook, sessions),
      ...logbook,
    };
  });

  return routes;
}

function figuresOf(
  sessions: SessionSummary[],
  now: Instant,
): Pick<WeeklyReport, "compliance" | "due" | "onTime"> {
  const { percent, due, onTime } = complianceOf(sessions, now);
  return { compliance: percent, due, onTime };
}
