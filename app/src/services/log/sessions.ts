import {
  answersTo,
  extraSession,
  msBetween,
  sessionsAround,
  sessionsOn,
  sessionState,
  type Entry,
  type Instant,
  type Session,
  type SessionState,
  type Setup,
} from "@holdline/core";

type Placed = Pick<Entry, "sessionId" | "areaId" | "date">;

/** As on the server, work that no scheduled session answers to is an extra check. */
export function sessionOf(setup: Setup, { sessionId, areaId, date }: Placed): Session {
  const scheduled = sessionsOn(setup, date).find((session) => answersTo(session, sessionId));
  return scheduled ?? extraSession(sessionId, areaId, date);
}

export function findSession(
  setup: Setup,
  log: readonly Entry[],
  sessionId: string,
  now: Instant,
): Session | undefined {
  const scheduled = sessionsAround(setup, now).find((session) => answersTo(session, sessionId));
  if (scheduled) return scheduled;
  const entry = log.findLast((one) => one.sessionId === sessionId);
  return entry && sessionOf(setup, entry);
}

/** The scheduled ones around `now`, soonest first, then any others with work on them, as started. */
export function sessionStates(setup: Setup, log: readonly Entry[], now: Instant): SessionState[] {
  const scheduled = sessionsAround(setup, now);
  const others: Session[] = [];
  for (const entry of new Map(log.map((one) => [one.sessionId, one])).values()) {
    if (![...scheduled, ...others].some((session) => answersTo(session, entry.sessionId)))
      others.push(sessionOf(setup, entry));
  }
  const stateOf = (session: Session) => sessionState(session, setup, log, now);
  const byStart = (one: SessionState, other: SessionState) =>
    msBetween(other.startedAt ?? now, one.startedAt ?? now);
  return [...scheduled.map(stateOf), ...others.map(stateOf).sort(byStart)];
}
