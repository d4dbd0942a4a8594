import { randomUUID } from "node:crypto";
import { fetchModel } from "@holdline/server/cli/fetchModel.ts";
import { modelSettings, readSettings } from "@holdline/server/settings.ts";
import getPort from "get-port";
import { DEMO_FOODS } from "./demo/demoFoods.ts";
import { DEMO_LOGINS, DEMO_TIMEZONE } from "./demo/logins.ts";
import { seedDemo } from "./demo/seed.ts";
import { DEMO_INVENTORY } from "./inventory/demoAccount.ts";
import { servePanel } from "./panel/server.ts";
import type { DemoSession } from "./panel/session.ts";
import { NoDatabaseError } from "./server/database.ts";
import { startDevServer, type DevServer } from "./server/devServer.ts";
import { startMetro } from "./web/metro.ts";

const { MODEL_FOLDER, HF_ENDPOINT } = readSettings(modelSettings);

/** Each has a database of its own, which stopping it drops. */
const servers = new Set<DevServer>();

async function stop(server: DevServer): Promise<void> {
  if (servers.delete(server)) await server.stop();
}

async function startDemo(): Promise<{ id: string; server: DevServer }> {
  const server = await startDevServer({ ticking: false, modelFolder: MODEL_FOLDER });
  servers.add(server);
  await seedDemo(server);
  server.jobs.start();
  return { id: randomUUID(), server };
}

function printWelcome(panelUrl: string, apiUrl: string): void {
  console.log(`\nHoldline is at ${panelUrl}\nIts API is at ${apiUrl}\n`);
  for (const { name, email = "", password = "", pin } of DEMO_LOGINS) {
    console.log(
      `  ${name.padEnd(17)}${email.padEnd(26)}${password.padEnd(15)}${pin ? `PIN ${pin}` : ""}`,
    );
  }
  console.log(`\n  Inventory account ${DEMO_INVENTORY.accountId}, key ${DEMO_INVENTORY.key}`);
  console.log("\nCtrl+C stops it and erases the demo.");
}

async function main(): Promise<void> {
  await fetchModel(MODEL_FOLDER, HF_ENDPOINT).catch(({ message }: Error) =>
    console.warn(`No recognition model (${message}), so products are picked from a list.`),
  );
  console.log("Seeding a week of demo history and building the app. The first build is slow.");
  const [first, origins] = await Promise.all([startDemo(), startMetro()]);
  let demo = first;

  const panel = await servePanel({
    port: await getPort({ port: 8080 }),
    session(): DemoSession {
      const api = demo.server.url;
      const camera = `${panel.url}/pictures/${DEMO_FOODS[0].id}`;
      const query = new URLSearchParams({ api, demo: demo.id, camera, paired: "" });
      return {
        apiUrl: api,
        phoneUrls: origins.map((origin) => `${origin}/?${query}`),
        timezone: DEMO_TIMEZONE,
      };
    },
    async reset() {
      const previous = demo;
      demo = await startDemo();
      await stop(previous.server);
      console.log(`The demo was reset. Its API is now at ${demo.server.url}`);
    },
  });
  printWelcome(panel.url, demo.server.url);
}

let leaving: Promise<void> | undefined;

function leave(exitCode: number): void {
  leaving ??= Promise.allSettled([...servers].map(stop)).then(() => process.exit(exitCode));
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => leave(0));
await main().catch((error: unknown) => {
  if (!leaving) console.error(error instanceof NoDatabaseError ? error.message : error);
  leave(1);
});
