import { afterAll, beforeEach } from "vitest";
import { startDevServer, type DevServer, type DevServerOptions } from "./devServer.ts";

/** A Monday, when the fixtures' 11:00 session has opened but isn't due yet. */
export const TEST_MORNING = "2027-03-01T10:45:00.000Z";

/**
 * A server and a database for one vitest file; await it at the top. Each test begins at `now`, and
 * timed work runs only in `setClock`.
 */
export async function startTestServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { now = TEST_MORNING } = options;
  const server = await startDevServer({ ticking: false, ...options, now });
  beforeEach(() => server.clock.set(now));
  afterAll(() => server.stop());
  return server;
}
