import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { setTimeout } from "node:timers/promises";
import getPort from "get-port";
import { spawnExpo } from "./expo.ts";

const RETRY_MS = 250;

/** Serves the app with fast refresh until this process ends, and gives an origin for each phone. */
export async function startMetro(): Promise<string[]> {
  const [port, secondPort] = [await getPort({ port: 8081 }), await getPort({ port: 8082 })];
  const expo = spawnExpo("dev", ["start", "--localhost", "--port", String(port)]);
  process.once("exit", () => expo.kill());

  const origin = `http://localhost:${port}`;
  const isUp = (): Promise<boolean> =>
    fetch(`${origin}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isUp())) {
    if (expo.exitCode !== null) throw new Error("Metro did not start.");
    await setTimeout(RETRY_MS);
  }

  // Metro builds on the first request, which would leave the phone blank for a minute.
  const page = await (await fetch(origin)).text();
  const [, script = "/"] = /<script src="([^"]+)"/.exec(page) ?? [];
  await (await fetch(origin + script)).arrayBuffer();

  const relay = createServer((socket) =>
    pipeline(socket, connect(port, "localhost"), socket, () => {}),
  );
  await once(relay.listen(secondPort, "127.0.0.1"), "listening");
  return [origin, `http://localhost:${secondPort}`];
}
