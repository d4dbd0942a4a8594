import { photoKeyOf, type Fact } from "@holdline/core";
import { Semaphore } from "async-mutex";
import { hasReason } from "#api/AppError.ts";
import type { Api } from "#api/client.ts";
import type { Photos } from "#platform/photos.ts";
import { bestEffort } from "../oneAtATime.ts";

/** Enough to keep the link busy, and few enough to leave the facts a connection of their own. */
const PARALLEL_UPLOADS = 3;
const DAMAGED = ["not_an_image", "too_many_pixels", "too_large"];

export type UploadParts = {
  api: Api;
  photos: Photos;
  /** Those that need no upload any more. It outlives a pass, so bad Wi-Fi doesn't cost them again. */
  uploaded: Set<string>;
};

/**
 * Gives one pass over the queue a function that uploads a fact's photo, once however often it is asked.
 * It also resolves for a file that is lost or damaged: the fact is sent all the same, so that the
 * server records its refusal where managers can see it.
 */
export function startUploads(
  { api, photos, uploaded }: UploadParts,
  signal: AbortSignal,
): (fact: Fact) => Promise<void> {
  const started = new Map<string, Promise<void>>();
  // On a link too slow for several, they would all time out together, every time.
  const slots = new Semaphore(1);
  let widened = false;

  async function upload(key: string): Promise<void> {
    const file = await photos.keptUpload(key);
    if (!file) return;
    try {
      await api.uploadPhoto({ file, as: "device", signal });
    } catch (error) {
      if (!hasReason(error, ...DAMAGED)) throw error;
    }
    uploaded.add(key);
    if (!widened) slots.release(PARALLEL_UPLOADS - 1);
    widened = true;
  }

  return async (fact) => {
    const key = photoKeyOf(fact);
    if (!key || uploaded.has(key)) return;
    if (!started.has(key)) {
      const work = slots.runExclusive(() => upload(key));
      started.set(key, work);
      void bestEffort(work.then(() => started.delete(key)));
    }
    await started.get(key);
  };
}
