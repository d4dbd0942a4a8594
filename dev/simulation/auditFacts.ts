import { isDeepStrictEqual } from "node:util";
import { photoKeyOf, type Entry, type Fact } from "@holdline/core";
import { match } from "ts-pattern";
import type { Deed, World } from "./world.ts";

export const FLAWS = [
  "lost",
  "duplicated",
  "reordered",
  "stuck",
  "wronglySetAside",
  "statusMismatch",
] as const;
export type Finding = { flaw: (typeof FLAWS)[number]; detail: string };

/** Fewer tries than this don't make an item one that keeps failing. */
const TRIES_TO_PARK = 5;

type Queued = Pick<Fact, "id" | "deviceId" | "sequence"> & {
  areaId?: string;
  photoKey?: string | null;
};

/** What the database holds, read directly. */
export type Stored = {
  /** In order of arrival. */
  log: Entry[];
  setAside: { id: string; standing: "held" | "refused"; reason: string; fact: Fact }[];
  pairings: Queued[];
  intactPhotos: Set<string>;
};

export async function readStored({ host, restaurant, devices, deeds }: World): Promise<Stored> {
  const { db } = host.server;
  const facts = await db.rows<{ entry: Entry }>(
    "select entry from facts where restaurant_id = $1 order by position",
    [restaurant.id],
  );
  const photos = await db.rows<{ key: string }>(
    "select key from photos where key = any($1) and key = encode(sha256(bytes), 'hex')",
    [deeds.map(({ photoKey }) => photoKey)],
  );
  return {
    log: facts.map(({ entry }) => entry),
    setAside: await db.rows(
      "select id, standing, reason, fact from set_aside_facts where restaurant_id = $1",
      [restaurant.id],
    ),
    pairings: await db.rows(
      "select id, device_id, sequence from pairings where device_id = any($1)",
      [devices.map(({ id }) => id)],
    ),
    intactPhotos: new Set(photos.map(({ key }) => key)),
  };
}

export function nameOf(world: World, deed: Deed): string {
  return `deed ${world.deeds.indexOf(deed)} (${deed.kind} on device ${world.devices.indexOf(deed.device)})`;
}

export function wasRefused({ setAside }: Stored, { content }: Deed): boolean {
  return setAside.some(({ id, standing }) => id === content.id && standing === "refused");
}

/** By time and not by id, so that a copy under a new id shows up too. */
function records(entry: Entry, deed: Deed): boolean {
  return entry.deviceId === deed.device.id && entry.kind === deed.kind && entry.at === deed.at;
}

/** Each deed is stored once, whole and in order, or set aside in plain sight for a true reason. */
export async function auditFacts(world: World, stored: Stored): Promise<Finding[]> {
  const findings: Finding[] = [];
  // By now a manager has accepted whatever was held.
  const refusals = stored.setAside.filter(({ standing }) => standing === "refused");
  const shown = new Set<unknown>();
  for (const [index, { phone }] of world.devices.entries()) {
    const items = await phone.services.sync.items(1000);
    for (const { fact, state, reason } of items) {
      shown.add(fact.id);
      const detail = `${fact.kind} ${fact.sequence} of device ${index} is ${state}: ${reason}`;
      if (state === "waiting" || state === "parked") findings.push({ flaw: "stuck", detail });
      else if (!refusals.some((refusal) => refusal.id === fact.id && refusal.reason === reason))
        findings.push({ flaw: "wronglySetAside", detail: `${detail}, but not so for managers` });
    }
  }

  for (const deed of world.deeds) {
    const name = nameOf(world, deed);
    const [entry, ...copies] = stored.log.filter((one) => records(one, deed));
    if (copies.length > 0) findings.push({ flaw: "duplicated", detail: name });
    const arrived = entry && !wasRefused(stored, deed);
    if (arrived ? !isFaithful(world, stored, entry, deed) : !shown.has(deed.content.id))
      findings.push({ flaw: "lost", detail: `${name} ${arrived ? "was altered" : "is nowhere"}` });

    for (const { reason } of stored.setAside.filter(({ id }) => id === deed.content.id)) {
      if (!isTrueReason(world, stored, deed, reason))
        findings.push({ flaw: "wronglySetAside", detail: `${name}: ${reason}` });
    }
  }

  // A phone adds starts by itself, and voids come from the manager's office.
  const invented = stored.log.filter(
    (entry) =>
      !["start", "void"].includes(entry.kind) && !world.deeds.some((deed) => records(entry, deed)),
  );
  for (const { kind } of invented)
    findings.push({ flaw: "duplicated", detail: `a ${kind} that nobody made` });
  return [...findings, ...auditOrder(world, stored)];
}

