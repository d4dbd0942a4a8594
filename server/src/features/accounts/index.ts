import { HOUR_MS } from "@holdline/core";
import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { accountRoutes } from "./routes.ts";
import { endIdleSignIns } from "./signIns.ts";
import type { Tokens } from "./tokens.ts";

export function accountFeature(parts: Base & { tokens: Tokens }): Feature {
  const run = () => endIdleSignIns(parts.db, parts.clock.now());
  return {
    routes: [accountRoutes(parts)],
    jobs: [{ name: "end idle sign-ins", everyMs: HOUR_MS, run }],
  };
}
