import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { SECOND_MS } from "@holdline/core";
import { getRequestListener } from "@hono/node-server";

/** Longer than a proxy keeps an idle connection, or it could send a request into one that is closing. */
const KEEP_ALIVE_MS = 125 * SECOND_MS;
const IDLE_SWEEP_MS = 50;

type Fetch = Parameters<typeof getRequestListener>[0];

export type Listener = {
  url: string;
  /** Takes no more connections, and gives the requests under way that long to be answered. */
  drain(withinMs: number): Promise<void>;
};

export async function listen(fetch: Fetch, host: string, port: number): Promise<Listener> {
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(fetch));
  await once(http.listen(port, host), "listening");

  return {
    url: `http://${host}:${(http.address() as AddressInfo).port}`,
    async drain(withinMs) {
      // Closing ends only the connections that are idle at that moment.
      const sweep = setInterval(() => http.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => http.closeAllConnections(), withinMs);
      await once(http.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}

/** It keeps listening, since npm and a terminal can each pass the same signal on. */
export function stopSignal(): Promise<string> {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}
