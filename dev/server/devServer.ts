import { once } from "node:events";
import type { Server as HttpServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { instantSchema, type Instant } from "@holdline/core";
import { createServer, type Server, type ServerOptions } from "@holdline/server/server.ts";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { pino } from "pino";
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
  /** Settles once the work that has come due is done. */
  setClock(now: Instant): Promise<void>;
  stop(): Promise<void>;
};

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real server on a clock that can be moved. Given no database, it makes one and drops it on `stop`. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { port = 0, clock = movableClock(), now, ticking = true, ...handedIn } = options;
  if (now) clock.set(now);
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: null }
    : await createScratchDatabase();
  const { close, ...server } = await createServer({
    migrationsFolder: join(import.meta.dirname, "../../server/migrations"),
    jwtSecret: "known to everyone, for development only",
    log: pino({ level: process.env.LOG_LEVEL ?? "warn" }),
    ...handedIn,
    databaseUrl: database.url,
    clock,
  });

  async function setClock(to: Instant): Promise<void> {
    clock.set(to);
    await server.jobs.runDue();
  }

  const app = new Hono()
    .use(
      cors({
        origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
        exposeHeaders: ["*"],
        maxAge: 7200,
      }),
    )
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

  const http = serve({ fetch: app.fetch, hostname: "127.0.0.1", port }) as HttpServer;
  await once(http, "listening");
  if (ticking) server.jobs.start();

  return {
    ...server,
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    databaseUrl: database.url,
    clock,
    setClock,
    async stop() {
      http.close().closeAllConnections();
      await close(once(http, "close"));
      await database.drop?.();
    },
  };
}
