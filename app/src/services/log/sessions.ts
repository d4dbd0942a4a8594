import {
  answersTo,
  extraSession,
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
  const entry = log.find((one) => one.sessionId === sessionId);
  if (entry) return sessionOf(setup, entry);
  return sessionsAround(setup, now).find((session) => answersTo(session, sessionId));
}

/** The scheduled ones around `now`, soonest first, then any others that the log has work on. */
export function sessionStates(setup: Setup, log: readonly Entry[], now: Instant): SessionState[] {
  const sessions: Session[] = sessionsAround(setup, now);
  for (const entry of new Map(log.map((one) => [one.sessionId, one])).values()) {
    if (!sessions.some((session) => answersTo(session, entry.sessionId)))
      sessions.push(sessionOf(setup, entry));
  }
  return sessions.map((session) => sessionState(session, setup, log, now));
}
