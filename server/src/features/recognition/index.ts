import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";

/** What an entry point may hand in. */
export type RecognitionOptions = object;

export async function recognitionFeature(_parts: Base & RecognitionOptions): Promise<Feature> {
  return { routes: [] };
}
