import type { Alerter } from "#features/alerts/index.ts";
import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { supportRoutes } from "./routes.ts";

export async function supportFeature(parts: Base & { alerts: Alerter }): Promise<Feature> {
  return { routes: [supportRoutes(parts)] };
}
