import { DEMO_FOODS } from "@holdline/dev/demo/demoFoods.ts";
import { DEMO_PEOPLE, DEMO_TIMEZONE } from "@holdline/dev/demo/logins.ts";
import { seedDemo } from "@holdline/dev/demo/seed.ts";
import type { DevServer } from "@holdline/dev/server/devServer.ts";
import { signInAgain } from "@holdline/dev/server/fixtures.ts";
import { instantAt } from "@holdline/core";

const FRIDAY = "2027-03-05";

export const FRIDAY_LUNCH = { now: instantAt(FRIDAY, "13:02", DEMO_TIMEZONE), ticking: false };

/** Seeds the demo, and finds its hot line's session that is due and a reading that failed. */
export async function openDemo(server: DevServer) {
  await seedDemo(server);
  const { api } = await signInAgain({ server, ...DEMO_PEOPLE.manager });
  const params = { id: (await api.listRestaurants({})).restaurants[0].id };
  const { readings, sessions } = await api.listReadings({ params, query: { date: FRIDAY } });
  const { areaId, productId } = readings.find((one) => one.productName === DEMO_FOODS[0].name);
  return {
    areaId,
    productId,
    sessionId: sessions.find((one) => one.areaId === areaId && one.status === "due").id,
    failedId: readings.find(({ inRange }) => !inRange).id,
    manualId: readings.find(({ source }) => source === "manual").id,
  };
}
