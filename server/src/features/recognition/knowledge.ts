import { WELL_KNOWN_EXAMPLES, type Familiarity, type ProductKnowledge } from "@holdline/core";
import { LRUCache } from "lru-cache";
import type { Sql } from "#db/database.ts";
import { exampleDigests, learnedExamples, type LearnedExample } from "./examples.ts";
import { appearanceOf, credible, type Appearance } from "./matching/appearance.ts";

/** A product with all its examples takes about 100 KB. */
const CACHED_PRODUCTS = 1000;

export type Knowledge = {
  productId: string;
  /** The credible ones, most typical first. */
  examples: LearnedExample[];
  appearance: Appearance | null;
};

/** What has been learned of each product, in the same order. */
export type Recall = (productIds: string[]) => Promise<Knowledge[]>;

/** The cache is keyed by which examples there are, so another server's learning is never missed. */
export function createRecall(sql: Sql): Recall {
  const cache = new LRUCache<string, Knowledge, string>({
    max: CACHED_PRODUCTS,
    async fetchMethod(_digest, _stale, { context: productId }) {
      const examples = credible(await learnedExamples(sql, productId));
      return { productId, examples, appearance: appearanceOf(examples) };
    },
  });

  return async (productIds) => {
    const digests = await exampleDigests(sql, productIds);
    const known: Knowledge[] = [];
    // In turn, so that a long list takes one connection and not the whole pool.
    for (const productId of productIds) {
      const digest = digests.get(productId);
      known.push(
        digest
          ? await cache.forceFetch(digest, { context: productId })
          : { productId, examples: [], appearance: null },
      );
    }
    return known;
  };
}

export function summarize({ productId, examples }: Knowledge): ProductKnowledge {
  return {
    productId,
    familiarity: familiarityAt(examples.length),
    exampleCount: examples.length,
    thumbnailKey: examples[0]?.photoKey ?? null,
  };
}

function familiarityAt(exampleCount: number): Familiarity {
  if (exampleCount === 0) return "name_only";
  return exampleCount < WELL_KNOWN_EXAMPLES ? "learning" : "well_known";
}
