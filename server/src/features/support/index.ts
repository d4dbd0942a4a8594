import type { Alerter } from "#features/alerts/index.ts";
import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { supportRoutes } from "./routes.ts";

export function supportFeature(parts: Base & { alerts: Alerter }): Feature {
  return { routes: [supportRoutes(parts)] };
}
