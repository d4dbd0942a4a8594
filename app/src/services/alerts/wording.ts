import {
  earlierOf,
  localDateOf,
  type Alert,
  type AlertSession,
  type Instant,
  type Locale,
  type MissedSession,
  type Settlement,
} from "@holdline/core";
import type { TFunction } from "i18next";
import { match } from "ts-pattern";
import { createFormat, type Format } from "#i18n/format.ts";
import { translatorFor } from "#i18n/index.ts";
import { GRACE_WARNING_MIN, type Alarm } from "./plan.ts";

/** What a notification and its row on the Alerts screen both say. */
export type Wording = { title: string; lines: string[] };

type Voice = { t: TFunction<"alerts"> } & Pick<Format, "timezone" | "time" | "date" | "dateTime">;

/** Times are those of the restaurant in question, which needn't be the open one. */
function voiceOf(locale: Locale, timezone: string): Voice {
  return { t: translatorFor(locale, "alerts"), ...createFormat({ locale, timezone, unit: "F" }) };
}

function listOf(names: string[]): string {
  return [...new Set(names)].sort().join(", ");
}

/** One line for all the areas of which the same can be said. */
function linesByArea<Session extends AlertSession>(
  { t }: Voice,
  sessions: Session[],
  describe: (session: Session) => string,
): string[] {
  return [...new Set(sessions.map(describe))]
    .map((state) => {
      const alike = sessions.filter((session) => describe(session) === state);
      return t("line", { names: listOf(alike.map(({ areaName }) => areaName)), state });
    })
    .sort();
}

function settledText({ t, time }: Voice, settlement: Settlement | undefined): string | undefined {
  return (
    settlement && t(`settled.${settlement.how}`, { time: time(settlement.at), name: settlement.by })
  );
}

function missText(voice: Voice, session: MissedSession, silentSince: Instant | null): string {
  const { t, time, dateTime, timezone } = voice;
  const { started, done, total, heldUpByRetemp, date } = session;
  if (heldUpByRetemp) return t("missed.awaitingRetemp");
  const progress = t(done === total ? "missed.notSubmitted" : "missed.partlyDone", { done, total });
  if (!silentSince) return started ? progress : t("missed.notStarted");

  // With the device out of touch, the server can't know that nobody started.
  const since = (localDateOf(silentSince, timezone) === date ? time : dateTime)(silentSince);
  const silence = t("missed.deviceSilent", { since });
  return started ? `${progress}, ${silence}` : silence;
}

export function wordAlert(alert: Alert, locale: Locale): Wording {
  const voice = voiceOf(locale, "timezone" in alert ? alert.timezone : "UTC");
  const { t, time, date } = voice;
  const settled = (id: string) => settledText(voice, alert.settlements[id]);

  return match<Alert, Wording>(alert)
    .with({ kind: "reminder" }, ({ at, sessions }) => ({
      title: t(alert.sessionIds.every(settled) ? "done" : "due.title", { time: time(at) }),
      lines: linesByArea(
        voice,
        sessions,
        ({ id, deadline }) => settled(id) ?? t("due.by", { time: time(deadline) }),
      ),
    }))
    .with({ kind: "missed" }, ({ sessions, silentSince }) => ({
      title: t(alert.sessionIds.every(settled) ? "done" : "missed.title", {
        time: time(sessions.map(({ dueAt }) => dueAt).reduce(earlierOf)),
      }),
      lines: linesByArea(
        voice,
        sessions,
        (session) => settled(session.id) ?? missText(voice, session, silentSince),
      ),
    }))
    .with({ kind: "discard" }, ({ food }) => {
      const outcome = settled(food.readingId);
      const state = outcome ?? t("discard.why", { time: time(food.deadline) });
      return {
        title: t(outcome ? "discard.settled" : "discard.title", { product: food.productName }),
        lines: [t("line", { names: food.areaName, state })],
      };
    })
    .with({ kind: "digest" }, (digest) => ({
      title: t("digest.title", { date: date(digest.date) }),
      lines: digest.restaurants.map(({ restaurantName, missed, unresolved }) => {
        const counts = [
          missed.length > 0 && t("digest.missed", { count: missed.length }),
          unresolved.length > 0 && t("digest.unresolved", { count: unresolved.length }),
        ];
        return t("line", { names: restaurantName, state: counts.filter(Boolean).join(", ") });
      }),
    }))
    .with({ kind: "support" }, ({ toStaff, senderName, excerpt }) => ({
      title: t(toStaff ? "support.toStaff" : "support.toCustomer", { name: senderName }),
      lines: [excerpt],
    }))
    .with({ kind: "test" }, () => ({ title: t("test.title"), lines: [t("test.text")] }))
    .exhaustive();
}

export function wordAlarm(
  { kind, at, subjects }: Alarm,
  locale: Locale,
  timezone: string,
): Wording {
  const { t, time } = voiceOf(locale, timezone);
  const by = { time: time(subjects.map(({ deadline }) => deadline).reduce(earlierOf)) };
  const { title, state } = match(kind)
    .with("due", () => ({ title: t("due.title", { time: time(at) }), state: t("due.by", by) }))
    .with("grace", () => ({
      title: t("grace", { minutes: GRACE_WARNING_MIN }),
      state: t("due.by", by),
    }))
    .with("missed", () => ({ title: t("backstop.title"), state: t("backstop.text", by) }))
    .with("retemp", () => ({ title: t("retemp.title"), state: t("retemp.text", by) }))
    .exhaustive();
  return { title, lines: [t("line", { names: listOf(subjects.map(({ name }) => name)), state })] };
}
