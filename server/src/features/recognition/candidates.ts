import { deserialize, serialize } from "node:v8";
import { productsOf, type Product } from "@holdline/core";
import { LRUCache } from "lru-cache";
import type { Sql } from "#db/database.ts";
import { currentSetup } from "#db/setupSnapshots.ts";
import type { Encoder } from "./encoder.ts";
import type { Recall } from "./knowledge.ts";
import type { Candidate } from "./matching/cues.ts";
import { readName } from "./matching/name.ts";
import { MODEL_ID } from "./model/files.ts";
import type { Vector } from "./model/vectors.ts";

const CACHED_NAMES = 10_000;

export type AreaCandidate = Candidate & Pick<Product, "id" | "recognitionLabel">;
export type CandidatesIn = (restaurantId: string, areaId: string) => Promise<AreaCandidate[]>;

/** Gathers what is known of an area's products, by name and by example. */
export function createCandidates(sql: Sql, encoder: Encoder, recall: Recall): CandidatesIn {
  const names = new LRUCache<string, Vector>({
    max: CACHED_NAMES,
    async fetchMethod(name) {
      const stored = await sql.first<{ embedding: Buffer }>(
        "select embedding from name_embeddings where model = $1 and name = $2",
        [MODEL_ID, name],
      );
      if (stored) return deserialize(stored.embedding);
      const embedding = await encoder.embedName(name);
      await sql.run("insert into name_embeddings values ($1, $2, $3) on conflict do nothing", [
        MODEL_ID,
        name,
        serialize(embedding),
      ]);
      return embedding;
    },
  });

  return async (restaurantId, areaId) => {
    const products = productsOf(await currentSetup(sql, restaurantId), areaId);
    const known = await recall(products.map(({ id }) => id));
    const candidates: AreaCandidate[] = [];
    for (const [place, { id, recognitionLabel, name: written }] of products.entries()) {
      const name = await readName(written, (words) => names.forceFetch(words));
      const appearance = known[place]?.appearance ?? null;
      candidates.push({ id, recognitionLabel, name, appearance });
    }
    return candidates;
  };
}
