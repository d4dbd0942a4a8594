import {
  localTimeOf,
  MINUTE_MS,
  minutesAfter,
  msBetween,
  toInstant,
  type Holding,
  type Instant,
} from "@holdline/core";
import type { DevServer } from "../server/devServer.ts";
import {
  addMember,
  addPinCrew,
  givePin,
  hireSupport,
  linkDevice,
  openRestaurant,
  signUp,
  type AreaPlan,
  type RestaurantPlan,
} from "../server/fixtures.ts";
import { DEMO_FOODS } from "./demoFoods.ts";
import { demoCamera } from "./demoPhotos.ts";
import { scenesOf } from "./history.ts";
import { DEMO_PEOPLE, DEMO_TIMEZONE } from "./logins.ts";
import { supportScenes } from "./supportDesk.ts";
import type { DemoKitchen } from "./workSession.ts";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const HISTORY_MIN = (7 * 24 + 6) * 60;

/** The schedules are set around `now`, so that a session is due at whatever hour the demo starts. */
function demoAreas(now: Instant, productsPerLine: number): AreaPlan[] {
  const dueNow = toInstant(Math.floor(Date.parse(now) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
  const timesOfDay = [minutesAfter(dueNow, -120), dueNow].map((at) =>
    localTimeOf(at, DEMO_TIMEZONE),
  );
  const schedule = { timesOfDay, graceMin: 30 };
  const foods = (kind: Holding) =>
    DEMO_FOODS.filter(({ holding }) => holding === kind)
      .slice(0, productsPerLine)
      .map(({ name, holding }) => ({ name, holding }));

  return [
    { name: "Hot line", type: "hot_hold", products: foods("hot"), ...schedule },
    { name: "Cold line", type: "cold_hold", products: foods("chilled"), ...schedule },
    { name: "Deliveries", type: "receiving", products: foods("frozen"), timesOfDay: [] },
  ];
}

/** Fills a new database through the API, by living the past week on the server's clock. */
export async function seedDemo(server: DevServer): Promise<void> {
  const { clock } = server;
  const now = clock.now();
  const aheadMs = Date.parse(now) - Date.now();
  clock.set(minutesAfter(now, -HISTORY_MIN));

  const photograph = await demoCamera();
  const manager = await signUp(server, DEMO_PEOPLE.manager);
  const nightManager = await signUp(server, DEMO_PEOPLE.nightManager);
  const grill = await signUp(server, DEMO_PEOPLE.grill);
  const franchisee = await signUp(server, DEMO_PEOPLE.franchisee);
  const support = await hireSupport(server, DEMO_PEOPLE.support);

  async function open(plan: RestaurantPlan): Promise<DemoKitchen> {
    const restaurant = await openRestaurant(server, { timezone: DEMO_TIMEZONE, ...plan });
    await addMember(restaurant, "franchisee", franchisee);
    const prep = await addPinCrew(restaurant, DEMO_PEOPLE.prep);
    const device = await linkDevice(restaurant, { name: "Line tablet", serial: "DEMO-0001" });
    return { restaurant, device, crewIds: [prep.id], clock, photograph };
  }

  const downtown = await open({ name: "Demo Downtown", manager, areas: demoAreas(now, 5) });
  await addMember(downtown.restaurant, "manager", nightManager);
  await addMember(downtown.restaurant, "crew", grill);
  await givePin(downtown.restaurant, manager, DEMO_PEOPLE.manager.pin);
  await givePin(downtown.restaurant, nightManager, DEMO_PEOPLE.nightManager.pin);
  await givePin(downtown.restaurant, grill, DEMO_PEOPLE.grill.pin);
  downtown.crewIds.push(grill.id);

  const airport = await open({
    name: "Demo Airport",
    manager: nightManager,
    unit: "C",
    preset: "quebec",
    areas: demoAreas(now, 2),
  });

  const scenes = [
    ...scenesOf(
      downtown,
      {
        0: "manual",
        1: "corrected",
        3: "voided",
        4: "late",
        7: "discarded",
        10: "sold out",
        13: "missed",
        20: "corrected",
      },
      now,
    ),
    ...scenesOf(airport, { 2: "missed", 5: "corrected", 9: "late", 16: "missed" }, now),
    ...supportScenes({ support, manager, nightManager, grill, franchisee }, now),
  ];
  for (const { at, play } of scenes.sort((one, other) => msBetween(other.at, one.at))) {
    clock.set(at);
    await play();
  }
  await server.setClock(toInstant(Date.now() + aheadMs));
}
