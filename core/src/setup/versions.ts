import type { TimeOfDay } from "../calendar.ts";
import type { Instant } from "../time.ts";
import { isOpen, sessionsAround } from "./schedule.ts";
import { findArea, type Area, type Move, type Setup, type SetupContent } from "./setup.ts";

/** The snapshot to store for an edit made at `now`. */
export function nextSetup(previous: Setup | null, content: SetupContent, now: Instant): Setup {
  if (previous === null) return { ...content, version: 1, savedAt: now, carried: [], moves: [] };
  return {
    ...content,
    version: previous.version + 1,
    savedAt: now,
    carried: sessionsAround(previous, now).filter((session) => isOpen(session, now)),
    moves: content.areas.flatMap((area) => movesAfterEdit(previous, area)),
  };
}

function movesAfterEdit(previous: Setup, area: Area): Move[] {
  const before = findArea(previous, area.id)?.schedule.timesOfDay ?? [];
  const after = area.schedule.timesOfDay;
  const movedTo = pairNearest(
    before.filter((time) => !after.includes(time)),
    after.filter((time) => !before.includes(time)),
  );
  const older = previous.moves
    .filter((move) => move.areaId === area.id)
    .map((move) => ({ ...move, to: movedTo.get(move.to) ?? move.to }));
  const newer = [...movedTo].map(([from, to]) => ({ areaId: area.id, from, to }));
  return [...older, ...newer].filter(
    (move) => after.includes(move.to) && !after.includes(move.from),
  );
}

/** An edit that drops one time and adds another has moved it. */
function pairNearest(dropped: TimeOfDay[], added: TimeOfDay[]): Map<TimeOfDay, TimeOfDay> {
  const sinceMidnight = (time: TimeOfDay) => Date.parse(`1970-01-01T${time}Z`);
  const candidates = dropped
    .flatMap((from) =>
      added.map((to) => ({ from, to, gap: Math.abs(sinceMidnight(to) - sinceMidnight(from)) })),
    )
    .sort((one, other) => one.gap - other.gap);

  const pairs = new Map<TimeOfDay, TimeOfDay>();
  const taken = new Set<TimeOfDay>();
  for (const { from, to } of candidates) {
    if (pairs.has(from) || taken.has(to)) continue;
    pairs.set(from, to);
    taken.add(to);
  }
  return pairs;
}
