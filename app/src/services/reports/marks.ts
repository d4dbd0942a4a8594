import type { LoggedReading, SessionSummary } from "@holdline/core";
import type { Tone } from "#constants/theme.ts";

export const MARK_TONES = {
  voided: "muted",
  refused: "danger",
  outOfRange: "danger",
  retemp: "hot",
  open: "danger",
  resolved: "hot",
  discarded: "hot",
  awaitsDiscard: "danger",
  manual: "amber",
  awaitsApproval: "amber",
  approved: "primary",
  timeUnverified: "amber",
  failsLimitsInForce: "amber",
  checkPhoto: "muted",
  unsent: "muted",
} satisfies Record<string, Tone>;
export type Mark = keyof typeof MARK_TONES;

/** Food isn't called discarded until someone has said that they threw it away. */
export function outcomeMarkOf({ awaitsDiscard, outcome }: LoggedReading): Mark | null {
  return awaitsDiscard ? "awaitsDiscard" : outcome;
}

/** What is remarkable about a reading. An ordinary one has no mark. */
export function marksOf(reading: LoggedReading, checkPhoto: boolean = false): Mark[] {
  const marks: (Mark | false | null)[] = [
    reading.voided && "voided",
    reading.refusal && "refused",
    !reading.inRange && "outOfRange",
    reading.parentReadingId !== null && "retemp",
    outcomeMarkOf(reading),
    reading.source === "manual" && "manual",
    reading.awaitsApproval && "awaitsApproval",
    reading.approval && "approved",
    reading.timeUnverified && "timeUnverified",
    reading.failsLimitsInForce && "failsLimitsInForce",
    checkPhoto && !reading.voided && "checkPhoto",
    reading.syncState === "local" && "unsent",
  ];
  return marks.filter((mark) => typeof mark === "string");
}

export function toneOf({ voided, inRange }: LoggedReading): Tone {
  if (voided) return "muted";
  return inRange ? "primary" : "danger";
}

export const STANDING_TONES = {
  due: "amber",
  in_progress: "amber",
  submitted: "primary",
  onTime: "primary",
  byDeviceClock: "amber",
  late: "danger",
  missed: "danger",
} satisfies Record<string, Tone>;

export function standingOf(session: SessionSummary): keyof typeof STANDING_TONES {
  if (session.status !== "submitted" || session.dueAt === null) return session.status;
  if (session.late) return "late";
  return session.onTimeByDeviceClock ? "byDeviceClock" : "onTime";
}
