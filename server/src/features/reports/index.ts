import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { reportRoutes } from "./routes.ts";

export function reportFeature(parts: Base): Feature {
  return { routes: [reportRoutes(parts)] };
}
