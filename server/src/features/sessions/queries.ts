import {
  statusAt,
  type Instant,
  type LocalDate,
  type Session,
  type SessionSummary,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";

type StoredState = Pick<
  SessionSummary,
  | "startedAt"
  | "submittedAt"
  | "submittedBy"
  | "syncedAt"
  | "onTimeByDeviceClock"
  | "heldUpByRetemp"
  | "signedOffAt"
  | "signedOffBy"
>;
export type PlannedSession = Session & { restaurantId: string };
export type SessionRow = PlannedSession & StoredState;

export const UNTOUCHED: StoredState = {
  startedAt: null,
  submittedAt: null,
  submittedBy: null,
  syncedAt: null,
  onTimeByDeviceClock: false,
  heldUpByRetemp: false,
  signedOffAt: null,
  signedOffBy: null,
};

const PLAN_COLUMNS = "id, restaurant_id, area_id, date, due_at, deadline, formerly";
const COLUMNS = `${PLAN_COLUMNS}, started_at, submitted_at, submitted_by, synced_at,
  on_time_by_device_clock, held_up_by_retemp, signed_off_at, signed_off_by`;

export function summarize(
  { formerly, ...row }: Session & StoredState,
  now: Instant,
): SessionSummary {
  const { status, late } = statusAt(row, now);
  const heldUpByRetemp = row.heldUpByRetemp && (late || status === "missed");
  return { ...row, status, late, heldUpByRetemp, formerIds: formerly.map(({ id }) => id) };
}

/** Soonest first. An extra check that holds no reading isn't worth listing. */
export function sessionRows(
  sql: Sql,
  restaurantIds: string[],
  first: LocalDate,
  last: LocalDate,
): Promise<SessionRow[]> {
  return sql.rows(
    `select ${COLUMNS} from sessions
     where restaurant_id = any($1) and date between $2 and $3
       and (due_at is not null or items_done > 0 or submitted_at is not null)
     order by coalesce(due_at, started_at), id`,
    [restaurantIds, first, last],
  );
}

const BY_ANY_ID = `from sessions
  where id = coalesce((select session_id from former_sessions where id = $1), $1)`;

export function findSession(sql: Sql, id: string): Promise<SessionRow | undefined> {
  return sql.first(`select ${COLUMNS} ${BY_ANY_ID}`, [id]);
}

/** Keeps the sweep from calling a session missed while its submit is being stored. */
export function lockSession(sql: Sql, id: string): Promise<PlannedSession | undefined> {
  return sql.first(`select ${PLAN_COLUMNS} ${BY_ANY_ID} for no key update`, [id]);
}
