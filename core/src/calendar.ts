import { tzOffset } from "@date-fns/tz";
import { z } from "zod";
import { DAY_MS, MINUTE_MS, toInstant, type Instant } from "./time.ts";

/** A day on the restaurant's calendar: `yyyy-MM-dd`. */
export type LocalDate = string;
/** A time on the restaurant's wall clock: `HH:mm`. */
export type TimeOfDay = string;

export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= "1970" && date < "3000", "Not a year from 1970 to 2999");
export const timeOfDaySchema = z.iso.time({
  precision: -1,
  error: "Not a 24-hour time such as 14:30",
});
/** 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

export const timezoneSchema = z.string().trim().max(64).refine(isTimezone, "Not an IANA time zone");

/** Some engines also take an offset such as "-05:00", which knows nothing of daylight saving. */
function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

function offsetMs(timezone: string, epochMs: number): number {
  return tzOffset(timezone, new Date(epochMs)) * MINUTE_MS;
}

function wallClock(instant: Instant, timezone: string): string {
  const epochMs = Date.parse(instant);
  return toInstant(epochMs + offsetMs(timezone, epochMs));
}

export function localDateOf(instant: Instant, timezone: string): LocalDate {
  return wallClock(instant, timezone).slice(0, 10);
}

export function localTimeOf(instant: Instant, timezone: string): TimeOfDay {
  return wallClock(instant, timezone).slice(11, 16);
}

// Zone rules are read by a slow polyfill, and a screen asks for the same times at each redraw.
const knownInstants = new Map<string, Instant>();
const MOST_KNOWN_INSTANTS = 20_000;

/** A time that daylight saving skips moves forward, and a repeated one means the first. */
export function instantAt(date: LocalDate, time: TimeOfDay, timezone: string): Instant {
  if (knownInstants.size > MOST_KNOWN_INSTANTS) knownInstants.clear();
  const key = `${date} ${time} ${timezone}`;
  const instant = knownInstants.get(key) ?? findInstant(date, time, timezone);
  knownInstants.set(key, instant);
  return instant;
}

function findInstant(date: LocalDate, time: TimeOfDay, timezone: string): Instant {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const byOldOffset = wall - offsetMs(timezone, wall - DAY_MS);
  const byNewOffset = wall - offsetMs(timezone, wall + DAY_MS);
  const shown = [byOldOffset, byNewOffset].find((ms) => ms + offsetMs(timezone, ms) === wall);
  return toInstant(shown ?? byOldOffset);
}

export function daysAfter(date: LocalDate, days: number): LocalDate {
  return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Both ends included. */
export function datesBetween(first: LocalDate, last: LocalDate): LocalDate[] {
  const length = (Date.parse(last) - Date.parse(first)) / DAY_MS + 1;
  return Array.from({ length }, (_, index) => daysAfter(first, index));
}

export function mondayOf(date: LocalDate): LocalDate {
  return daysAfter(date, 1 - weekdayOf(date));
}
