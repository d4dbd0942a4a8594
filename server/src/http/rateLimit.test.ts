import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { expect, test } from "vitest";
import { createRateLimit } from "./rateLimit.ts";

const { db } = await startTestServer();

const twoTries = (name) => createRateLimit(db, { name, tries: 2, perSeconds: 600 });
const miss = async () => undefined;
const limited = { status: 429 };

test("servers share one count for each key", async () => {
  const [here, there] = [twoTries("shared"), twoTries("shared")];
  const key = "a long key".repeat(100);
  await here.spend(key);
  await there.spend(key);

  await expect(here.spend(key)).rejects.toMatchObject(limited);
  await expect(here.spend("another key")).resolves.toBeUndefined();
});

test("a lucky guess is refused if those sent beside it have used up the tries", async () => {
  const limit = twoTries("side by side");

  const lucky = limit.guess("key", async () => {
    await Promise.all([limit.guess("key", miss), limit.guess("key", miss)]);
    return "the secret";
  });

  await expect(lucky).rejects.toMatchObject(limited);
});
