import { isDeepStrictEqual } from "node:util";
import { localDateOf, loggedReadings, MINUTE_MS, toInstant, type Entry } from "@holdline/core";
import { nameOf, wasRefused, type Finding, type Stored } from "./auditFacts.ts";
import { GRACE_MIN, type Deed, type Slot, type World } from "./world.ts";

// The rules are restated here on purpose: an audit that asked core would agree with core's mistakes.
const SECOND_LOOK_MS = 5 * MINUTE_MS;
const RETEMP_WITHIN_MS = 120 * MINUTE_MS;
const REHEAT_STEP = 1;

/** The server, each phone and the simulation's own record agree on every session and correction. */
export async function auditStatus(world: World, stored: Stored): Promise<Finding[]> {
  const { restaurant, time } = world;
  const phones = world.devices.filter((one) => !one.unlinked).map(({ phone }) => phone.services);
  const counted = world.deeds.filter((deed) => !wasRefused(stored, deed));
  const findings: Finding[] = [];

  /** `expected` leaves out whatever a changed clock makes a matter of arrival. */
  function compare(name: string, expected: object, server: object, ofPhones: unknown[]): void {
    const views = [{ ...server, ...expected }, ...ofPhones];
    if (views.every((view) => isDeepStrictEqual(view, server))) return;
    const detail = `${name}: ${JSON.stringify({ expected, server, phones: ofPhones })}`;
    findings.push({ flaw: "statusMismatch", detail });
  }

  for (const [index, slot] of world.slots.entries()) {
    const dueAt = toInstant(slot.dueMs);
    const isIt = (session: { areaId: string; dueAt: string | null }) =>
      session.areaId === slot.areaId && session.dueAt === dueAt;
    const gist = (state?: { status: string; late: boolean }) => ({
      status: state?.status,
      late: state?.late,
    });
    const onServer = await restaurant.sessions(localDateOf(dueAt, restaurant.setup.timezone));
    compare(
      `session ${index}`,
      expectedStatus(slot, counted, time.now()),
      gist(onServer.find(isIt)),
      phones.map(({ log }) => gist(log.sessions().find(({ session }) => isIt(session)))),
    );
  }

  const logs = phones.map(({ log }) => log.store.getState().entries);
  const readings = logs.map((log) => loggedReadings(log, time.clock.now()));
  for (const deed of world.deeds) {
    const id = String(deed.content.id);
    const isInLog = stored.log.some((entry) => entry.id === id);
    if (deed.content.inRange !== false || deed.corrects || !isInLog) continue;
    const { outcome } = await restaurant.manager.api.getReading({ params: { id } });
    compare(
      nameOf(world, deed),
      expectedOutcome(deed, counted, time.now()),
      { outcome },
      readings.map((all) => ({ outcome: all.find((reading) => reading.id === id)?.outcome })),
    );
  }

  const missingFrom = (log: Entry[], others: Entry[]) =>
    others.filter(
      (other) => !log.some((entry) => entry.id === other.id && isDeepStrictEqual(entry, other)),
    );
  const differences = logs.map((log) => {
    const synced = log.filter(({ receivedAt }) => receivedAt !== null);
    const differing = [...missingFrom(synced, stored.log), ...missingFrom(stored.log, synced)];
    return { differing: differing.map(({ kind }) => kind) };
  });
  compare("the log", {}, { differing: [] }, differences);
  return findings;
}

function expectedStatus({ areaId, dueMs }: Slot, counted: Deed[], nowMs: number): object {
  const deadlineOf = (due: number) => due + GRACE_MIN * MINUTE_MS;
  const work = counted.filter(
    ({ session }) =>
      session.areaId === areaId && Math.abs((session.dueMs ?? 0) - dueMs) < 30 * MINUTE_MS,
  );
  const submits = work.filter(({ kind }) => kind === "submit");
  const [first] = submits;
  if (!first) {
    if (nowMs >= deadlineOf(dueMs)) return { status: "missed", late: false };
    return { late: false, ...(work.length > 0 && { status: "in_progress" }) };
  }
  if (submits.some(({ device }) => device.clockChanged)) return { status: "submitted" };
  // Work on a time that was then moved is on time by either deadline.
  const deadlineMs = deadlineOf(Math.max(dueMs, first.session.dueMs ?? 0));
  return { status: "submitted", late: first.trueMs >= deadlineMs };
}

function expectedOutcome(failed: Deed, counted: Deed[], nowMs: number): object {
  const chain = counted.filter(({ corrects }) => corrects === failed);
  if (chain.some(({ kind }) => kind === "discard")) return { outcome: "discarded" };
  if ([failed, ...chain].some(({ device }) => device.clockChanged)) return {};

  const isHot = Number(failed.content.tempF) > 100;
  let reheatUsed = chain.some(({ content }) => content.sameBatch);
  let secondLook = true;
  for (const { kind, content, trueMs } of chain) {
    const sinceMs = trueMs - failed.trueMs;
    if (sinceMs > SECOND_LOOK_MS || (isHot && content.stepIndex === REHEAT_STEP))
      secondLook = false;
    if (kind !== "reading" || sinceMs > RETEMP_WITHIN_MS) continue;
    if (content.inRange && (secondLook || !isHot || !reheatUsed)) return { outcome: "resolved" };
    reheatUsed ||= !secondLook;
    secondLook = false;
  }
  return { outcome: nowMs - failed.trueMs > RETEMP_WITHIN_MS ? "discarded" : "open" };
}
