// The rules are restated here on purpose: an audit that asked core would agree with core's mistakes.
import { MINUTE_MS, type Entry, type LoggedReading, type SessionState } from "@holdline/core";
import { GRACE_MIN, type Deed, type Slot } from "./world.ts";

const OPENS_EARLY_MS = 30 * MINUTE_MS;
const SECOND_LOOK_MS = 5 * MINUTE_MS;
const RETEMP_WITHIN_MS = 120 * MINUTE_MS;
const REHEAT_STEP = 1;
const REHEAT_TO_F = 165;
/** Beyond the two minutes' tolerance by more than the network can delay a request. */
const PLAINLY_WRONG_MS = 5 * MINUTE_MS;

/** Only the server knows when a deed arrived. Whether it was right to doubt its time is audited too. */
export type Landed = { deed: Deed; entry: Pick<Entry, "id" | "receivedAt" | "timeUnverified"> };

function countedMs({ deed, entry }: Landed): number {
  return Date.parse((entry.timeUnverified && entry.receivedAt) || deed.at);
}

function inCountedOrder(landed: Landed[]): Landed[] {
  return landed.toSorted((one, other) => countedMs(one) - countedMs(other));
}

function isMistimed({ at, trueMs }: Deed): boolean {
  return Math.abs(Date.parse(at) - trueMs) > PLAINLY_WRONG_MS;
}

/** It says nothing of a change that may have been undone before the next contact. */
export function expectedDoubt(deed: Deed): Partial<Entry> {
  const { clockChangedMs } = deed.device;
  if (clockChangedMs === null) return { timeUnverified: false };
  return isMistimed(deed) && clockChangedMs <= deed.trueMs ? { timeUnverified: true } : {};
}

export function expectedStatus(
  { areaId, dueMs }: Slot,
  counted: Landed[],
  nowMs: number,
): Partial<SessionState> {
  const deadlineOf = (due: number) => due + GRACE_MIN * MINUTE_MS;
  const work = inCountedOrder(counted).filter((one) => {
    const { session } = one.deed;
    if (session.areaId !== areaId || session.dueMs === null) return false;
    const isThisSlot = Math.abs(session.dueMs - dueMs) < OPENS_EARLY_MS;
    return isThisSlot && countedMs(one) >= session.dueMs - OPENS_EARLY_MS;
  });
  const submit = work.find(({ deed }) => deed.kind === "submit");
  if (submit) {
    // Work on a time that was then moved is on time by either deadline.
    const deadlineMs = deadlineOf(Math.max(dueMs, submit.deed.session.dueMs ?? 0));
    return { status: "submitted", late: countedMs(submit) >= deadlineMs };
  }
  if (nowMs >= deadlineOf(dueMs)) return { status: "missed", late: false };
  const hasReading = work.some(({ deed }) => deed.kind === "reading");
  return { late: false, ...(hasReading && { status: "in_progress" }) };
}

export function expectedReading(
  reading: Landed,
  counted: Landed[],
  nowMs: number,
): Partial<LoggedReading> {
  const { content, corrects, voided } = reading.deed;
  const awaitsApproval = content.source === "manual" && !voided;
  if (content.inRange || corrects || voided) return { awaitsApproval, outcome: null };

  const chain = counted.filter(({ deed }) => deed.corrects === reading.deed && !deed.voided);
  if (chain.some(({ deed }) => deed.kind === "discard"))
    return { awaitsApproval, outcome: "discarded" };
  // Across a change of clock, phones and server need only agree.
  if ([reading, ...chain].some(({ deed, entry }) => entry.timeUnverified || isMistimed(deed)))
    return { awaitsApproval };
  if (isRescued(reading, chain)) return { awaitsApproval, outcome: "resolved" };
  const ranOut = nowMs - countedMs(reading) > RETEMP_WITHIN_MS;
  return { awaitsApproval, outcome: ranOut ? "discarded" : "open" };
}

function isRescued(failed: Landed, chain: Landed[]): boolean {
  const isHot = Number(failed.deed.content.tempF) > 100;
  let reheatUsed = chain.some(({ deed }) => deed.content.sameBatch);
  let secondLook = true;
  let rescued = false;
  for (const one of inCountedOrder(chain)) {
    const { kind, content } = one.deed;
    const sinceMs = countedMs(one) - countedMs(failed);
    if (sinceMs > SECOND_LOOK_MS || (isHot && content.stepIndex === REHEAT_STEP))
      secondLook = false;
    if (kind === "reading" && !content.inRange) rescued = false;
    if (kind !== "reading" || sinceMs > RETEMP_WITHIN_MS) continue;

    const isReheat = isHot && !secondLook;
    if (isReheat ? !reheatUsed && Number(content.tempF) >= REHEAT_TO_F : content.inRange)
      rescued = true;
    if (isReheat && !content.inRange) reheatUsed = true;
    secondLook = false;
  }
  return rescued;
}
