import assert from "node:assert";
import { randomUUID } from "node:crypto";
import { instantAt, scheduledSessionId, type Instant, type TimeOfDay } from "@holdline/core";
import type { DevServer } from "../server/devServer.ts";
import {
  addPinCrew,
  openKitchen,
  signInAgain,
  signUp,
  type Kitchen,
  type PinCrew,
  type ReadingPlan,
  type RestaurantPlan,
} from "../server/fixtures.ts";

/** A Monday. */
export const EVENTFUL_DATE = "2027-03-01";

export type EventfulDay = Kitchen & {
  crew: PinCrew;
  readingIds: Record<"frozen" | "manual" | "failed" | "retemp" | "voided" | "refused", string>;
};

/**
 * One of everything that a log can show, ending at 17:20. The freezer's 10:00 is on time. The hot
 * line's 11:00 waits for a re-temp, its 13:00 syncs after its deadline, its 15:00 is missed, and its
 * 18:00 is still to come.
 */
export async function playEventfulDay(
  server: DevServer,
  plan: RestaurantPlan = {},
): Promise<EventfulDay> {
  const instant = (time: TimeOfDay) => instantAt(EVENTFUL_DATE, time, plan.timezone ?? "UTC");
  function at(time: TimeOfDay): Instant {
    server.clock.set(instant(time));
    return instant(time);
  }

  at("09:00");
  const kitchen = await openKitchen(server, {
    ...plan,
    manager: await signUp(server, { name: "Day Manager" }),
    areas: [
      { products: ["Chicken", "Fries", "Gravy"], timesOfDay: ["11:00", "13:00", "15:00", "18:00"] },
      {
        name: "Freezer",
        type: "receiving",
        products: [{ name: "Patties", holding: "frozen" }],
        timesOfDay: ["10:00"],
      },
    ],
  });
  const crew = await addPinCrew(kitchen, { name: "Grill Cook" });
  const { api } = kitchen.device;
  const authorId = crew.id;
  const deed = (time: TimeOfDay) => ({ id: randomUUID(), at: at(time), authorId });
  const hotLine = (time: TimeOfDay) => scheduledSessionId(kitchen.area().id, EVENTFUL_DATE, time);

  let sessionId = kitchen.session.id;
  async function log(time: TimeOfDay, product: string, reading: ReadingPlan): Promise<string> {
    const productId = kitchen.product(product).id;
    return (await kitchen.log({ sessionId, productId, authorId, capturedAt: at(time), ...reading }))
      .id;
  }

  const frozen = await log("10:01", "Patties", { tempF: -4 });
  await kitchen.submit({ authorId, submittedAt: at("10:02") });

  sessionId = hotLine("11:00");
  await log("11:01", "Chicken", { tempF: 150 });
  const manual = await log("11:02", "Fries", { tempF: 148, source: "manual" });
  const failed = await log("11:03", "Gravy", { tempF: 120 });
  await api.recordStep({ params: { id: failed }, body: { ...deed("11:04"), stepIndex: 0 } });
  await api.recordStep({ params: { id: failed }, body: { ...deed("11:28"), stepIndex: 1 } });
  const retemp = await log("11:30", "Gravy", { tempF: 168, parentReadingId: failed });
  await kitchen.submit({ sessionId, authorId, submittedAt: at("11:31") });

  sessionId = hotLine("13:00");
  const voided = await log("13:01", "Chicken", { tempF: 199 });
  await log("13:02", "Chicken", { tempF: 152 });
  await log("13:03", "Gravy", { tempF: 160 });
  const soldOut = { productIds: [kitchen.product("Fries").id], authorId: kitchen.manager.id };
  await api.recordOffLine({
    params: { id: sessionId },
    body: { ...deed("13:04"), ...soldOut, scope: "session", reason: "sold_out" },
  });
  at("13:40");
  await kitchen.submit({ sessionId, authorId, submittedAt: instant("13:05") });

  sessionId = hotLine("15:00");
  const refused = randomUUID();
  await assert.rejects(
    log("15:01", "Chicken", { id: refused, tempF: 110, probeSerial: "ANOTHER" }),
  );

  at("17:20");
  const manager = await signInAgain(kitchen.manager);
  await manager.api.voidReading({ params: { id: voided }, body: { reason: "Aimed at the lamp" } });
  return {
    ...kitchen,
    manager,
    crew,
    readingIds: { frozen, manual, failed, retemp, voided, refused },
  };
}
