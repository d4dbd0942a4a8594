import {
  isUnresolved,
  laterOf,
  sessionState,
  type Entry,
  type Instant,
  type Session,
  type SessionState,
  type Setup,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";

/** Its `heldUpByRetemp` looks ahead to the deadline, when no fact may come to work it out again. */
export function stateToStore(
  session: Session,
  setup: Setup,
  log: readonly Entry[],
  now: Instant,
): SessionState {
  const state = sessionState(session, setup, log, now);
  if (state.corrections.length === 0) return state;
  const atDeadline = sessionState(session, setup, log, laterOf(now, state.deadline ?? now));
  return { ...state, heldUpByRetemp: atDeadline.heldUpByRetemp };
}

/** Stores the times that core works out, so that SQL only has to compare them with the clock. */
export async function storeState(
  sql: Sql,
  restaurantId: string,
  state: SessionState,
): Promise<void> {
  await sql.send(
    `update sessions set deadline = $2, started_at = $3, submitted_at = $4, submitted_by = $5,
       synced_at = $6, on_time_by_device_clock = $7, held_up_by_retemp = $8, items_done = $9,
       items_total = $10, signed_off_at = $11, signed_off_by = $12
     where id = $1`,
    [
      state.session.id,
      state.deadline,
      state.startedAt,
      state.submittedAt,
      state.submit?.authorName,
      state.submit?.receivedAt,
      state.onTimeByDeviceClock,
      state.heldUpByRetemp,
      state.progress.done,
      state.progress.total,
      state.signOff?.at,
      state.signOff?.authorName,
    ],
  );
  await storeCorrections(sql, restaurantId, state);
}

async function storeCorrections(
  sql: Sql,
  restaurantId: string,
  state: SessionState,
): Promise<void> {
  const { corrections, entries } = state;
  if (corrections.length > 0) {
    await sql.send(
      `insert into corrections (restaurant_id, reading_id, deadline, settled)
       select $1, * from unnest($2::uuid[], $3::timestamptz[], $4::boolean[])
       on conflict (reading_id) do update set settled = excluded.settled
       where corrections.settled <> excluded.settled`,
      [
        restaurantId,
        corrections.map(({ reading }) => reading.id),
        corrections.map(({ deadline }) => deadline),
        corrections.map((correction) => !isUnresolved(correction)),
      ],
    );
  }
  const voided = entries.flatMap((entry) => (entry.kind === "void" ? entry.readingId : []));
  if (voided.length > 0) {
    await sql.send("update corrections set settled = true where reading_id = any($1)", [voided]);
  }
}
