import { isDeepStrictEqual } from "node:util";
import {
  localDateOf,
  loggedReadings,
  toInstant,
  type Entry,
  type LoggedReading,
} from "@holdline/core";
import { nameOf, wasRefused, type Finding, type Stored } from "./auditFacts.ts";
import { expectedDoubt, expectedReading, expectedStatus, type Landed } from "./expected.ts";
import type { World } from "./world.ts";

/** The server, each phone and the simulation's own record agree on every session and reading. */
export async function auditStatus(world: World, stored: Stored): Promise<Finding[]> {
  const { restaurant, time } = world;
  const phones = world.devices.filter((one) => !one.unlinked).map(({ phone }) => phone.services);
  const landed = world.deeds.flatMap((deed): Landed[] => {
    const entry = stored.log.find(({ id }) => id === deed.content.id);
    return entry ? [{ deed, entry }] : [];
  });
  const counted = landed.filter(({ deed }) => !wasRefused(stored, deed));
  const findings: Finding[] = [];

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
  const onPhones = logs.map((log) => loggedReadings(log, time.clock.now()));
  const onServer = await readingsOnServer(world, stored);
  for (const one of landed) {
    const { deed, entry } = one;
    const name = nameOf(world, deed);
    compare(name, expectedDoubt(deed), { timeUnverified: entry.timeUnverified }, []);
    if (deed.kind !== "reading") continue;
    const gist = (readings: LoggedReading[]) => {
      const reading = readings.find(({ id }) => id === entry.id);
      return { outcome: reading?.outcome, awaitsApproval: reading?.awaitsApproval };
    };
    compare(name, expectedReading(one, counted, time.now()), gist(onServer), onPhones.map(gist));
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

async function readingsOnServer({ restaurant }: World, { log }: Stored): Promise<LoggedReading[]> {
  const { id, manager } = restaurant;
  const days = await Promise.all(
    [...new Set(log.map(({ date }) => date))].map((date) =>
      manager.api.listReadings({ params: { id }, query: { date } }),
    ),
  );
  return days.flatMap(({ readings, refused }) => [...readings, ...refused]);
}
