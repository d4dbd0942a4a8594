import type { Instant } from "../time.ts";
import { statusAt, type SessionTimes } from "./sessionState.ts";

export type Compliance = {
  due: number;
  onTime: number;
  /** To a tenth. Null while nothing has come due. */
  percent: number | null;
};

/** Over the scheduled sessions that have come due or were submitted early. */
export function complianceOf(
  sessions: readonly (SessionTimes & { dueAt: Instant | null })[],
  now: Instant,
): Compliance {
  const counted = sessions
    .filter(({ dueAt, submittedAt }) => dueAt !== null && (dueAt <= now || submittedAt !== null))
    .map((session) => statusAt(session, now));
  const due = counted.length;
  const onTime = counted.filter(({ status, late }) => status === "submitted" && !late).length;
  return { due, onTime, percent: due === 0 ? null : Math.round((onTime / due) * 1000) / 10 };
}
