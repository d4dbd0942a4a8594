import { SERVER_TIME_HEADER } from "@holdline/core";
import { identifyCallers } from "#features/accounts/identify.ts";
import type { Tokens } from "#features/accounts/tokens.ts";
import { answerError } from "#http/answerError.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { locateClients, type ProxyOptions } from "#http/clientAddress.ts";
import { createRoutes, type Routes } from "#http/routes.ts";

/** What every request passes through, around the features' own routes. */
export function createApp(
  parts: Base & ProxyOptions & { tokens: Tokens },
  featureRoutes: Routes[],
): Routes {
  const app = createRoutes();
  app.use((context, next) => {
    context.header(SERVER_TIME_HEADER, parts.clock.now());
    return next();
  });
  app.use(identifyCallers(parts), locateClients(parts));
  app.get("/health", async (context) => context.json(await parts.db.one("select true as ready")));
  for (const routes of featureRoutes) app.route("/", routes);
  app.notFound((context) => context.json(new ApiError("not_found").problem, 404));
  app.onError(answerError(parts.log));
  return app;
}
