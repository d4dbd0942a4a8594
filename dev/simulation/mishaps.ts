import { hash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { DAY_MS, HOUR_MS, MINUTE_MS, OPENS_EARLY_MIN } from "@holdline/core";
import { untilDoneOrDead } from "./crew.ts";
import { SERIALS, timesOfDay, type Device, type World } from "./world.ts";

type Mishap = { weight: number; strike(world: World, device: Device): unknown };

/** What goes wrong, or merely changes, between two things that the crew do. */
const MISHAPS: Record<string, Mishap> = {
  airplane: {
    weight: 30,
    strike: (_, { phone }) => phone.dials.setState(({ airplane }) => ({ airplane: !airplane })),
  },
  appKill: {
    weight: 24,
    strike: ({ dice }, { phone }) => phone.process.killAfter(dice.between(0, 60)),
  },
  appUpdate: { weight: 2, strike: (_, { phone }) => phone.moveContainer() },
  serverRestart: { weight: 1, strike: ({ host }) => host.restart() },
  expiredTokens: { weight: 4, strike: ({ network }) => network.expireTokens() },
  poisonedItem: { weight: 2, strike: ({ network }) => network.poisonNext() },
  fullDisk: {
    weight: 3,
    strike({ dice, time }, { phone }) {
      phone.dials.setState({ diskFull: true });
      time.after(dice.between(1, MINUTE_MS / 2), () => phone.dials.setState({ diskFull: false }));
    },
  },
  clockJump: {
    weight: 5,
    strike({ dice, time }, device) {
      const sizeMs = dice.pick([0, MINUTE_MS, 10 * MINUTE_MS, 2 * HOUR_MS, DAY_MS]);
      device.phone.dials.setState({ clockErrorMs: sizeMs * dice.pick([1, -1]) });
      device.clockChangedMs = time.now();
    },
  },
  lostPhoto: {
    weight: 5,
    async strike({ deeds, dice, destroyedPhotos }, device) {
      const { photos } = device.phone;
      const key = deeds.findLast((deed) => deed.device === device && deed.photoKey)?.photoKey;
      const path = key && (await photos.keptUri(key));
      if (!path) return;
      const stump = readFileSync(path).subarray(0, 100);
      destroyedPhotos.set(key, hash("sha256", stump));
      if (dice.chance(0.5)) writeFileSync(path, stump);
      else await photos.remove(key);
    },
  },
  switchedPerson: {
    weight: 8,
    strike: (world, device) =>
      device.shared && untilDoneOrDead({ world, device }, device.phone.services.auth.signOut()),
  },
  swappedThermometer: {
    weight: 3,
    strike(world, device) {
      const { thermometer } = device.phone.services;
      return untilDoneOrDead({ world, device }, thermometer.pair(world.dice.pick(SERIALS)));
    },
  },
  tightenedLimit: {
    weight: 3,
    strike({ dice, restaurant }) {
      const { id, minF } = restaurant.product(dice.pick(["Chicken", "Fries", "Lettuce"]));
      const body = minF === null ? { maxF: 38 } : { minF: 140 };
      return restaurant.manager.api.updateProduct({ params: { id }, body });
    },
  },
  changedProducts: {
    weight: 4,
    async strike({ dice, faults, restaurant }) {
      const { api } = restaurant.manager;
      const { areas } = await api.getSetup({ params: { id: restaurant.id } });
      const { id, productIds } = dice.pick(areas);
      await (productIds.length > 1 && dice.chance(0.5)
        ? api.removeProduct({ params: { id, productId: dice.pick(productIds) } })
        : api.addProduct({ params: { id }, body: { name: `Special ${faults.length}` } }));
    },
  },
  movedSession: {
    weight: 4,
    async strike({ dice, restaurant, slots, time }) {
      const movable = slots.filter(
        ({ dueMs, moved }) => !moved && time.now() < dueMs - OPENS_EARLY_MIN * MINUTE_MS,
      );
      if (movable.length === 0) return;
      const slot = dice.pick(movable);
      slot.dueMs += dice.pick([-20, 20]) * MINUTE_MS;
      slot.moved = true;
      const ofArea = slots.filter(({ areaId }) => areaId === slot.areaId);
      await restaurant.manager.api.setSchedule({
        params: { id: slot.areaId },
        body: { timesOfDay: timesOfDay(ofArea, restaurant.setup.timezone) },
      });
    },
  },
  voidedReading: {
    weight: 4,
    async strike({ deeds, dice, restaurant }) {
      const { api } = restaurant.manager;
      const { entries } = await api.pullChanges({ params: { id: restaurant.id }, query: {} });
      const voidable = deeds.filter(
        ({ kind, content, voided }) =>
          kind === "reading" && !voided && entries.some(({ id }) => id === content.id),
      );
      if (voidable.length === 0) return;
      const deed = dice.pick(voidable.slice(-3));
      deed.voided = true;
      await api.voidReading({
        params: { id: String(deed.content.id) },
        body: { reason: "Wrong pan" },
      });
    },
  },
  removedPerson: {
    weight: 1,
    async strike({ crew: [person], restaurant }) {
      if (!person || person.removed) return;
      person.removed = true;
      const params = { id: restaurant.id, userId: person.id };
      await restaurant.manager.api.removeMember({ params });
    },
  },
  unlinkedDevice: {
    weight: 1,
    async strike({ restaurant }, device) {
      if (!device.shared || device.unlinked) return;
      device.unlinked = true;
      const params = { id: restaurant.id, deviceId: device.id };
      await restaurant.manager.api.unlinkDevice({ params });
    },
  },
};

const WEIGHTS = Object.fromEntries(
  Object.entries(MISHAPS).map(([name, { weight }]) => [name, weight]),
);

export async function causeMishap(world: World, device: Device): Promise<void> {
  const name = world.dice.weighted(WEIGHTS);
  world.faults.push(name);
  await MISHAPS[name]?.strike(world, device);
}
