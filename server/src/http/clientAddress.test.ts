import { Hono } from "hono";
import { expect, test } from "vitest";
import { locateClients } from "./clientAddress.ts";
import { listen } from "./listen.ts";

async function addressSeen(forwardedFor, trustedProxies) {
  const app = new Hono()
    .use(locateClients({ trustedProxies }))
    .get("/", (context) => context.text(context.var.clientAddress()));
  const { url, drain } = await listen(app.fetch, "127.0.0.1", 0);
  const response = await fetch(url, { headers: { "x-forwarded-for": forwardedFor } });
  return response.text().finally(() => drain(0));
}

test.each([
  ["no proxy", "", undefined, "127.0.0.1"],
  ["a proxy on this machine", "192.0.2.7", undefined, "192.0.2.7"],
  ["a client that made up a header", "198.51.100.1, 192.0.2.7", undefined, "192.0.2.7"],
  ["two proxies", "192.0.2.7, 10.0.0.5", ["loopback", "10.0.0.0/8"], "192.0.2.7"],
  ["a peer that isn't a trusted proxy", "192.0.2.7", ["10.0.0.5"], "127.0.0.1"],
  ["an IPv6 subscriber", "2001:db8::1:2:3:4", undefined, "2001:db8:0:0"],
  ["IPv4 written as IPv6", "::ffff:192.0.2.7", undefined, "192.0.2.7"],
])("the client's address with %s", async (_, forwardedFor, trustedProxies, expected) => {
  expect(await addressSeen(forwardedFor, trustedProxies)).toBe(expected);
});
