import { randomUUID } from "node:crypto";
import { minutesAfter, productsOf, type Product, type Session } from "@holdline/core";
import type { MovableClock } from "../server/clock.ts";
import {
  logReading,
  submitSession,
  type Device,
  type ReadingPlan,
  type Restaurant,
} from "../server/fixtures.ts";

/** What goes wrong with a session's first product. */
export type Incident = "corrected" | "discarded" | "manual" | "voided" | "sold out";

export type DemoKitchen = {
  restaurant: Restaurant;
  device: Device;
  crewIds: string[];
  clock: MovableClock;
  photograph(foodName: string): Promise<Blob>;
};

/** Does a session through the API as crew would. `turn` varies who does it and what they measure. */
export async function workSession(
  kitchen: DemoKitchen,
  session: Session,
  turn: number,
  incident?: Incident,
): Promise<void> {
  const { restaurant, device, clock } = kitchen;
  const authorId = kitchen.crewIds[turn % kitchen.crewIds.length];
  const wait = (minutes: number) => clock.set(minutesAfter(clock.now(), minutes));
  const envelope = () => ({ id: randomUUID(), at: clock.now(), authorId });

  /** `margin` is how far inside its limit the food is. */
  async function temp(product: Product, margin: number, plan: ReadingPlan = {}): Promise<string> {
    wait(0.4);
    const tempF = product.maxF === null ? Number(product.minF) + margin * 4 : product.maxF - margin;
    const photo =
      plan.source !== "manual" &&
      (await device.api.uploadPhoto({ file: await kitchen.photograph(product.name) }));
    const reading = { sessionId: session.id, productId: product.id, capturedAt: clock.now() };
    return (await logReading(device, { ...reading, authorId, tempF, ...photo, ...plan })).id;
  }

  const incidents: Record<Incident, (product: Product) => Promise<unknown>> = {
    async corrected(product) {
      const parentReadingId = await temp(product, -2.6);
      wait(12);
      await temp(product, 8.3, { parentReadingId });
    },
    async discarded(product) {
      await device.api.recordDiscard({
        params: { id: await temp(product, -7.4) },
        body: envelope(),
      });
    },
    manual: (product) => temp(product, 3, { source: "manual" }),
    async voided(product) {
      const params = { id: await temp(product, 0.6) };
      await restaurant.manager.api.voidReading({ params, body: { reason: "Aimed at the lid" } });
      await temp(product, 3.8);
    },
    "sold out": (product) =>
      device.api.recordOffLine({
        params: { id: session.id },
        body: {
          ...envelope(),
          authorId: restaurant.manager.id,
          productIds: [product.id],
          scope: "session",
          reason: "sold_out",
        },
      }),
  };

  const { id, areaId, date } = session;
  await device.api.recordStart({ params: { id }, body: { ...envelope(), areaId, date } });
  for (const [place, product] of productsOf(restaurant.setup, session.areaId).entries()) {
    if (incident && place === 0) await incidents[incident](product);
    else await temp(product, 1.5 + ((turn * 7 + place * 13) % 37) / 10);
  }
  wait(0.5);
  await submitSession(device, { sessionId: session.id, authorId });
}
