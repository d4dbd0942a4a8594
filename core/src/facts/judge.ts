import { match } from "ts-pattern";
import { answersTo, type Session } from "../setup/schedule.ts";
import { productsOf, type Setup } from "../setup/setup.ts";
import { isTooEarly, sessionState, slotOf } from "../state/sessionState.ts";
import { isInRange } from "../temperature.ts";
import { earlierOf, laterOf, toInstant, type Instant } from "../time.ts";
import { CLOCK_TOLERANCE_MS, isTimeUnverified, type Arrival } from "./clockEvidence.ts";
import { entriesAbout, findReading, type Entry, type Stamp } from "./entry.ts";
import { photoKeyOf, type Fact, type SessionFact } from "./fact.ts";
import { checkReading, checkReason } from "./readingChecks.ts";
import type { Refusal } from "./refusals.ts";

/** What the phone or the server knows when it judges a fact. */
export type Circumstances = {
  /** The version that the fact names. */
  setup: Setup;
  /** The version that was in force at the fact's time. An offline phone may not have had it. */
  setupInForce: Setup;
  session: Session;
  /** At least the entries of the session's area and date. */
  log: readonly Entry[];
  authorName: string;
  /** The thermometer that the fact's device was paired with at the time. */
  pairedSerial: string | null;
  /** Of the photo that the fact cites, if it cites one. */
  photo: "unused" | "used" | "missing";
  /** Null on the phone. */
  arrival: Arrival | null;
};

export type Judgement =
  | { refusal: null; entry: Entry }
  /** A refused reading still has an entry when it shows food out of range. */
  | { refusal: Refusal; entry: Entry<"reading"> | null };

/** The phone calls this before it stores a fact, and the server again before it does. */
export function judge(fact: SessionFact, circumstances: Circumstances): Judgement {
  const { setup, session, authorName, arrival } = circumstances;
  const stamp: Stamp = {
    restaurantId: setup.restaurantId,
    areaId: session.areaId,
    date: session.date,
    authorName,
    receivedAt: arrival?.receivedAt ?? null,
    timeUnverified: isTimeUnverified(fact, arrival),
  };
  // Never refused for its clock: the later of the two times gets the benefit of the doubt.
  const now = laterOf(fact.at, arrival?.receivedAt ?? fact.at);
  const followsReading = "readingId" in fact || (fact.kind === "reading" && fact.parentReadingId);
  if (!followsReading && isTooEarly(slotOf(session, fact.sessionId), now)) {
    return { refusal: "session_not_open", entry: null };
  }
  if (fact.kind === "reading") return judgeReading(fact, stamp, circumstances);

  const refusal = checkOther(fact, now, circumstances);
  if (refusal) return { refusal, entry: null };
  // A step's photo is optional, so losing it mustn't undo the step.
  const lostPhoto = photoKeyOf(fact) && circumstances.photo === "missing" && { photoKey: null };
  stamp.timeUnverified ||= fact.kind === "submit" && predatesItsWork(fact, circumstances);
  return { refusal: null, entry: { ...fact, ...stamp, ...lostPhoto } };
}

function readingInSession(
  { log, session }: Circumstances,
  id: string | null,
): Entry<"reading"> | undefined {
  const reading = findReading(log, id);
  return reading && answersTo(session, reading.sessionId) ? reading : undefined;
}

const PHOTO_REFUSAL = { unused: null, used: "photo_reused", missing: "photo_missing" } as const;

function judgeReading(
  fact: Fact<"reading">,
  stamp: Stamp,
  circumstances: Circumstances,
): Judgement {
  const basis = fact.parentReadingId
    ? retempBasis(fact, circumstances)
    : firstBasis(fact, circumstances);
  if (typeof basis === "string") return { refusal: basis, entry: null };

  const photoRefusal = fact.photoKey === null ? null : PHOTO_REFUSAL[circumstances.photo];
  const refusal = checkReading(fact, circumstances.pairedSerial) ?? photoRefusal;
  const entry = {
    ...fact,
    ...stamp,
    ...basis,
    inRange: isInRange(fact.tempF, basis.limits),
    refusal,
  };
  if (refusal === null) return { refusal, entry };

  const needsOutcome = entry.rule !== null && refusal !== "implausible_temperature";
  return {
    refusal,
    entry: needsOutcome ? { ...entry, photoKey: photoRefusal ? null : entry.photoKey } : null,
  };
}

type Basis = Pick<
  Entry<"reading">,
  "productName" | "limits" | "rule" | "correctsId" | "failsLimitsInForce"
>;

