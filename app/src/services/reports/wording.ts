import {
  CLOCK_TOLERANCE_MS,
  localDateOf,
  msBetween,
  type CorrectiveTrail,
  type Instant,
  type LocalDate,
  type LoggedReading,
  type OffLineRecord,
  type WeeklyReport,
} from "@holdline/core";
import type { Format } from "#i18n/format.ts";
import { translatorFor } from "#i18n/index.ts";
import { stepText } from "#i18n/stepText.ts";
import type { Chapter } from "./chapters.ts";
import { standingOf } from "./marks.ts";

/** Something that a person did about food that was out of range. */
export type Deed = { kind: "step" | "discard"; text: string } & NonNullable<
  CorrectiveTrail["discard"]
>;

export function dotted(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** The time alone, unless it fell on another day than the one being read. */
export function momentText(at: Instant, date: LocalDate, format: Format): string {
  return localDateOf(at, format.timezone) === date ? format.time(at) : format.dateTime(at);
}

export function slotText({ session }: Chapter, format: Format): string {
  return session?.dueAt
    ? format.time(session.dueAt)
    : translatorFor(format.locale, "logs")("session.extra");
}

export function standingText({ session }: Chapter, { locale }: Format): string {
  return session ? translatorFor(locale, "logs")(`session.${standingOf(session)}`) : "";
}

/** Who submitted a session and signed it off, and when it synced if that wasn't at once. */
export function historyText({ session }: Chapter, format: Format): string {
  if (!session) return "";
  const t = translatorFor(format.locale, "logs");
  const { submittedAt, submittedBy, syncedAt, signedOffAt, signedOffBy } = session;
  const when = (at: Instant) => momentText(at, session.date, format);
  const syncedLater =
    submittedAt &&
    syncedAt &&
    (session.onTimeByDeviceClock || msBetween(submittedAt, syncedAt) > CLOCK_TOLERANCE_MS);
  return dotted([
    session.heldUpByRetemp && t("session.heldUpByRetemp"),
    submittedAt && t("session.submittedBy", { name: submittedBy, when: when(submittedAt) }),
    syncedLater && t("session.syncedAt", { when: when(syncedAt) }),
    signedOffAt && t("session.signedOffBy", { name: signedOffBy, when: when(signedOffAt) }),
  ]);
}

export function manualReasonText(
  { manualReason, manualNote }: LoggedReading,
  { locale }: Format,
): string {
  const t = translatorFor(locale, "temping");
  return dotted([
    manualReason && manualReason !== "other" && t(`manual.reasons.${manualReason}`),
    manualNote,
  ]);
}

export function offLineReasonText({ reason, note }: OffLineRecord, { locale }: Format): string {
  return dotted([
    reason !== "other" && translatorFor(locale, "temping")(`offLine.reasons.${reason}`),
    note,
  ]);
}

export function deedsOf(
  { rule, steps, discard }: CorrectiveTrail,
  { limits }: LoggedReading,
  format: Format,
): Deed[] {
  const t = translatorFor(format.locale, "logs");
  const discarded = t(rule.kind === "refuse" ? "trail.refusedDelivery" : "trail.thrownAway");
  return [
    ...steps.map((done): Deed => ({
      ...done,
      kind: "step",
      text: stepText(done.step, { rule, limits }, format),
    })),
    ...(discard ? [{ ...discard, kind: "discard" as const, text: discarded }] : []),
  ];
}

/** A session inside its grace counts as due, so those are named: they aren't misses. */
export function onTimeText(
  { due, onTime, sessions, generatedAt }: WeeklyReport,
  { locale }: Format,
): string {
  const t = translatorFor(locale, "reports");
  if (due === 0) return t("nothingDue");
  const open = sessions.filter(
    ({ dueAt, status }) =>
      dueAt !== null && dueAt <= generatedAt && (status === "due" || status === "in_progress"),
  );
  return dotted([
    t("onTime", { onTime, count: due }),
    open.length > 0 && t("stillOpen", { count: open.length }),
  ]);
}
