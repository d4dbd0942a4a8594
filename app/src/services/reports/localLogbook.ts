import {
  daysAfter,
  RECENT_DAYS,
  recordsOf,
  type Entry,
  type Instant,
  type LocalDate,
  type Logbook,
  type SessionState,
  type SessionSummary,
  type Setup,
} from "@holdline/core";

export type DayFilter = { date: LocalDate; areaId?: string };
type OwnLog = { setup: Setup; entries: readonly Entry[]; sessions: SessionState[] };

/** Whether the phone keeps all of that day's log. */
export function isKeptOnPhone(date: LocalDate, today: LocalDate): boolean {
  return date >= daysAfter(today, -RECENT_DAYS);
}

export function isWithin(filter: DayFilter): (item: Required<DayFilter>) => boolean {
  return ({ date, areaId }) => date === filter.date && areaId === (filter.areaId ?? areaId);
}

/** A day from the phone's own log, unsent work included, in the shape that the server gives. */
export function localLogbook(
  { setup, entries, sessions }: OwnLog,
  filter: DayFilter,
  now: Instant,
): Logbook {
  const wanted = isWithin(filter);
  return {
    ...recordsOf(entries.filter(wanted), setup, now),
    sessions: sessions.filter(({ session }) => wanted(session)).map(summaryOf),
  };
}

function summaryOf({ session, submit, signOff, ...state }: SessionState): SessionSummary {
  return {
    id: session.id,
    areaId: session.areaId,
    date: session.date,
    dueAt: session.dueAt,
    formerIds: session.formerly.map(({ id }) => id),
    deadline: state.deadline,
    status: state.status,
    late: state.late,
    startedAt: state.startedAt,
    submittedAt: state.submittedAt,
    onTimeByDeviceClock: state.onTimeByDeviceClock,
    heldUpByRetemp: state.heldUpByRetemp,
    submittedBy: submit?.authorName ?? null,
    syncedAt: submit?.receivedAt ?? null,
    signedOffAt: signOff?.at ?? null,
    signedOffBy: signOff?.authorName ?? null,
  };
}
