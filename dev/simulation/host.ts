import { movableClock, type MovableClock } from "../server/clock.ts";
import { createScratchDatabase } from "../server/database.ts";
import { startDevServer, type DevServer } from "../server/devServer.ts";

/** One real server and database for many runs. */
export type Host = {
  server: DevServer;
  /** Each run puts its own here. */
  clock: MovableClock;
  restart(): Promise<void>;
  stop(): Promise<void>;
};

export async function startHost(): Promise<Host> {
  const database = await createScratchDatabase();
  const url = new URL(database.url);
  // PostgreSQL is never killed here, so its commits needn't wait for the disk.
  url.searchParams.set("options", "--synchronous_commit=off");
  const current = { clock: movableClock() };
  const start = (port?: number) =>
    startDevServer({
      port,
      databaseUrl: url.href,
      ticking: false,
      clock: { now: () => current.clock.now(), set: (now) => current.clock.set(now) },
    });

  const host: Host = Object.assign(current, {
    server: await start(),
    async restart() {
      await host.server.stop();
      host.server = await start(Number(new URL(host.server.url).port));
    },
    async stop() {
      await host.server.stop();
      await database.drop();
    },
  });
  return host;
}