function firstBasis(
  fact: Fact<"reading">,
  { setup, setupInForce, session }: Circumstances,
): Basis | Refusal {
  const product = productsOf(setup, session.areaId).find(({ id }) => id === fact.productId);
  const rule = setup.rules.find(({ id }) => id === product?.correctiveRuleId);
  if (!product || !rule) return "unknown_product";

  const passes = isInRange(fact.tempF, product);
  const inForce = setupInForce.products.find(({ id }) => id === product.id) ?? product;
  return {
    productName: product.name,
    limits: { minF: product.minF, maxF: product.maxF },
    rule: passes ? null : rule,
    correctsId: null,
    failsLimitsInForce: passes && !isInRange(fact.tempF, inForce),
  };
}

/** A re-temp is judged by the limits that its food failed, whatever the setup has become. */
function retempBasis(fact: Fact<"reading">, circumstances: Circumstances): Basis | Refusal {
  const parent = readingInSession(circumstances, fact.parentReadingId);
  if (!parent || parent.productId !== fact.productId) return "unknown_reading";
  const correctsId = parent.rule ? parent.id : parent.correctsId;
  if (correctsId === null) return "nothing_to_correct";
  return {
    productName: parent.productName,
    limits: parent.limits,
    rule: null,
    correctsId,
    failsLimitsInForce: false,
  };
}

function checkOther(
  fact: Exclude<SessionFact, { kind: "reading" }>,
  now: Instant,
  circumstances: Circumstances,
): Refusal | null {
  const { setup, session, log } = circumstances;
  return match(fact)
    .returnType<Refusal | null>()
    .with({ kind: "start" }, () => null)
    .with({ kind: "off_line" }, ({ productIds, reason, note }) => {
      const known = new Set(productsOf(setup, session.areaId).map(({ id }) => id));
      return productIds.every((id) => known.has(id))
        ? checkReason(reason, note)
        : "unknown_product";
    })
    .with({ kind: "submit" }, (submit) => {
      const { complete } = sessionState(session, setup, knownTo(submit, circumstances), now);
      return complete ? null : "session_incomplete";
    })
    .with({ kind: "sign_off" }, () => {
      const { status } = sessionState(session, setup, log, now);
      return status === "submitted" || status === "missed" ? null : "session_still_running";
    })
    .with(
      { kind: "step" },
      { kind: "batch" },
      { kind: "discard" },
      { kind: "approval" },
      { kind: "void" },
      (about) => checkAboutReading(about, circumstances),
    )
    .exhaustive();
}

/** The log as the submitting phone saw it, whatever has arrived before or since. */
function knownTo(submit: Fact<"submit">, { log, arrival }: Circumstances): readonly Entry[] {
  if (submit.knownIds === null) return log;
  const known = new Set(submit.knownIds);
  // A phone whose clock is wrong took its own times at face value. Its submit is flagged instead.
  const atFaceValue = isTimeUnverified(submit, arrival) && { timeUnverified: false };
  return log
    .filter(({ id }) => known.has(id))
    .map((entry) => (entry.deviceId === submit.deviceId ? { ...entry, ...atFaceValue } : entry));
}

/** By the times that its own facts give, the session wasn't complete yet: a clock ran backwards. */
function predatesItsWork(submit: Fact<"submit">, circumstances: Circumstances): boolean {
  const { session, setup } = circumstances;
  const known = knownTo(submit, circumstances);
  // Its phone may have counted on a re-temp that was then refused, which is no fault of its clock.
  if (submit.knownIds && known.length < submit.knownIds.length) return false;
  const latest = toInstant(Date.parse(submit.at) + CLOCK_TOLERANCE_MS);
  const doneByThen = known.filter(
    ({ at, receivedAt }) => earlierOf(at, receivedAt ?? at) <= latest,
  );
  return !sessionState(session, setup, doneByThen, latest).complete;
}

function checkAboutReading(
  fact: Extract<Fact, { readingId: string }>,
  circumstances: Circumstances,
): Refusal | null {
  const reading = readingInSession(circumstances, fact.readingId);
  if (!reading) return "unknown_reading";

  if (fact.kind === "void" || fact.kind === "approval") {
    if (entriesAbout(circumstances.log, "void", reading.id).length > 0) return "reading_voided";
    if (fact.kind === "void") return null;
    if (reading.source !== "manual") return "not_manual";
    return reading.authorId === fact.authorId ? "own_reading" : null;
  }

  if (reading.rule === null) return "nothing_to_correct";
  if (fact.kind === "step" && fact.stepIndex >= reading.rule.steps.length) return "unknown_step";
  return photoKeyOf(fact) && circumstances.photo === "used" ? "photo_reused" : null;
}
