import type { Services } from "@holdline/app/src/services/index.ts";
import {
  daysAfter,
  instantAt,
  localTimeOf,
  MINUTE_MS,
  toInstant,
  type Entry,
  type Instant,
} from "@holdline/core";
import { createSimulatedBluetooth, createSimulatedThermometer } from "../bluetooth/index.ts";
import { createNodePhone, virtualTime, type NodePhone, type VirtualTime } from "../node/index.ts";
import {
  addPinCrew,
  givePin,
  openRestaurant,
  type PinCrew,
  type Restaurant,
} from "../server/fixtures.ts";
import { createDice, type Dice } from "./dice.ts";
import type { Host } from "./host.ts";
import { createNetwork, type Network } from "./network.ts";
import { createScheduler, type Scheduler } from "./scheduler.ts";

export const GRACE_MIN = 15;
export const SERIALS = ["SIM-0001", "SIM-0002"];
/** When sessions are due, from the start of a run. */
const DUE_AFTER_MIN = [10, 130];
const TIMEZONES = ["UTC", "Asia/Kolkata", "Pacific/Honolulu"];
/** The second runs past midnight. */
const STARTS = ["10:50", "22:50"];

/** A scheduled session, as the manager meant it. */
export type Slot = { areaId: string; dueMs: number; moved: boolean };

export type Device = {
  id: string;
  phone: NodePhone;
  shared: boolean;
  unlinked: boolean;
  /** When its clock was last changed. */
  clockChangedMs: number | null;
};

/** One thing that someone did on a phone, as they would tell it. */
export type Deed = {
  device: Device;
  kind: Entry["kind"];
  authorId: string;
  /** The time that the phone showed. With the device, it tells this deed from all others. */
  at: Instant;
  trueMs: number;
  /** The session as the phone showed it. */
  session: { id: string; areaId: string; date: string; dueMs: number | null };
  /** What the stored fact must say. */
  content: Record<string, unknown>;
  /** The SHA-256 of the bytes that the camera gave. */
  photoKey: string | null;
  /** The failed reading that it helps to correct. */
  corrects: Deed | null;
  voided?: true;
};

export type World = {
  host: Host;
  dice: Dice;
  time: VirtualTime;
  scheduler: Scheduler;
  network: Network;
  restaurant: Restaurant;
  slots: Slot[];
  crew: (PinCrew & { removed?: true })[];
  managerPin: string;
  devices: Device[];
  /** The simulation's own record, in order. */
  deeds: Deed[];
  /** Each one's key, and the key of whatever is left of its file. */
  destroyedPhotos: Map<string, string>;
  faults: string[];
};

export function timesOfDay(slots: Pick<Slot, "dueMs">[], timezone: string): string[] {
  return slots.map(({ dueMs }) => localTimeOf(toInstant(dueMs), timezone));
}

/** A new restaurant with two areas, two crew and a manager, and no devices yet. */
export async function createWorld(host: Host, seed: number): Promise<World> {
  const dice = createDice(seed);
  const timezone = dice.pick(TIMEZONES);
  const date = daysAfter("2027-03-01", dice.between(0, 3000));
  const time = virtualTime(instantAt(date, dice.pick(STARTS), timezone));
  host.clock = time.clock;
  const scheduler = createScheduler(time);
  const faults: string[] = [];

  const dues = DUE_AFTER_MIN.map((minutes) => ({ dueMs: time.now() + minutes * MINUTE_MS }));
  const schedule = { timesOfDay: timesOfDay(dues, timezone), graceMin: GRACE_MIN };
  const restaurant = await openRestaurant(host.server, {
    timezone,
    areas: [
      { name: "Hot line", type: "hot_hold", products: ["Chicken", "Fries", "Gravy"], ...schedule },
      { name: "Cooler", type: "cold_hold", products: ["Lettuce", "Milk"], ...schedule },
    ],
  });

  return {
    host,
    dice,
    time,
    scheduler,
    network: createNetwork({ host, time, dice, scheduler, onFault: (name) => faults.push(name) }),
    restaurant,
    slots: restaurant.setup.areas.flatMap(({ id }) =>
      dues.map((due) => ({ ...due, areaId: id, moved: false })),
    ),
    crew: [
      await addPinCrew(restaurant, { name: "Ana", pin: "2580" }),
      await addPinCrew(restaurant, { name: "Ben", pin: "3691" }),
    ],
    managerPin: await givePin(restaurant, restaurant.manager, "7410"),
    devices: [],
    deeds: [],
    destroyedPhotos: new Map(),
    faults,
  };
}

/** Alerts stay off: they write nothing to the log, and would take a third of the time. */
export async function openApp({ phone }: Device): Promise<Services> {
  const services = await phone.launch("background");
  services.sync.start();
  await services.thermometer.start();
  return services;
}

/** A shared tablet at its PIN pad, or the manager's own phone. */
export async function addDevice(world: World, shared: boolean): Promise<void> {
  const { host, time, dice, network, restaurant } = world;
  const thermometers = SERIALS.map((serial) =>
    createSimulatedThermometer({
      profile: "blueTherm",
      serial,
      peripheralId: serial,
      system: time,
      intervalSeconds: 0,
    }),
  );
  const phone = createNodePhone({
    server: host.server,
    time,
    random: dice.random,
    adapter: network.adapter,
    ports: { bluetooth: createSimulatedBluetooth(thermometers) },
  });
  const device = { id: "", phone, shared, unlinked: false, clockChangedMs: null };
  world.devices.push(device);

  const { auth, sync, thermometer } = await openApp(device);
  const { email, password } = restaurant.manager;
  await auth.signIn({ email, password });
  device.id = auth.store.getState().deviceId ?? "";
  await thermometer.pair(dice.pick(SERIALS));
  await sync.pull();
  if (!shared) return;
  await auth.linkDevice();
  await auth.signOut();
}
