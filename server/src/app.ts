import { SERVER_TIME_HEADER, type Endpoint } from "@holdline/core";
import { secureHeaders } from "hono/secure-headers";
import { z } from "zod";
import { identifyCallers } from "#features/accounts/identify.ts";
import type { Tokens } from "#features/accounts/tokens.ts";
import { answerError } from "#http/answerError.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { locateClients, type ProxyOptions } from "#http/clientAddress.ts";
import { logRequests } from "#http/logRequests.ts";
import { createRoutes, serve, type Routes } from "#http/routes.ts";

const getHealth = {
  method: "get",
  path: "/health",
  summary: "Whether the server is ready and reaches its database",
  callers: "anyone",
  response: z.object({ ready: z.literal(true) }),
} as const satisfies Endpoint;

const getOpenApi = {
  method: "get",
  path: "/openapi.json",
  summary: "This document",
  callers: "anyone",
  response: z.object({ openapi: z.string() }),
} as const satisfies Endpoint;

/** A page that needs more sets a policy of its own. What no current browser reads is left out. */
const lockDown = secureHeaders({
  overwrite: false,
  contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  strictTransportSecurity: "max-age=15552000",
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** What every request passes through, around the features' own routes. */
export function createApp(
  parts: Base & ProxyOptions & { tokens: Tokens },
  featureRoutes: Routes[],
): Routes {
  const { db, clock, log } = parts;
  const app = createRoutes();
  app.use(logRequests(log), lockDown, identifyCallers(parts), locateClients(parts));
  app.use((context, next) => {
    context.header(SERVER_TIME_HEADER, clock.now());
    context.header("cache-control", "no-store");
    return next();
  });

  for (const routes of featureRoutes) app.route("/", routes);
  serve(app, getHealth, () => db.one("select true as ready"));
  serveOpenApi(app);

  app.notFound((context) => context.json(new ApiError("not_found").problem, 404));
  app.onError(answerError(log));
  return app;
}

function serveOpenApi(app: Routes): void {
  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
    bearerFormat: "JWT",
  });
  const heading = { openapi: "3.1.0", info: { title: "Holdline", version: "1" } };
  let document: { openapi: string } | undefined;
  serve(app, getOpenApi, async () => (document ??= app.getOpenAPI31Document(heading)));
}
