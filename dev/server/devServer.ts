import "@holdline/server/timeZones.ts";
import { join } from "node:path";
import type { Instant } from "@holdline/core";
import { loadEncoder } from "@holdline/server/features/recognition/encoder.ts";
import { listen } from "@holdline/server/http/listen.ts";
import { createServer, type Server, type ServerOptions } from "@holdline/server/server.ts";
import { pino } from "pino";
import { startInventory, type StandInInventory } from "../inventory/service.ts";
import { fakePushSender, type FakePushSender } from "../push/sender.ts";
import { movableClock, type MovableClock } from "./clock.ts";
import { createScratchDatabase } from "./database.ts";
import { withDevRoutes } from "./devRoutes.ts";

export type DevServerOptions = Partial<Omit<ServerOptions, "clock" | "encoder">> & {
  /** Where `npm run model` put the weights. Left out, recognition is off. */
  modelFolder?: string;
  /** Any free one, if left out. */
  port?: number;
  clock?: MovableClock;
  now?: Instant;
  /** False leaves timed work to `setClock` and `jobs.runDue`. */
  ticking?: boolean;
};

export type DevServer = Omit<Server, "close"> & {
  url: string;
  databaseUrl: string;
  clock: MovableClock;
  push: FakePushSender;
  inventory: StandInInventory;
  /** Settles once the work that has come due is done. */
  setClock(now: Instant): Promise<void>;
  stop(): Promise<void>;
};

/** The real server on a clock that can be moved. Given no database, it makes one and drops it on `stop`. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { port = 0, clock = movableClock(), now, ticking = true, modelFolder } = options;
  const log = options.log ?? pino({ level: process.env.LOG_LEVEL ?? "warn" });
  if (now) clock.set(now);
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: null }
    : await createScratchDatabase();
  const push = fakePushSender();
  const inventory = await startInventory();
  const encoder = modelFolder ? await loadEncoder(modelFolder, log) : null;

  async function release(): Promise<void> {
    encoder?.close();
    await inventory.stop();
    await database.drop?.();
  }

  const { close, ...server } = await createServer({
    migrationsFolder: join(import.meta.dirname, "../../server/migrations"),
    jwtSecret: "known to everyone, for development only",
    pushSender: push.around,
    inventoryUrl: inventory.url,
    ...options,
    log,
    encoder,
    databaseUrl: database.url,
    clock,
  }).catch(async (error: unknown) => {
    await release();
    throw error;
  });

  async function setClock(to: Instant): Promise<void> {
    clock.set(to);
    await server.jobs.runDue();
  }

  const app = withDevRoutes(server.app, { now: clock.now, set: setClock });
  const http = await listen(app.fetch, "127.0.0.1", port).catch(async (error: unknown) => {
    await close();
    await release();
    throw error;
  });
  if (ticking) server.jobs.start();

  return {
    ...server,
    url: http.url,
    databaseUrl: database.url,
    clock,
    push,
    inventory,
    setClock,
    async stop() {
      await close(http.drain(0));
      await release();
    },
  };
}
