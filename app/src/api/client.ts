import { endpoints, type AnyRequest, type ClientOf, type Endpoint } from "@holdline/core";
import { z } from "zod";
import type { UploadPart } from "#platform/network.ts";
import { hasReason } from "./AppError.ts";
import type { SendOptions, Transport } from "./transport.ts";

const ROUTES = {
  ...endpoints,
  checkHealth: {
    method: "get",
    path: "/health",
    summary: "Whether the server is ready to serve",
    callers: "anyone",
    response: z.object({ ready: z.literal(true) }),
  },
} as const satisfies Record<string, Endpoint>;

export type Bearer = "user" | "device" | "userOrDevice";

export type Credentials = {
  /** Rejects with `unauthenticated` when there is no such token. */
  tokenFor(bearer: Bearer): Promise<string>;
  /** Replaces a token that the server turned down, or rejects. */
  renew(staleToken: string): Promise<string>;
};

type CallOptions = SendOptions & { as?: Bearer };

/** One method per route. Each resolves to the parsed answer, or rejects with an `AppError`. */
export type Api = ClientOf<typeof ROUTES, UploadPart, CallOptions>;

export function createApi(send: Transport, credentials: Credentials): Api {
  async function call(
    endpoint: Endpoint,
    request: AnyRequest<UploadPart> & CallOptions = {},
  ): Promise<unknown> {
    const bearer = request.as ?? endpoint.callers ?? "user";
    if (bearer === "anyone" || request.token) return send(endpoint, request);

    const token = await credentials.tokenFor(bearer);
    try {
      return await send(endpoint, { ...request, token });
    } catch (error) {
      if (!hasReason(error, "unauthenticated")) throw error;
      return send(endpoint, { ...request, token: await credentials.renew(token) });
    }
  }

  const methods = Object.entries(ROUTES).map(([name, route]) => [name, call.bind(null, route)]);
  return Object.fromEntries(methods) as Api;
}
