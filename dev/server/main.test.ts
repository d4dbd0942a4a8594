import { fork } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import { moveClock } from "../web/devClock.ts";
import { createScratchDatabase } from "./database.ts";
import { openRestaurant } from "./fixtures.ts";

// In a process of its own, since the test runner has the phones' rules whatever the server loads.
test("the dev server plans by the phones' zone rules, in which Vancouver keeps summer time", async () => {
  const database = await createScratchDatabase();
  const child = fork(new URL("main.ts", import.meta.url), {
    execArgv: ["--import", "tsx"],
    env: { DATABASE_URL: database.url, PORT: "0", MODEL_FOLDER: "none", LOG_LEVEL: "error" },
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  onTestFinished(async () => {
    child.kill();
    await exited;
    await database.drop();
  });
  const [url] = /http\S+/.exec(await once(child.stdout, "data"));

  await moveClock(url, [], "2027-01-15T15:00:00.000Z");
  const restaurant = await openRestaurant({ url }, { timezone: "America/Vancouver" });

  expect(await restaurant.sessions()).toMatchObject([{ dueAt: "2027-01-15T18:00:00.000Z" }]);
});
