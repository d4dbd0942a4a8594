import { z } from "zod";

/** ISO 8601 in UTC with milliseconds. In that one form, instants compare and sort as strings. */
export type Instant = string;

export type Clock = { now(): Instant };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(moment: number | string | Date): Instant {
  return new Date(moment).toISOString();
}

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(toInstant)
  .refine((instant) => instant >= "1970" && instant < "3000", "Not a year from 1970 to 2999");

export function minutesAfter(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

/** Negative when `to` is the earlier. */
export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export function earlierOf(one: Instant, other: Instant): Instant {
  return one < other ? one : other;
}

export function laterOf(one: Instant, other: Instant): Instant {
  return one > other ? one : other;
}
