import { countedAt, MINUTE_MS } from "@holdline/core";
import type { Feature } from "#features/feature.ts";
import type { PhotoStore } from "#features/media/photoStore.ts";
import type { Base } from "#http/base.ts";
import { createCandidates } from "./candidates.ts";
import { startEncoder } from "./encoder.ts";
import { addExample, removeExample } from "./examples.ts";
import { createRecall, type Recall } from "./knowledge.ts";
import { createLearner, type Engine } from "./learner.ts";
import { hasModel } from "./model/files.ts";
import { recognitionRoutes } from "./routes.ts";

/** What an entry point may hand in. */
export type RecognitionOptions = {
  /** Where `npm run model` put the weights. Left out, recognition is off. */
  modelFolder?: string;
};

type Parts = Base & RecognitionOptions & { photos: PhotoStore };

export function recognitionFeature(parts: Parts): Feature {
  const recall = createRecall(parts.db);
  const engine = startEngine(parts, recall);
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
      engine?.encoder.close();
      await stopped;
    },
  };
}

function startEngine({ modelFolder, db, log }: Parts, recall: Recall): Engine | null {
  if (modelFolder === undefined) return null;
  if (!hasModel(modelFolder)) {
    log.warn(
      { modelFolder },
      "Food recognition is off: there are no weights. Run `npm run model`, then restart.",
    );
    return null;
  }
  const encoder = startEncoder(modelFolder, log);
  return { encoder, candidatesIn: createCandidates(db, encoder, recall) };
}
