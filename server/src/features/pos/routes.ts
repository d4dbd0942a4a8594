import { endpoints, localeSchema, type DisplayedDay, type Endpoint } from "@holdline/core";
import { languageDetector } from "hono/language";
import { z } from "zod";
import { setupVersion } from "#db/setupSnapshots.ts";
import { found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { normalizeCode } from "#http/codes.ts";
import { createRateLimit } from "#http/rateLimit.ts";
import { createRoutes, serve, type Call, type Routes } from "#http/routes.ts";
import { displayedDay } from "./displayedDay.ts";
import { board } from "./page/board.ts";
import { page, PAGE_POLICY } from "./page/page.ts";
import { restaurantWithCode } from "./queries.ts";

export const WRONG_CODES = { name: "display_code", tries: 20, perSeconds: 5 * 60 };

const webPage = {
  method: "get",
  callers: "anyone",
  response: z.string(),
  responseType: "text/html",
} as const;
const getPage = {
  ...webPage,
  path: "/pos",
  summary: "The page for a till's browser",
} satisfies Endpoint;
const getBoard = {
  ...webPage,
  path: "/pos/board",
  summary: "Today's log as that page shows it",
  query: endpoints.getDisplayedDay.query,
} satisfies Endpoint;

export function posRoutes({ db, clock }: Base): Routes {
  const routes = createRoutes();
  const wrongCodes = createRateLimit(db, WRONG_CODES);

  async function dayFor({
    query,
    context,
  }: Call<typeof endpoints.getDisplayedDay | typeof getBoard>): Promise<DisplayedDay> {
    const restaurant = found(
      await wrongCodes.guess(context.var.clientAddress(), () =>
        restaurantWithCode(db, normalizeCode(query.code)),
      ),
    );
    return displayedDay(
      db,
      await setupVersion(db, restaurant.id, restaurant.setupVersion),
      clock.now(),
    );
  }

  routes.use(
    "/pos/*",
    languageDetector({
      supportedLanguages: localeSchema.options,
      order: ["querystring", "header"],
      caches: false,
    }),
  );

  serve(routes, endpoints.getDisplayedDay, dayFor);

  serve(routes, getBoard, async (call) =>
    call.context.html(board(await dayFor(call), localeSchema.parse(call.context.var.language))),
  );

  serve(routes, getPage, async ({ context }) =>
    context.html(page(localeSchema.parse(context.var.language)), 200, {
      "content-security-policy": PAGE_POLICY,
    }),
  );

  return routes;
}
