import { z } from "zod";
import { countedAt, entriesOf, standingReadings, type Entry } from "../facts/entry.ts";
import { answersTo, OPENS_EARLY_MIN, type Session } from "../setup/schedule.ts";
import { productsOf, type Product, type SetupContent } from "../setup/setup.ts";
import { laterOf, MINUTE_MS, msBetween, type Instant } from "../time.ts";
import { correctionOf, failuresIn, type Correction } from "./correction.ts";

export const sessionStatusSchema = z.enum(["due", "in_progress", "submitted", "missed"]);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

/** All that a session's status depends on besides the clock. The server stores these. */
export type SessionTimes = {
  /** Null for an extra check. */
  deadline: Instant | null;
  startedAt: Instant | null;
  submittedAt: Instant | null;
};

export type SessionItem = {
  product: Product;
  /** Those that count, re-temps apart. */
  readings: Entry<"reading">[];
  offLine: Entry<"off_line"> | null;
};

export type SessionState = SessionTimes & {
  session: Session;
  status: SessionStatus;
  late: boolean;
  /** On time by its own clock, though the submit arrived after the deadline. */
  onTimeByDeviceClock: boolean;
  /** Everything was temped in time, but a correction was still open at the deadline. */
  heldUpByRetemp: boolean;
  entries: Entry[];
  items: SessionItem[];
  /** The products that still need a reading. */
  remaining: Product[];
  progress: { done: number; total: number };
  corrections: Correction[];
  complete: boolean;
  submit: Entry<"submit"> | null;
  signOff: Entry<"sign_off"> | null;
};

export function statusAt(
  times: SessionTimes,
  now: Instant,
): { status: SessionStatus; late: boolean } {
  const overdue = times.deadline !== null && (times.submittedAt ?? now) >= times.deadline;
  if (times.submittedAt) return { status: "submitted", late: overdue };
  if (overdue) return { status: "missed", late: false };
  return { status: times.startedAt ? "in_progress" : "due", late: false };
}

/** The time that an entry was made for: the session's own, or the one that it was moved from. */
export function slotOf(session: Session, sessionId: string): Pick<Session, "dueAt" | "deadline"> {
  return session.formerly.find((former) => former.id === sessionId) ?? session;
}

/** So that winding a phone's clock forward can't do tonight's session this morning. */
export function isTooEarly({ dueAt }: Pick<Session, "dueAt">, at: Instant): boolean {
  return dueAt !== null && at < dueAt && msBetween(at, dueAt) > OPENS_EARLY_MIN * MINUTE_MS;
}

/** `log` holds at least the entries of the session's area and date. */
export function sessionState(
  session: Session,
  setup: SetupContent,
  log: readonly Entry[],
  now: Instant,
): SessionState {
  const areaLog = log.filter(
    (entry) => entry.areaId === session.areaId && entry.date === session.date,
  );
  const entries = areaLog.filter((entry) => answersTo(session, entry.sessionId));
  const work = entries.filter(
    (entry) => !isTooEarly(slotOf(session, entry.sessionId), countedAt(entry)),
  );

  const [submit = null] = entriesOf(work, "submit");
  const times = timesOf(session, work, submit);
  const { status, late } = statusAt(times, now);

  const readings = standingReadings(work).filter((reading) => reading.correctsId === null);
  const offLine = entriesOf(areaLog, "off_line").filter((entry) => appliesTo(session, entry));
  const items = productsOf(setup, session.areaId).map((product) => ({
    product,
    readings: readings.filter((reading) => reading.productId === product.id),
    offLine: offLine.find((entry) => entry.productIds.includes(product.id)) ?? null,
  }));
  const owed = session.dueAt === null || submit ? [] : items;
  const remaining = owed
    .filter((item) => item.readings.length === 0 && !item.offLine)
    .map((item) => item.product);
  const done = new Set(readings.map((reading) => reading.productId)).size;
  const allTemped = done > 0 && remaining.length === 0;
  const corrections = failuresIn(entries).map((failed) => correctionOf(failed, areaLog, now));

  const { deadline } = times;
  const pastDeadline = (at: Instant | null | undefined) =>
    deadline !== null && (at ?? now) >= deadline;
  return {
    session,
    ...times,
    status,
    late,
    onTimeByDeviceClock: !late && Boolean(submit?.receivedAt) && pastDeadline(submit?.receivedAt),
    heldUpByRetemp:
      (late || status === "missed") &&
      allTemped &&
      items.every(({ readings: [first] }) => !first || !pastDeadline(countedAt(first))) &&
      corrections.some(
        ({ reading, closedAt }) => !pastDeadline(reading.at) && pastDeadline(closedAt),
      ),
    entries,
    items,
    remaining,
    progress: { done, total: done + remaining.length },
    corrections,
    complete: allTemped && corrections.every((correction) => correction.outcome !== "open"),
    submit,
    signOff: entriesOf(entries, "sign_off")[0] ?? null,
  };
}

function timesOf(session: Session, work: Entry[], submit: Entry<"submit"> | null): SessionTimes {
  const began = work
    .filter(({ kind }) => kind === "start" || kind === "reading")
    .map(countedAt)
    .sort();
  // Work on a time that has since been moved is on time by either deadline.
  const workedTo = submit && slotOf(session, submit.sessionId).deadline;
  return {
    deadline: session.deadline && workedTo ? laterOf(session.deadline, workedTo) : session.deadline,
    startedAt: began[0] ?? null,
    submittedAt: submit && countedAt(submit),
  };
}

/** "For the rest of the day" doesn't reach back to sessions that were already missed. */
function appliesTo(session: Session, entry: Entry<"off_line">): boolean {
  if (answersTo(session, entry.sessionId)) return true;
  return entry.scope === "day" && session.deadline !== null && session.deadline > countedAt(entry);
}
