import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { posRoutes } from "./routes.ts";

export function posFeature(parts: Base): Feature {
  return { routes: [posRoutes(parts)] };
}
