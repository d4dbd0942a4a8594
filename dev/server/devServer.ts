import { join } from "node:path";
import { instantSchema, type Instant } from "@holdline/core";
import { listen } from "@holdline/server/http/listen.ts";
import { createServer, type Server, type ServerOptions } from "@holdline/server/server.ts";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { pino } from "pino";
import { startInventory, type StandInInventory } from "../inventory/service.ts";
import { fakePushSender, type FakePushSender } from "../push/sender.ts";
import { movableClock, type MovableClock } from "./clock.ts";
import { createScratchDatabase } from "./database.ts";

export type DevServerOptions = Partial<Omit<ServerOptions, "clock">> & {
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

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const allowBrowsers = cors({
  origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
  exposeHeaders: ["*"],
  maxAge: 7200,
});

/** The real server on a clock that can be moved. Given no database, it makes one and drops it on `stop`. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { port = 0, clock = movableClock(), now, ticking = true, ...handedIn } = options;
  if (now) clock.set(now);
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: null }
    : await createScratchDatabase();
  const push = fakePushSender();
  const inventory = await startInventory();

  async function release(): Promise<void> {
    await inventory.stop();
    await database.drop?.();
  }

  const { close, ...server } = await createServer({
    migrationsFolder: join(import.meta.dirname, "../../server/migrations"),
    jwtSecret: "known to everyone, for development only",
    log: pino({ level: process.env.LOG_LEVEL ?? "warn" }),
    pushSender: push.around,
    inventoryUrl: inventory.url,
    ...handedIn,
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

  const app = new Hono()
    // CORS slows every answer that it touches, and only a browser needs it.
    .use((context, next) => (context.req.header("origin") ? allowBrowsers(context, next) : next()))
    .get("/dev/clock", (context) => context.json({ now: clock.now() }))
    .post("/dev/clock", async (context) => {
      const to = instantSchema.safeParse((await context.req.json()).now).data;
      if (!to)
        return context.json(
          { reason: "invalid_request", message: "now: not an ISO 8601 time" },
          422,
        );
      await setClock(to);
      return context.json({ now: clock.now() });
    })
    .all("*", (context) => server.app.fetch(context.req.raw, context.env));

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
