import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { areaRoutes } from "./areaRoutes.ts";
import { productRoutes } from "./productRoutes.ts";
import { restaurantRoutes } from "./restaurantRoutes.ts";

export function setupFeature(parts: Base): Feature {
  return { routes: [restaurantRoutes(parts), areaRoutes(parts), productRoutes(parts)] };
}
