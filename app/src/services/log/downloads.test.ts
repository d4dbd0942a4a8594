import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test, vi } from "vitest";
import { startShift } from "../test/shift.ts";

const server = await startTestServer();

test.each([
  ["leave a personal phone with its owner", { wipes: 1 }],
  ["stay on a shared device from one person to the next", { shared: true, wipes: 0 }],
  ["leave it with someone who sees other restaurants", { shared: true, roving: true, wipes: 1 }],
  ["do so too when the app was killed", { shared: true, roving: true, killed: true, wipes: 1 }],
])("downloaded photos %s", async (_, { shared, roving, killed, wipes }) => {
  const { phone, restaurant } = await startShift(server);
  if (roving) await openRestaurant(server, { manager: restaurant.manager });
  if (shared) await phone.services.auth.linkDevice();
  const forget = vi.spyOn(phone.photos, "forgetDownloads");
  const { auth } = await phone.launch();
  const { email, password } = restaurant.manager;
  await auth.signIn({ email, password });

  await (killed ? phone.launch() : auth.signOut());
  await phone.services.catchUp();
  expect(forget).toHaveBeenCalledTimes(wipes);
});

test("a wipe that the system refused is made at the next launch, once", async () => {
  const { phone } = await startShift(server);
  const forget = vi.spyOn(phone.photos, "forgetDownloads").mockResolvedValueOnce(false);
  await (await phone.launch()).auth.signOut();
  await phone.services.catchUp();

  await phone.launch();
  await phone.launch();
  expect(forget).toHaveBeenCalledTimes(2);
});
