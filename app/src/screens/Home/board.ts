import {
  complianceOf,
  daysAfter,
  isOpen,
  localDateOf,
  msBetween,
  type Area,
  type Compliance,
  type Instant,
  type SessionState,
  type Setup,
} from "@holdline/core";

export type AreaDay = {
  area: Area;
  /** What can be worked on now. */
  pressing: SessionState[];
  /** With nothing pressing, the session that comes next. It may be tomorrow's. */
  next: SessionState | null;
  /** The rest of today, in order. */
  others: SessionState[];
};

export type Board = {
  /** Those with work come first. */
  areas: AreaDay[];
  /** What "Start session" opens. */
  first: SessionState | null;
  upcoming: SessionState | null;
  counts: { due: number; overdue: number; completed: number; total: number };
  compliance: Compliance;
};

/** `sessions` are in order of time, extra checks last. */
export function boardOf(setup: Setup, sessions: SessionState[], now: Instant): Board {
  const today = localDateOf(now, setup.timezone);
  const recent = sessions.filter(({ session }) => session.date >= daysAfter(today, -1));
  const areas = setup.areas
    .map((area) => areaDayOf(area, recent, now, today))
    .filter(({ area, pressing, others }) => area.active || pressing.length + others.length > 0)
    .sort((one, other) => Number(hasWork(other)) - Number(hasWork(one)));

  const scheduled = recent.filter(({ session }) => session.dueAt && session.date === today);
  const count = (...statuses: SessionState["status"][]) =>
    scheduled.filter(({ status }) => statuses.includes(status)).length;
  return {
    areas,
    first: areas.flatMap(({ pressing }) => pressing).sort(byUrgency)[0] ?? null,
    upcoming: recent.find(({ session }) => !isOpen(session, now)) ?? null,
    counts: {
      due: count("due", "in_progress"),
      overdue: count("missed"),
      completed: count("submitted"),
      total: scheduled.length,
    },
    compliance: complianceOf(
      scheduled.map((state) => ({ ...state, dueAt: state.session.dueAt })),
      now,
    ),
  };
}

export function hasWork({ pressing }: AreaDay): boolean {
  return pressing.length > 0;
}

function areaDayOf(area: Area, sessions: SessionState[], now: Instant, today: string): AreaDay {
  // An extra check that was opened and left empty isn't work.
  const own = sessions.filter(
    ({ session, progress }) => session.areaId === area.id && (session.dueAt || progress.done > 0),
  );
  const latest = own.filter(({ session }) => session.dueAt && isOpen(session, now)).pop();
  // A miss stops pressing once the area's next session has opened, unless it only lacks its submit.
  const pressing = own.filter(
    (state) =>
      state.status !== "submitted" &&
      isOpen(state.session, now) &&
      (state.status !== "missed" || state === latest || state.complete),
  );
  const coming = own.find(({ session }) => !isOpen(session, now));
  const next = pressing.length === 0 ? (coming ?? null) : null;
  const others = own.filter(
    (state) => state.session.date === today && state !== next && !pressing.includes(state),
  );
  return { area, pressing, next, others };
}

/** What can still be on time goes before what is late already, and begun work before new. */
function byUrgency(one: SessionState, other: SessionState): number {
  const rank = ({ session, status }: SessionState) =>
    session.dueAt === null ? 3 : ["in_progress", "due", "missed"].indexOf(status);
  const sooner = one.deadline && other.deadline ? msBetween(other.deadline, one.deadline) : 0;
  return rank(one) - rank(other) || sooner;
}
