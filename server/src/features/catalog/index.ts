import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";

/** What an entry point may hand in. */
export type CatalogOptions = object;

export async function catalogFeature(_parts: Base & CatalogOptions): Promise<Feature> {
  return { routes: [] };
}
