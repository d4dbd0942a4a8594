import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";

/** What an entry point may hand in. */
export type AlertOptions = object;

export async function alertFeature(_parts: Base & AlertOptions): Promise<Feature> {
  return { routes: [] };
}
