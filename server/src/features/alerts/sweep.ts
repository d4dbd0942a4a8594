import { instantAt, localDateOf, minutesAfter, SHIFT_MIN, type Instant } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import type { Push, PushSender } from "./sender.ts";
import { SWEEP_DISCARDS, SWEEP_MISSES, SWEEP_REMINDERS } from "./sweepStatements.ts";

/** An open app calls in every minute. */
const SILENT_AFTER_MIN = 5;

type NextUp = Record<"reminder" | "miss" | "discard", Instant | null>;

/** All that an idle tick costs: the first entry of three indexes. */
function nextUp(sql: Sql): Promise<NextUp> {
  return sql.one(
    `select
       (select min(due_at) from sessions
        where not reminder_swept and submitted_at is null) as reminder,
       (select min(deadline) from sessions
        where not deadline_swept and submitted_at is null) as miss,
       (select min(deadline) from corrections where not deadline_swept and not settled) as discard`,
  );
}

/** Worked out here because PostgreSQL doesn't know every zone name that a phone may give. */
async function midnightsByZone(sql: Sql, now: Instant): Promise<Record<string, Instant>> {
  const zones = await sql.rows<{ zone: string }>(
    "select distinct timezone as zone from restaurants",
  );
  return Object.fromEntries(
    zones.map(({ zone }) => [zone, instantAt(localDateOf(now, zone), "00:00", zone)]),
  );
}

/**
 * Raises every alert that the clock has made due. Each batch is a single statement, so a server
 * that dies has done all of it or none, and one that hangs holds no lock.
 */
export async function sweep(sql: Sql, sender: PushSender, now: Instant): Promise<void> {
  async function exhaust(statement: string, ...values: unknown[]): Promise<void> {
    for (;;) {
      const pushes = await sql.rows<Push>(statement, [now, ...values]);
      if (pushes.length === 0) return;
      sender.send(pushes);
    }
  }

  const next = await nextUp(sql);
  const isDue = (at: Instant | null) => at !== null && at <= now;
  if (isDue(next.miss)) await exhaust(SWEEP_MISSES, SILENT_AFTER_MIN);
  if (isDue(next.discard)) await exhaust(SWEEP_DISCARDS);
  if (isDue(next.reminder))
    await exhaust(SWEEP_REMINDERS, minutesAfter(now, -SHIFT_MIN), await midnightsByZone(sql, now));
}
