import { instantAt } from "@holdline/core";
import { expect, test } from "vitest";
import { createClient } from "../server/client.ts";
import { startTestServer } from "../server/testServer.ts";
import { DEMO_PEOPLE, DEMO_TIMEZONE } from "./logins.ts";
import { seedDemo } from "./seed.ts";

const server = await startTestServer({ now: instantAt("2027-03-08", "00:05", DEMO_TIMEZONE) });

test("just after midnight, the demo has a week behind it and a session due", async () => {
  await seedDemo(server);
  const { token, memberships } = await createClient(server.url).signIn({
    body: DEMO_PEOPLE.franchisee,
  });
  const api = createClient(server.url, token);

  expect(memberships).toHaveLength(2);
  for (const { restaurantId: id } of memberships) {
    const statusesOn = async (date) =>
      (await api.listSessions({ params: { id }, query: { date } })).sessions.map(
        ({ status }) => status,
      );
    expect(await statusesOn("2027-03-01")).toEqual(Array(4).fill("submitted"));
    const [first] = (await api.listSessions({ params: { id }, query: {} })).sessions;
    expect(first).toMatchObject({
      status: "due",
      dueAt: instantAt("2027-03-08", "00:00", DEMO_TIMEZONE),
    });
  }
});
