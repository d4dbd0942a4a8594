import { CLOCK_TOLERANCE_MS } from "../facts/clockEvidence.ts";
import {
  byCaptureOrder,
  countedAt,
  entriesAbout,
  standingReadings,
  type Entry,
} from "../facts/entry.ts";
import type { CorrectiveRule } from "../setup/correctiveRules.ts";
import { isInRange, type Limits } from "../temperature.ts";
import { earlierOf, HOUR_MS, MINUTE_MS, minutesAfter, msBetween, type Instant } from "../time.ts";

/** Infrared is easily misaimed, so one quick re-temp is judged at the normal limit. */
export const SECOND_LOOK_MIN = 5;
const SAFE_OUT_OF_RANGE_MS = 2 * HOUR_MS;

type Reading = Entry<"reading">;
export type FailedReading = Reading & { rule: CorrectiveRule };
export type Outcome = "open" | "resolved" | "discarded";

/** What a re-temp would be, and what it must reach. */
export type Attempt = { kind: "second_look" | "reheat" | "chill"; target: Limits };

export type Correction = {
  reading: FailedReading;
  outcome: Outcome;
  /** A re-temp at exactly this time still counts. */
  deadline: Instant;
  secondLookUntil: Instant;
  closedAt: Instant | null;
  steps: Entry<"step">[];
  retemps: Reading[];
  resolvedBy: Reading | null;
  /** Null once closed, and while open when only Discard is left. */
  nextAttempt: Attempt | null;
  discard: Entry<"discard"> | null;
  /** The window ran out, and nobody has yet said that the food was thrown away. */
  awaitsDiscard: boolean;
  /** The product was reheated earlier today, and nobody has said whether this is that batch. */
  asksAboutBatch: boolean;
  lastGood: Reading | null;
  /** More than two hours lie between the last good reading and this one. */
  discardAdvised: boolean;
};

export function opensCorrection(reading: Reading): reading is FailedReading {
  return reading.rule !== null;
}

/** Never below the limit that the food has to hold at. */
export function reheatTargetF(rule: CorrectiveRule, limits: Limits): number {
  return Math.max(...[rule.reheatToF, limits.minF].filter((limit) => limit !== null));
}

/** Someone still has to do something about the food. */
export function isUnresolved(correction: Correction): boolean {
  return correction.outcome === "open" || correction.awaitsDiscard;
}

/** The failed readings that need an outcome. Voiding one withdraws its correction. */
export function failuresIn(log: readonly Entry[]): FailedReading[] {
  return log
    .filter((entry): entry is FailedReading => entry.kind === "reading" && opensCorrection(entry))
    .filter((reading) => entriesAbout(log, "void", reading.id).length === 0)
    .sort(byCaptureOrder);
}

/** `log` holds at least the entries of the reading's area and date. */
export function correctionOf(
  reading: FailedReading,
  log: readonly Entry[],
  now: Instant,
): Correction {
  const history = standingReadings(log.filter((entry) => concernsSameFood(entry, reading)));
  const chain = followChain(reading, history, log);
  const [discard = null] = entriesAbout(log, "discard", reading.id);

  // A clock that was wound forward mustn't put the discard off.
  const latestMin = reading.rule.reTempWithinMin + CLOCK_TOLERANCE_MS / MINUTE_MS;
  const deadline = earlierOf(
    chain.deadline,
    minutesAfter(reading.receivedAt ?? reading.at, latestMin),
  );
  const awaitsDiscard = !discard && !chain.rescue && now > deadline;
  const discardedAt = discard ? countedAt(discard) : awaitsDiscard ? deadline : null;
  const outcome = discardedAt ? "discarded" : chain.rescue ? "resolved" : "open";

  const earlier = history.filter((other) => other.at < reading.at);
  const lastGood = earlier.filter((other) => other.inRange).pop() ?? null;
  const wasReheated = (other: FailedReading) =>
    history.some(({ correctsId }) => correctsId === other.id) &&
    followChain(other, history, log).rescue?.by === "reheat";

  return {
    reading,
    outcome,
    deadline,
    secondLookUntil: chain.secondLookUntil,
    closedAt: discardedAt ?? chain.rescue?.at ?? null,
    steps: chain.steps,
    retemps: chain.retemps,
    resolvedBy: discard ? null : (chain.rescue?.retemp ?? null),
    nextAttempt: outcome === "open" ? chain.attemptAt(now) : null,
    discard,
    awaitsDiscard,
    asksAboutBatch:
      outcome === "open" &&
      reading.rule.allowReheat &&
      !chain.batchAnswered &&
      earlier.filter(opensCorrection).some(wasReheated),
    lastGood,
    discardAdvised: lastGood !== null && msBetween(lastGood.at, reading.at) > SAFE_OUT_OF_RANGE_MS,
  };
}

function concernsSameFood(entry: Entry, reading: Reading): boolean {
  const sameLine = entry.areaId === reading.areaId && entry.date === reading.date;
  return sameLine && (entry.kind !== "reading" || entry.productId === reading.productId);
}

type Chain = Pick<Correction, "deadline" | "secondLookUntil" | "steps" | "retemps"> & {
  batchAnswered: boolean;
  rescue: { retemp: Reading; at: Instant; by: Attempt["kind"] } | null;
  attemptAt(at: Instant): Attempt | null;
};

/** Plays a failed reading's re-temps through its rule, up to the one that resolves it. */
function followChain(failed: FailedReading, history: Reading[], log: readonly Entry[]): Chain {
  const { rule, limits } = failed;
  const deadline = minutesAfter(failed.at, rule.reTempWithinMin);
  const secondLookUntil = minutesAfter(failed.at, SECOND_LOOK_MIN);
  const steps = entriesAbout(log, "step", failed.id);
  const answers = entriesAbout(log, "batch", failed.id);
  const retemps = history.filter((other) => other.correctsId === failed.id);
  const reheatedAt = steps.find((step) => rule.steps[step.stepIndex] === "reheat")?.at;

  let secondLookSpent = false;
  let reheatSpent = answers.some((answer) => answer.sameBatch);

  function attemptAt(at: Instant): Attempt | null {
    if (at > deadline || msBetween(at, failed.at) > CLOCK_TOLERANCE_MS) return null;
    const reheated = reheatedAt !== undefined && reheatedAt <= at;
    if (!secondLookSpent && !reheated && at <= secondLookUntil)
      return { kind: "second_look", target: limits };
    if (rule.kind === "chill") return { kind: "chill", target: limits };
    if (!rule.allowReheat || reheatSpent) return null;
    return { kind: "reheat", target: { minF: reheatTargetF(rule, limits), maxF: null } };
  }

  const chain = {
    deadline,
    secondLookUntil,
    steps,
    retemps,
    batchAnswered: answers.length > 0,
    attemptAt,
  };
  for (const [place, retemp] of retemps.entries()) {
    // A clock that is wrong for both readings still measures the time between them.
    const at = failed.timeUnverified ? retemp.at : countedAt(retemp);
    const attempt = attemptAt(at);
    // A phone that hadn't heard of this pass may have found the food out of range since.
    const held = retemps.slice(place + 1).every((later) => later.inRange);
    if (attempt && isInRange(retemp.tempF, attempt.target) && held)
      return { ...chain, rescue: { retemp, at, by: attempt.kind } };
    secondLookSpent = true;
    reheatSpent ||= attempt?.kind === "reheat" && !retemp.inRange;
  }
  return { ...chain, rescue: null };
}
