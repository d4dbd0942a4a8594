import { countedAt, MINUTE_MS } from "@holdline/core";
import type { Feature } from "#features/feature.ts";
import type { PhotoStore } from "#features/media/photoStore.ts";
import type { Base } from "#http/base.ts";
import { createCandidates } from "./candidates.ts";
import type { Encoder } from "./encoder.ts";
import { addExample, removeExample } from "./examples.ts";
import { createRecall } from "./knowledge.ts";
import { createLearner } from "./learner.ts";
import { recognitionRoutes } from "./routes.ts";

/** What an entry point hands in. */
export type RecognitionOptions = {
  /** Null turns recognition off. The feature closes it. */
  encoder: Encoder | null;
};

type Parts = Base & RecognitionOptions & { photos: PhotoStore };

export function recognitionFeature(parts: Parts): Feature {
  const { db, encoder } = parts;
  const recall = createRecall(db);
  const engine = encoder && { encoder, candidatesIn: createCandidates(db, encoder, recall) };
  const learner = engine && createLearner(parts, engine);

  return {
    routes: [recognitionRoutes({ ...parts, recall, engine, learner })],
    // For what a stopped server left undone, and for a change of model.
    jobs: [{ name: "learn examples", everyMs: MINUTE_MS / 4, run: async () => learner?.catchUp() }],

    async onEntry(tx, { entry }) {
      if (entry.kind === "start") {
        tx.afterCommit(() => learner?.prepare(entry.restaurantId, entry.areaId));
      } else if (entry.kind === "reading" && entry.photoKey && !entry.refusal) {
        await addExample(tx, { ...entry, photoKey: entry.photoKey, at: countedAt(entry) });
        tx.afterCommit(() => learner?.catchUp());
      } else if (entry.kind === "void") {
        await removeExample(tx, entry.readingId);
      }
    },

    async close() {
      const stopped = learner?.stop();
      encoder?.close();
      await stopped;
    },
  };
}
