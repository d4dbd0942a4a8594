import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { posRoutes } from "./routes.ts";

export async function posFeature(parts: Base): Promise<Feature> {
  return { routes: [posRoutes(parts)] };
}
