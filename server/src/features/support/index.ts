import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";

export async function supportFeature(_parts: Base): Promise<Feature> {
  return { routes: [] };
}
