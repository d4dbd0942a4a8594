import {
  correctionOf,
  datesBetween,
  daysAfter,
  failuresIn,
  findArea,
  instantAt,
  localDateOf,
  MINUTE_MS,
  minutesAfter,
  msBetween,
  sessionsOn,
  sessionState,
  toInstant,
  type Entry,
  type Instant,
  type LocalDate,
  type Setup,
} from "@holdline/core";

/** iOS keeps 64 and silently drops the rest. */
export const MAX_SCHEDULED = 60;
export const GRACE_WARNING_MIN = 5;
export const DAYS_AHEAD = 7;
const RETEMP_WARNING_MIN = 15;
/** So that a missed session's reminder isn't taken for the next day's. */
const LEFT_SHOWING_MIN = 6 * 60;

/** Why this phone rings. A personal phone does so only during its owner's shift. */
export type Duty = { sharedDevice: boolean; shiftEndsAt: Instant | null; manager: boolean };

export type Alarm = {
  id: string;
  kind: "due" | "grace" | "missed" | "retemp";
  at: Instant;
  /** Sessions and their areas or, for a re-temp, readings and their products. */
  subjects: { id: string; name: string; deadline: Instant }[];
};

type Cue = Pick<Alarm, "kind" | "at"> & { subject: Alarm["subjects"][number] };

/** The server's alert of the same event gets the same id, so one takes the other's place. */
export function eventId(kind: Alarm["kind"], restaurantId: string, at: Instant): string {
  return `${kind}/${restaurantId}/${at}`;
}

/**
 * What the phone should have scheduled, soonest first. Before those come the alarms that have rung
 * and still hold: anything else on the screen is to be withdrawn.
 */
export function planAlarms(setup: Setup, log: readonly Entry[], duty: Duty, now: Instant): Alarm[] {
  const onShiftAt = (at: Instant) =>
    duty.shiftEndsAt !== null && now < duty.shiftEndsAt && at < duty.shiftEndsAt;
  const isCarried = ({ kind, at }: Pick<Cue, "kind" | "at">) =>
    kind === "missed" ? duty.manager && onShiftAt(at) : duty.sharedDevice || onShiftAt(at);
  const alarms = new Map<string, Alarm>();
  function add(cues: Cue[]): void {
    for (const { kind, at, subject } of cues.filter(isCarried)) {
      const id = eventId(kind, setup.restaurantId, at);
      alarms.set(id, { id, kind, at, subjects: [...(alarms.get(id)?.subjects ?? []), subject] });
    }
  }

  add(retempCues(log, now));
  const today = localDateOf(now, setup.timezone);
  for (const date of datesBetween(daysAfter(today, -1), daysAfter(today, DAYS_AHEAD))) {
    // The plan is made again after each capture, so it looks no further than it must.
    const midnight = instantAt(date, "00:00", setup.timezone);
    const sooner = [...alarms.values()].filter(({ at }) => now < at && at < midnight);
    if (sooner.length >= MAX_SCHEDULED || !isCarried({ kind: "due", at: midnight })) break;
    add(sessionCues(setup, date, log, now));
  }

  const all = [...alarms.values()].sort((one, other) => msBetween(other.at, one.at));
  return all.slice(0, all.filter(({ at }) => at <= now).length + MAX_SCHEDULED);
}

function sessionCues(setup: Setup, date: LocalDate, log: readonly Entry[], now: Instant): Cue[] {
  const submits = log.filter(({ kind }) => kind === "submit");
  return sessionsOn(setup, date)
    .filter(({ deadline }) => now < minutesAfter(deadline, LEFT_SHOWING_MIN))
    .filter((session) => sessionState(session, setup, submits, now).status !== "submitted")
    .flatMap(({ id, areaId, dueAt, deadline }): Cue[] => {
      const subject = { id, name: findArea(setup, areaId)?.name ?? "", deadline };
      const warnAt = minutesAfter(deadline, -GRACE_WARNING_MIN);
      return [
        { kind: "due", at: dueAt, subject },
        ...(dueAt < warnAt && now < deadline
          ? [{ kind: "grace", at: warnAt, subject } as const]
          : []),
        { kind: "missed", at: deadline, subject },
      ];
    });
}

function retempCues(log: readonly Entry[], now: Instant): Cue[] {
  return failuresIn(log)
    .map((failed) => correctionOf(failed, log, now))
    .filter(({ outcome }) => outcome === "open")
    .map(({ reading, deadline }) => {
      const leadMin = Math.min(RETEMP_WARNING_MIN, reading.rule.reTempWithinMin / 2);
      const warnAtMs = Date.parse(minutesAfter(deadline, -leadMin));
      return {
        kind: "retemp",
        at: toInstant(warnAtMs - (warnAtMs % MINUTE_MS)),
        subject: { id: reading.id, name: reading.productName, deadline },
      };
    });
}
