import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test, vi } from "vitest";
import { setSupportStaff } from "./accounts.ts";

const server = await startTestServer();

test("a restaurant's member can't be made support staff", async () => {
  vi.stubEnv("DATABASE_URL", server.databaseUrl);
  const { manager } = await openRestaurant(server, { areas: [] });

  await expect(setSupportStaff(manager.email, true)).rejects.toThrow("belongs to a restaurant");
  expect((await manager.api.getAccount()).user.supportStaff).toBe(false);
});
