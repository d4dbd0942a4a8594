import { photoKeyOf, type Fact, type Instant } from "@holdline/core";
import { z } from "zod";
import type { SqlConnection, SqlValue } from "#platform/storage.ts";
import {
  queueItemSchema,
  queueTallySchema,
  type QueueItem,
  type QueueLabel,
  type QueueTally,
} from "../schemas/queueItem.ts";
import { selectValues } from "./select.ts";

export type QueueRepository = {
  /** Never one that was used before, even when the queue is empty. */
  nextSequence(): Promise<number>;
  add(fact: Fact, label: QueueLabel): Promise<void>;
  unsentAfter(sequence: number, limit: number): Promise<QueueItem[]>;
  /** Latest first. */
  setAside(limit: number): Promise<QueueItem[]>;
  oldestHeld(): Promise<QueueItem | undefined>;
  tally(): Promise<QueueTally>;
  photoKeys(): Promise<string[]>;
  /** Its new state is one that nobody has seen yet. */
  update(item: QueueItem): Promise<void>;
  markSeen(now: Instant): Promise<void>;
  remove(factId: string): Promise<void>;
  removeSeenBefore(instant: Instant): Promise<void>;
};

const UNSENT = "state in ('waiting', 'parked')";
const SET_ASIDE = "state in ('refused', 'held')";

export function queueRepository(sql: SqlConnection): QueueRepository {
  async function items(rest: string, values: SqlValue[]): Promise<QueueItem[]> {
    const rows = await sql.all(`select *, seen_at as seenAt from queue ${rest}`, values);
    return rows.map((row) => queueItemSchema.parse(row));
  }

  return {
    async nextSequence() {
      const query = "select seq as value from sqlite_sequence where name = 'queue'";
      const [last = 0] = await selectValues(sql, z.int(), query);
      return last + 1;
    },
    add: (fact, label) =>
      sql.run(
        "insert into queue (sequence, id, kind, photo_key, fact, label) values (?, ?, ?, ?, ?, ?)",
        [
          fact.sequence,
          fact.id,
          fact.kind,
          photoKeyOf(fact),
          JSON.stringify(fact),
          JSON.stringify(label),
        ],
      ),
    unsentAfter: (sequence, limit) =>
      items(`where ${UNSENT} and sequence > ? order by sequence limit ?`, [sequence, limit]),
    setAside: (limit) => items(`where ${SET_ASIDE} order by sequence desc limit ?`, [limit]),
    oldestHeld: async () =>
      (await items(`where ${SET_ASIDE} and state = 'held' order by sequence limit 1`, []))[0],
    async tally() {
      const [row] = await sql.all(
        `select
           total(items) filter (where ${UNSENT}) as waiting,
           total(items) filter (where ${UNSENT} and kind = 'reading') as waitingReadings,
           total(items) filter (where state = 'parked') as parked,
           (select count(*) from queue where ${SET_ASIDE} and seen_at is null) as setAside
         from queue_counts`,
        [],
      );
      return queueTallySchema.parse(row);
    },
    photoKeys: () =>
      selectValues(
        sql,
        z.string(),
        "select photo_key as value from queue where photo_key is not null",
      ),
    update: ({ sequence, state, reason, strikes }) =>
      sql.run(
        "update queue set state = ?, reason = ?, strikes = ?, seen_at = null where sequence = ?",
        [state, reason, strikes, sequence],
      ),
    markSeen: (now) =>
      sql.run(`update queue set seen_at = ? where ${SET_ASIDE} and seen_at is null`, [now]),
    remove: (factId) => sql.run("delete from queue where id = ?", [factId]),
    removeSeenBefore: (instant) =>
      sql.run(`delete from queue where ${SET_ASIDE} and seen_at < ?`, [instant]),
  };
}
