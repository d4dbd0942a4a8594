import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { reportRoutes } from "./routes.ts";

export async function reportFeature(parts: Base): Promise<Feature> {
  return { routes: [reportRoutes(parts)] };
}
