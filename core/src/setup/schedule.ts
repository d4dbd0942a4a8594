import { v5 as uuidFromName } from "uuid";
import {
  datesBetween,
  daysAfter,
  instantAt,
  localDateOf,
  weekdayOf,
  type LocalDate,
  type TimeOfDay,
} from "../calendar.ts";
import { minutesAfter, msBetween, type Instant } from "../time.ts";
import { productsOf, type Area, type ScheduledSession, type Setup } from "./setup.ts";

export const OPENS_EARLY_MIN = 30;
/** How many days back a setup knows its sessions, and a phone keeps its log. */
export const RECENT_DAYS = 2;

const SESSION_NAMESPACE = "6d1f0c5e-8a43-4b7e-9c21-5f3a7d90e4b6";

/** A check outside the schedule. It is logged, but doesn't count toward compliance. */
export type ExtraSession = Omit<ScheduledSession, "dueAt" | "deadline"> & {
  dueAt: null;
  deadline: null;
};
export type Session = ScheduledSession | ExtraSession;

export function extraSession(id: string, areaId: string, date: LocalDate): ExtraSession {
  return { id, areaId, date, dueAt: null, deadline: null, formerly: [] };
}

/** Derived, so that a phone that has been offline for days opens the session that the server made. */
export function scheduledSessionId(areaId: string, date: LocalDate, time: TimeOfDay): string {
  return uuidFromName(`${areaId}/${date}/${time}`, SESSION_NAMESPACE);
}

/** Derived ids are version 5 UUIDs, and random ones never are. */
export function isScheduledSessionId(id: string): boolean {
  return id[14] === "5";
}

export function opensAt(session: { dueAt: Instant }): Instant {
  return minutesAfter(session.dueAt, -OPENS_EARLY_MIN);
}

export function isOpen(session: Session, now: Instant): boolean {
  return session.dueAt === null || now >= opensAt(session);
}

export function answersTo(session: Session, id: string): boolean {
  return session.id === id || session.formerly.some((former) => former.id === id);
}

function areaSessionsOn(setup: Setup, area: Area, date: LocalDate): ScheduledSession[] {
  const { timesOfDay, graceMin, weekdays } = area.schedule;
  if (!area.active || !weekdays.includes(weekdayOf(date))) return [];
  if (productsOf(setup, area.id).length === 0) return [];

  const slotAt = (time: TimeOfDay) => {
    const dueAt = instantAt(date, time, setup.timezone);
    return {
      id: scheduledSessionId(area.id, date, time),
      dueAt,
      deadline: minutesAfter(dueAt, graceMin),
    };
  };
  return timesOfDay.map((time) => ({
    ...slotAt(time),
    areaId: area.id,
    date,
    formerly: setup.moves
      .filter((move) => move.areaId === area.id && move.to === time)
      .map((move) => slotAt(move.from))
      .filter((former) => !setup.carried.some((kept) => answersTo(kept, former.id))),
  }));
}

/** The day's scheduled sessions, soonest first. Dates before `RECENT_DAYS` ago may come up short. */
export function sessionsOn(setup: Setup, date: LocalDate): ScheduledSession[] {
  const carried = setup.carried.filter((session) => session.date === date);
  const areas = setup.closedDates.includes(date) ? [] : setup.areas;
  const planned = areas
    .flatMap((area) => areaSessionsOn(setup, area, date))
    .filter((session) => session.dueAt >= setup.savedAt);

  // Besides the carried ones, a time that daylight saving skips can land on the next in the list.
  const isSame = (one: ScheduledSession, other: ScheduledSession) =>
    one.id === other.id || (one.areaId === other.areaId && one.dueAt === other.dueAt);
  return [...carried, ...planned]
    .filter((session, index, all) => all.findIndex((other) => isSame(session, other)) === index)
    .sort((one, other) => msBetween(other.dueAt, one.dueAt));
}

export function sessionsBetween(
  setup: Setup,
  first: LocalDate,
  last: LocalDate,
): ScheduledSession[] {
  return datesBetween(first, last).flatMap((date) => sessionsOn(setup, date));
}

/** A setup never changes, and every capture and every redraw of Home asks about the same days. */
const lastAround = new WeakMap<Setup, { today: LocalDate; sessions: ScheduledSession[] }>();

/** Those that someone could be working on at `at`. Tomorrow's first can open before midnight. */
export function sessionsAround(setup: Setup, at: Instant): ScheduledSession[] {
  const today = localDateOf(at, setup.timezone);
  const last = lastAround.get(setup);
  const sessions =
    last?.today === today
      ? last.sessions
      : sessionsBetween(setup, daysAfter(today, -RECENT_DAYS), daysAfter(today, 1));
  lastAround.set(setup, { today, sessions });
  return [...sessions];
}
