import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";

/** Stands between a server and its database, so that a test can make the database go and come back. */
export async function relayDatabase(databaseUrl) {
  const url = new URL(databaseUrl);
  const upstream = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const relay = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(upstream), socket, () => {});
  });
  const listen = (port) => once(relay.listen(port, "127.0.0.1"), "listening");

  function cut() {
    relay.close();
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  await listen(0);
  onTestFinished(cut);
  url.host = `127.0.0.1:${relay.address().port}`;
  return { url: url.href, cut, restore: () => listen(Number(url.port)) };
}