function isFaithful(world: World, stored: Stored, entry: Entry, deed: Deed): boolean {
  const { sessionId: _, ...content } = deed.content;
  const saysTheSame = isDeepStrictEqual(
    JSON.parse(JSON.stringify({ ...entry, ...content, authorId: deed.authorId })),
    entry,
  );
  const key = photoKeyOf(entry);
  // A step's photo is optional, so the step stands without it.
  const excused = entry.kind !== "reading" && world.destroyedPhotos.has(deed.photoKey ?? "");
  const hasPhoto = key ? key === deed.photoKey && stored.intactPhotos.has(key) : excused;
  return saysTheSame && (deed.photoKey === null || hasPhoto);
}

function isTrueReason(world: World, stored: Stored, deed: Deed, reason: string): boolean {
  const { device, session } = deed;
  const before = world.deeds
    .slice(0, world.deeds.indexOf(deed))
    .filter((other) => other.device === device && other.session.areaId === session.areaId);
  const wasRemoved = ({ authorId }: Deed) =>
    world.crew.some(({ id, removed }) => id === authorId && removed);

  return match(reason)
    .with("photo_missing", () => world.destroyedPhotos.has(deed.photoKey ?? ""))
    .with("unknown_reading", () => deed.corrects !== null && wasRefused(stored, deed.corrects))
    .with("session_incomplete", () => before.some((other) => wasRefused(stored, other)))
    .with("author_removed", () => wasRemoved(deed))
    .with("device_unlinked", () => device.unlinked)
    .with("follows_held", () => before.some(wasRemoved))
    .otherwise(() => false);
}

/** Only what was parked at the time, and what a manager held, may be overtaken. */
function auditOrder(world: World, stored: Stored): Finding[] {
  const sent: Queued[] = [
    ...stored.pairings,
    ...stored.log,
    ...stored.setAside.map(({ fact }) => fact),
  ];

  function keptFailing({ id, photoKey }: Queued, momentMs: number): boolean {
    const subjects = [id, photoKey, world.destroyedPhotos.get(photoKey ?? "")];
    const tries = world.network.attempts.filter(({ subject }) => subjects.includes(subject));
    const failed = tries.filter(({ atMs }) => atMs < momentMs);
    return failed.length >= TRIES_TO_PARK && tries.length > failed.length;
  }

  function mayOvertake(later: Entry, entry: Entry): boolean {
    const isInItsWay = ({ deviceId, sequence, areaId = entry.areaId }: Queued) =>
      deviceId === entry.deviceId &&
      areaId === entry.areaId &&
      (sequence ?? 0) <= (entry.sequence ?? 0);
    return (
      stored.setAside.some(({ id, standing }) => id === entry.id && standing === "held") ||
      sent.some(
        (other) => isInItsWay(other) && keptFailing(other, Date.parse(later.receivedAt ?? "")),
      )
    );
  }

  const arrivals = world.deeds.flatMap((deed) => {
    const entry = stored.log.find((one) => records(one, deed));
    return entry ? { deed, entry, position: stored.log.indexOf(entry) } : [];
  });
  return arrivals
    .filter(({ deed, entry, position }, index) =>
      arrivals
        .slice(index + 1)
        .filter((later) => later.deed.device === deed.device && later.position < position)
        .some((later) => !mayOvertake(later.entry, entry)),
    )
    .map(({ deed }) => ({ flaw: "reordered", detail: nameOf(world, deed) }));
}
