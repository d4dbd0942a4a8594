import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { trackApprovals } from "./review.ts";
import { readingRoutes } from "./routes.ts";

export function readingFeature(parts: Base): Feature {
  return { routes: [readingRoutes(parts)], onEntry: trackApprovals };
}
