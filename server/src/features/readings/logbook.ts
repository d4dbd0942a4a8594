import { recordsOf, type Instant, type Logbook, type Setup } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { sessionRows, summarize } from "#features/sessions/queries.ts";
import { entriesIn, type Span } from "./queries.ts";

export async function readLogbook(
  sql: Sql,
  setup: Setup,
  span: Span,
  now: Instant,
): Promise<Logbook> {
  const [log, sessions] = await Promise.all([
    entriesIn(sql, setup.restaurantId, span),
    sessionRows(sql, [setup.restaurantId], span.from, span.to),
  ]);
  return {
    ...recordsOf(log, setup, now),
    sessions: sessions
      .filter(({ areaId }) => areaId === (span.areaId ?? areaId))
      .map((session) => summarize(session, now)),
  };
}
