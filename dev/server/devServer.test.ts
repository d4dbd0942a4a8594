import { expect, test } from "vitest";
import { openRestaurant } from "./fixtures.ts";
import { startTestServer } from "./testServer.ts";

const server = await startTestServer({ now: "2027-01-15T15:00:00.000Z" });

test("it plans by the phones' zone rules, in which Vancouver keeps summer time all year", async () => {
  const restaurant = await openRestaurant(server, { timezone: "America/Vancouver" });

  expect(await restaurant.sessions()).toMatchObject([{ dueAt: "2027-01-15T18:00:00.000Z" }]);
});
