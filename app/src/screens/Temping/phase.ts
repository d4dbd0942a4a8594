import { isOpen, type Instant, type SessionState } from "@holdline/core";
import { match } from "ts-pattern";
import type { Emblem } from "#constants/icons.ts";

/** A session's status as crew think of it. An `open` one may be started, but isn't due yet. */
export type Phase = "upcoming" | "open" | "due" | "started" | "missed" | "done" | "late";

export const PHASE_EMBLEMS: Record<Phase, Emblem> = {
  upcoming: { icon: "clock-outline", tone: "muted" },
  open: { icon: "clock-outline", tone: "amber" },
  due: { icon: "alarm", tone: "amber" },
  started: { icon: "progress-clock", tone: "amber" },
  missed: { icon: "alert-circle", tone: "danger" },
  done: { icon: "check-circle", tone: "primary" },
  late: { icon: "clock-check", tone: "hot" },
};

export function phaseOf({ session, status, late }: SessionState, now: Instant): Phase {
  return match(status)
    .returnType<Phase>()
    .with("submitted", () => (late ? "late" : "done"))
    .with("missed", () => "missed")
    .with("in_progress", () => "started")
    .with("due", () => {
      if (!isOpen(session, now)) return "upcoming";
      return session.dueAt !== null && now < session.dueAt ? "open" : "due";
    })
    .exhaustive();
}
