import { instantSchema, type Clock, type Instant } from "@holdline/core";
import type { Routes } from "@holdline/server/http/routes.ts";
import { Hono } from "hono";
import { cors } from "hono/cors";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const allowBrowsers = cors({
  origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
  exposeHeaders: ["*"],
  maxAge: 7200,
});

const NOT_A_TIME = { reason: "invalid_request", message: "now: not an ISO 8601 time" };

/** The real routes, opened to a local browser, and with a way to read and move the clock. */
export function withDevRoutes(
  real: Routes,
  clock: Clock & { set(to: Instant): Promise<void> },
): Hono {
  const app = new Hono();
  // CORS slows every answer that it touches, and only a browser needs it.
  app.use((context, next) =>
    context.req.header("origin") ? allowBrowsers(context, next) : next(),
  );
  app.get("/dev/clock", (context) => context.json({ now: clock.now() }));
  app.post("/dev/clock", async (context) => {
    const to = instantSchema.safeParse((await context.req.json()).now).data;
    if (!to) return context.json(NOT_A_TIME, 422);
    await clock.set(to);
    return context.json({ now: clock.now() });
  });
  app.all("*", (context) => real.fetch(context.req.raw, context.env));
  return app;
}
