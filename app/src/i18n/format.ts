import {
  DAY_MS,
  daysAfter,
  formatDegrees,
  formatTemperature,
  HOUR_MS,
  MINUTE_MS,
  msBetween,
  SECOND_MS,
  type Instant,
  type Limits,
  type LocalDate,
  type Locale,
  type TimeOfDay,
  type Unit,
} from "@holdline/core";
import { translatorFor } from "./index.ts";

export type FormatStyle = { locale: Locale; timezone: string; unit: Unit };

const DATES = {
  /** Jan 7 */
  short: { month: "short", day: "numeric" },
  /** Thu, Jan 7 */
  medium: { weekday: "short", month: "short", day: "numeric" },
  /** Jan 7, 2027 */
  withYear: { year: "numeric", month: "short", day: "numeric" },
  /** Thursday, January 7 */
  long: { weekday: "long", month: "long", day: "numeric" },
  /** January 7, 2027 */
  full: { year: "numeric", month: "long", day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATES;

export type Format = FormatStyle & {
  /** 11:05 AM */
  time(instant: Instant): string;
  timeOfDay(time: TimeOfDay): string;
  date(date: LocalDate, style?: DateStyle): string;
  /** Jan 7, 11:05 AM */
  dateTime(instant: Instant, style?: DateStyle): string;
  /** Today, Yesterday, Tomorrow, or else the date, with its year if that is another. */
  day(date: LocalDate, today: LocalDate): string;
  /** Jan 4 – Jan 10, likewise. */
  days(first: LocalDate, last: LocalDate, today: LocalDate): string;
  /** 1 is Monday. */
  weekday(weekday: number, width?: "narrow" | "short" | "long"): string;
  /** 45 s, 12 min, 1 h 5 min, 3 days */
  duration(ms: number): string;
  /** just now, 12 min ago */
  ago(instant: Instant, now: Instant): string;
  number(value: number): string;
  /** From 0 to 100; null is a dash. */
  percent(value: number | null): string;
  /** Given its limits, a failing value never looks equal to one. */
  temperature(tempF: number, limits?: Limits): string;
  /** The same without the unit. */
  degrees(tempF: number, limits?: Limits): string;
  /** 135.0 °F or above */
  limits(limits: Limits): string;
};

const TIME = { hour: "numeric", minute: "2-digit" } as const;
const A_SUNDAY = "2023-12-31";

// Building a formatter costs as much as using it a hundred times.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatMoment(moment: string, locale: Locale, options: Intl.DateTimeFormatOptions): string {
  const key = locale + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}

function inOneYear(one: LocalDate, other: LocalDate): boolean {
  return one.slice(0, 4) === other.slice(0, 4);
}

export function unbroken(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

export function formatDuration(ms: number, locale: Locale): string {
  const t = translatorFor(locale, "common");
  if (ms < MINUTE_MS)
    return t("time.seconds", { seconds: Math.floor(Math.max(ms, 0) / SECOND_MS) });
  if (ms >= 2 * DAY_MS) return t("time.days", { days: Math.floor(ms / DAY_MS) });
  const hours = Math.floor(ms / HOUR_MS);
  const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
  return [hours > 0 && t("time.hours", { hours }), minutes > 0 && t("time.minutes", { minutes })]
    .filter(Boolean)
    .join(" ");
}

export function createFormat({ locale, timezone, unit }: FormatStyle): Format {
  const t = translatorFor(locale, "common");
  const numbers = new Intl.NumberFormat(locale);
  const percents = new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: 1 });

  const date: Format["date"] = (day, style = "medium") =>
    formatMoment(day, locale, { ...DATES[style], timeZone: "UTC" });
  const temperature: Format["temperature"] = (tempF, limits) =>
    formatTemperature(tempF, { unit, locale, limits });

  return {
    locale,
    timezone,
    unit,
    date,
    temperature,
    time: (instant) => formatMoment(instant, locale, { ...TIME, timeZone: timezone }),
    timeOfDay: (time) =>
      formatMoment(`${A_SUNDAY}T${time}:00Z`, locale, { ...TIME, timeZone: "UTC" }),
    dateTime: (instant, style = "short") =>
      formatMoment(instant, locale, { ...DATES[style], ...TIME, timeZone: timezone }),
    day(day, today) {
      if (day === today) return t("time.today");
      if (day === daysAfter(today, -1)) return t("time.yesterday");
      if (day === daysAfter(today, 1)) return t("time.tomorrow");
      return date(day, inOneYear(day, today) ? "medium" : "withYear");
    },
    days: (first, last, today) =>
      `${date(first, "short")} – ${date(last, inOneYear(last, today) ? "short" : "withYear")}`,
    weekday: (weekday, width = "short") =>
      formatMoment(daysAfter(A_SUNDAY, weekday), locale, { weekday: width, timeZone: "UTC" }),
    duration: (ms) => formatDuration(ms, locale),
    ago(instant, now) {
      const ms = msBetween(instant, now);
      return ms < MINUTE_MS
        ? t("time.justNow")
        : t("time.ago", { duration: formatDuration(ms, locale) });
    },
    number: (value) => numbers.format(value),
    percent: (value) => (value === null ? "–" : percents.format(value / 100)),
    degrees: (tempF, limits) => formatDegrees(tempF, { unit, locale, limits }),
    limits({ minF, maxF }) {
      const min = minF === null ? null : temperature(minF);
      const max = maxF === null ? null : temperature(maxF);
      if (min && max) return t("limits.between", { min, max });
      return min ? t("limits.atLeast", { min }) : t("limits.atMost", { max });
    },
  };
}
