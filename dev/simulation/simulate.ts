import { MINUTE_MS, SECOND_MS, toInstant } from "@holdline/core";
import { auditFacts, readStored, type Finding, type Stored } from "./auditFacts.ts";
import { auditStatus } from "./auditStatus.ts";
import { work } from "./crew.ts";
import type { Host } from "./host.ts";
import { causeMishap } from "./mishaps.ts";
import { addDevice, createWorld, openApp, type Deed, type Device, type World } from "./world.ts";

const TURNS = 40;

export type Outcome = {
  /** What sort of thing each one was that the crew did. */
  deeds: string[];
  faults: string[];
  /** The reasons for which the server set facts aside. */
  setAside: string[];
  findings: Finding[];
  /** Each deed and what became of it, which is the same whenever the seed is. */
  story: Record<string, unknown>[];
};

/** A few hours in one restaurant. `sabotage` lets a test break a phone, to see the audit notice. */
export async function simulate(
  host: Host,
  seed: number,
  sabotage?: (device: Device) => Promise<void>,
): Promise<Outcome> {
  const world = await createWorld(host, seed);
  try {
    for (const shared of [false, true, true])
      await world.scheduler.runUntil(addDevice(world, shared));
    for (const device of world.devices) await sabotage?.(device);
    await storm(world);
    await heal(world);

    const stored = await readStored(world);
    return {
      deeds: world.deeds.map(sortOf),
      faults: world.faults,
      setAside: stored.setAside.map(({ reason }) => reason),
      findings: [...(await auditFacts(world, stored)), ...(await auditStatus(world, stored))],
      story: world.deeds.map((deed) => tell(world, stored, deed)),
    };
  } finally {
    for (const { phone } of world.devices) phone.dispose();
  }
}

async function storm(world: World): Promise<void> {
  const { dice, devices, network, scheduler, time } = world;
  network.faultRate = dice.pick([0.05, 0.15, 0.35]);
  let device = dice.pick(devices);
  for (let turn = 0; turn < TURNS; turn++) {
    if (dice.chance(0.4)) device = dice.pick(devices);
    if (device.phone.process.signal.aborted) await scheduler.runUntil(openApp(device));
    await (dice.chance(0.3) ? causeMishap(world, device) : work(world, device));

    // In a lull the phones sleep, so their timers fire once, late.
    if (dice.chance(0.05)) time.skip(dice.pick([4, 12, 45, 110]) * MINUTE_MS);
    await scheduler.runFor(dice.between(50, dice.pick([1, 8]) * SECOND_MS));
  }
}

/** Nobody taps "Try now". Apps that died are opened, and a manager accepts what was held. */
async function heal(world: World): Promise<void> {
  const { devices, network, restaurant, scheduler } = world;
  network.heal();
  for (const device of devices) {
    const { phone } = device;
    phone.process.killAfter(Infinity);
    phone.dials.setState({ airplane: false, diskFull: false });
    if (phone.process.signal.aborted) await scheduler.runUntil(openApp(device));
  }
  await scheduler.runFor(10 * MINUTE_MS, () =>
    devices.every(({ phone }) => phone.services.sync.store.getState().waiting === 0),
  );

  const { api } = restaurant.manager;
  const params = { id: restaurant.id };
  const { facts } = await api.listSetAside({ params });
  const factIds = facts.filter(({ standing }) => standing === "held").map(({ fact }) => fact.id);
  if (factIds.length > 0) await api.acceptHeld({ params, body: { factIds } });
  await scheduler.runFor(100 * SECOND_MS);
}

function sortOf({ kind, content, corrects }: Deed): string {
  return kind === "reading" ? `${content.source} ${corrects ? "re-temp" : kind}` : kind;
}

function tell(world: World, stored: Stored, deed: Deed): Record<string, unknown> {
  const { content, session, corrects } = deed;
  const entry = stored.log.find(({ id }) => id === content.id);
  const short = (moment?: string | number | null) => moment && toInstant(moment).slice(8, 19);
  return {
    device: world.devices.indexOf(deed.device),
    kind: deed.kind,
    area: world.restaurant.setup.areas.findIndex(({ id }) => id === session.areaId),
    due: short(session.dueMs),
    tempF: content.tempF,
    corrects: corrects && world.deeds.indexOf(corrects),
    trueTime: short(deed.trueMs),
    phoneTime: short(deed.at),
    arrived: short(entry?.receivedAt),
    unverified: entry?.timeUnverified,
    setAside: stored.setAside.flatMap(({ id, reason }) => (id === content.id ? reason : [])).join(),
  };
}
