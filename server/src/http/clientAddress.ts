import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import ipaddr from "ipaddr.js";
import proxyAddr from "proxy-addr";
import type { HttpEnv } from "./caller.ts";

export type ProxyOptions = {
  /** The addresses and ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
};

/** An IPv6 subscriber has a whole /64 to pick addresses from. */
function subscriberOf(address: string): string {
  if (!ipaddr.isValid(address)) return "unknown";
  return ipaddr.process(address).toNormalizedString().split(":", 4).join(":");
}

export function locateClients({
  trustedProxies = ["loopback"],
}: ProxyOptions): MiddlewareHandler<HttpEnv & { Bindings: HttpBindings }> {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return (context, next) => {
    // A request that is handed straight to the app has no socket.
    context.set("clientAddress", () =>
      context.env ? subscriberOf(proxyAddr(context.env.incoming, isTrusted)) : "in process",
    );
    return next();
  };
}
