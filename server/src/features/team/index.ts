import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { inviteRoutes } from "./inviteRoutes.ts";
import { memberRoutes } from "./memberRoutes.ts";

export function teamFeature(parts: Base): Feature {
  return { routes: [memberRoutes(parts), inviteRoutes(parts)] };
}
