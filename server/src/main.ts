import "./timeZones.ts";
import { join } from "node:path";
import { SECOND_MS, toInstant } from "@holdline/core";
import { pino } from "pino";
import { loadEncoder } from "#features/recognition/encoder.ts";
import { listen, stopSignal } from "#http/listen.ts";
import { createServer } from "./server.ts";
import { readSettings, serverSettings } from "./settings.ts";

/** Inside the ten seconds that Docker allows. A phone sends again whatever is cut off. */
const DRAIN_MS = 8 * SECOND_MS;

const log = pino({
  timestamp: pino.stdTimeFunctions.isoTime,
  formatters: { level: (level) => ({ level }) },
});

async function serveUntilStopped(): Promise<void> {
  const settings = readSettings(serverSettings);
  log.level = settings.LOG_LEVEL;
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    jwtSecret: settings.JWT_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    inventoryUrl: settings.INVENTORY_URL,
    encoder: await loadEncoder(settings.MODEL_FOLDER, log),
    // The build puts them beside this file.
    migrationsFolder: join(import.meta.dirname, "migrations"),
    clock: { now: () => toInstant(Date.now()) },
    log,
  });
  const listener = await listen(server.app.fetch, settings.HOST, settings.PORT);
  const stopped = stopSignal();
  server.jobs.start();
  log.info({ url: listener.url }, "Listening");

  log.info({ signal: await stopped }, "Draining");
  await server.close(listener.drain(DRAIN_MS));
  log.info("Stopped");
}

// A failure to start ends here too. Only the stack is logged: an error's fields can hold a password.
process.on("uncaughtException", (error) => {
  log.fatal({ stack: error.stack }, error.message);
  process.exit(1);
});

await serveUntilStopped();
