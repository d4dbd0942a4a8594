import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { WEB_BUILD } from "./build.ts";

export type Site = { url: string; stop(): void };

export async function serveLocally(
  { fetch }: Pick<Hono, "fetch">,
  port: number = 0,
): Promise<Site> {
  const http = serve({ fetch, hostname: "127.0.0.1", port }) as Server;
  await once(http, "listening");
  return {
    url: `http://localhost:${(http.address() as AddressInfo).port}`,
    stop: () => http.close().closeAllConnections(),
  };
}

export function serveWebBuild(): Promise<Site> {
  const site = new Hono()
    // These are named by their contents. Left to guess, Chromium fetches a new build at each launch.
    .on("GET", ["/_expo/*", "/assets/*"], (context, next) => {
      context.header("Cache-Control", "max-age=31536000, immutable");
      return next();
    })
    .use(serveStatic({ root: WEB_BUILD }));
  return serveLocally(site);
}
