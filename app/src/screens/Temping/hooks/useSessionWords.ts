import { localDateOf, msBetween, statusAt, type Instant, type SessionState } from "@holdline/core";
import { useTranslation } from "react-i18next";
import { useFormat } from "#contexts/LocaleProvider.tsx";

type SessionWords = {
  /** Its time, with the day unless that is today. */
  name(state: SessionState): string;
  /** Null once it is submitted, and for an extra check. */
  countdown(state: SessionState): string | null;
  progress(state: SessionState): string;
};

export function useSessionWords(now: Instant): SessionWords {
  const { t } = useTranslation("temping");
  const format = useFormat();
  const today = localDateOf(now, format.timezone);
  const until = (instant: Instant) => ({
    duration: format.duration(Math.abs(msBetween(now, instant))),
  });

  return {
    name({ session }) {
      if (session.dueAt === null) return t("session.extra");
      const time = format.time(session.dueAt);
      if (session.date === today) return time;
      return t("session.dayAndTime", { day: format.day(session.date, today), time });
    },
    countdown(state) {
      const {
        session: { dueAt },
        deadline,
      } = state;
      // It ticks more often than the state is worked out.
      const { status } = statusAt(state, now);
      if (dueAt === null || deadline === null || status === "submitted") return null;
      if (status === "missed") return t("session.overdueBy", until(deadline));
      if (status === "due" && now < dueAt) return t("session.dueIn", until(dueAt));
      return t("session.left", until(deadline));
    },
    progress: ({ session, progress }) =>
      session.dueAt === null
        ? t("session.count", { count: progress.done })
        : t("session.progress", progress),
  };
}
