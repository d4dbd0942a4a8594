import PQueue from "p-queue";
import type { PhotoStore } from "#features/media/photoStore.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import type { CandidatesIn } from "./candidates.ts";
import type { Encoder } from "./encoder.ts";
import { claimExample, removeExample, saveLook, type Example } from "./examples.ts";
import { checkPhoto, type PhotoVerdict } from "./matching/checkPhoto.ts";
import type { LiveLook } from "./model/look.ts";
import { markPhotoToCheck } from "./photosToCheck.ts";

/** The parts that need the model's weights. */
export type Engine = { encoder: Encoder; candidatesIn: CandidatesIn };

/** Works in the background; only `stop` waits for it. */
export type Learner = {
  /** Embeds every example that is waiting. */
  catchUp(): void;
  /** Embeds and loads what the area's first capture will need. */
  prepare(restaurantId: string, areaId: string): void;
  stop(): Promise<void>;
};

export function createLearner(
  { db, photos, clock, log }: Base & { photos: PhotoStore },
  { encoder, candidatesIn }: Engine,
): Learner {
  const learning = new PQueue({ concurrency: 1 });
  const preparing = new PQueue({ concurrency: 1 });
  let stopped = false;

  async function judge(
    { restaurantId, areaId, productId }: Example,
    look: LiveLook,
  ): Promise<PhotoVerdict> {
    const candidates = areaId ? await candidatesIn(restaurantId, areaId) : [];
    const logged = candidates.find(({ id }) => id === productId);
    return logged ? checkPhoto(look, logged, candidates) : "plausible";
  }

  async function learn(example: Example & { isNew: boolean }): Promise<void> {
    const look = await encoder.lookWhenIdle(found(await photos.get(example.photoKey)).bytes);
    const verdict = example.isNew ? await judge(example, look) : "plausible";
    if (verdict !== "plausible") await markPhotoToCheck(db, example.id);
    // Other food is kept, since enough of it means that the recipe changed. The floor never does.
    if (verdict === "no_food") await removeExample(db, example.id);
    else await saveLook(db, example, look);
  }

  async function learnAll(): Promise<void> {
    while (!stopped) {
      const example = await claimExample(db, clock.now());
      if (!example) return;
      await learn(example).catch((error: Error) => {
        const photoIsUnusable = error instanceof ApiError && error.status < 500;
        return photoIsUnusable ? removeExample(db, example.id) : Promise.reject(error);
      });
    }
  }

  function inBackground(lane: PQueue, work: () => Promise<unknown>): void {
    if (stopped) return;
    lane.add(work).catch((error: Error) => {
      if (!stopped) log.error({ stack: error.stack }, "Learning failed and will be tried again");
    });
  }

  return {
    catchUp() {
      if (learning.size === 0) inBackground(learning, learnAll);
    },
    prepare: (restaurantId, areaId) =>
      inBackground(preparing, () => candidatesIn(restaurantId, areaId)),
    async stop() {
      stopped = true;
      await Promise.all([learning.onIdle(), preparing.onIdle()]);
    },
  };
}
