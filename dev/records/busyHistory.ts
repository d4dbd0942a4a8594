import assert from "node:assert";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { datesBetween, daysAfter, instantAt, RECENT_DAYS, sessionsOn } from "@holdline/core";
import { saveSessions } from "@holdline/server/features/sessions/plan.ts";
import type { DevServer } from "../server/devServer.ts";
import {
  addPinCrew,
  openRestaurant,
  signInAgain,
  type AreaPlan,
  type PinCrew,
  type Restaurant,
} from "../server/fixtures.ts";

/** A Sunday, so that its week is a whole one. */
export const BUSY_DATE = "2027-03-07";
export const BUSY_EVENING = instantAt(BUSY_DATE, "20:00", "UTC");

const TIMES_OF_DAY = ["08:00", "10:00", "12:00", "14:00", "16:00", "18:00"];
const PRODUCTS_PER_AREA = 12;

export const BUSY_AREAS: AreaPlan[] = (
  [
    ["Hot line", "hot_hold", "Hot dish"],
    ["Salad bar", "cold_hold", "Salad"],
    ["Walk-in", "cold_hold", "Stock item"],
  ] as const
).map(([name, type, food]) => ({
  name,
  type,
  timesOfDay: TIMES_OF_DAY,
  products: Array.from({ length: PRODUCTS_PER_AREA }, (_, index) => `${food} ${index + 1}`),
}));

/** That makes 1,512 a week. */
export const READINGS_PER_BUSY_DAY = BUSY_AREAS.length * PRODUCTS_PER_AREA * TIMES_OF_DAY.length;

export type BusyRestaurant = Restaurant & { crew: PinCrew };
const WRITERS = 4;

export type HistoryPlan = { restaurants: number; days: number; onDay?(done: number): void };

/**
 * Opens restaurants through the API and writes their past in SQL, since millions of readings would
 * take hours through the API. Gives the first, and leaves the clock at `BUSY_EVENING`.
 */
export async function fillBusyHistory(
  server: DevServer,
  { restaurants, days, onDay }: HistoryPlan,
): Promise<BusyRestaurant> {
  const { db, clock } = server;
  // A phone works its recent sessions out from the setup, which must be older than they are.
  clock.set(instantAt(daysAfter(BUSY_DATE, -RECENT_DAYS), "00:00", "UTC"));
  const opened: BusyRestaurant[] = [];
  while (opened.length < restaurants) {
    const restaurant = await openRestaurant(server, { areas: BUSY_AREAS });
    opened.push({ ...restaurant, crew: await addPinCrew(restaurant) });
    await db.run("delete from rate_limits");
  }

  const busyDay = await readFile(join(import.meta.dirname, "busyDay.sql"), "utf8");
  const named = ({ id, name }: { id: string; name: string }) => ({ id, name });
  const places = opened.map(({ setup, crew, manager }) => ({
    setup,
    crew: named(crew),
    manager: named(manager),
  }));
  const shares = Array.from({ length: Math.min(WRITERS, restaurants) }, (_, writer) =>
    JSON.stringify(places.filter((_, place) => place % WRITERS === writer)),
  );
  for (const [index, date] of datesBetween(daysAfter(BUSY_DATE, 1 - days), BUSY_DATE).entries()) {
    const savedAt = instantAt(date, "00:00", "UTC");
    await saveSessions(
      db,
      opened.flatMap(({ setup }) => sessionsOn({ ...setup, savedAt }, date)),
    );
    // Not a named statement, whose plan would be one made for empty tables.
    await Promise.all(
      shares.map((share) => db.pool.query(busyDay, [date, date < BUSY_DATE, share])),
    );
    onDay?.(index + 1);
  }
  await db.pool.query("vacuum analyze");

  clock.set(BUSY_EVENING);
  const [first] = opened;
  assert(first, "A history needs a restaurant");
  return { ...first, manager: await signInAgain(first.manager) };
}
