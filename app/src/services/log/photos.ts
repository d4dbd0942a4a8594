import { RECOGNITION_PICTURE } from "@holdline/core";
import { Mutex } from "async-mutex";
import { AppError } from "#api/AppError.ts";
import type { Credentials } from "#api/client.ts";
import type { Database } from "#db/database.ts";
import type { ServicePlatform } from "#platform/index.ts";
import type { UploadPart } from "#platform/network.ts";
import type { JpegSize, Picture } from "#platform/photos.ts";

/** About 100 KB for a pan of food. */
export const KEPT_PHOTO: JpegSize = { longSide: 1024, quality: 0.65 };

export type PhotoSource = { uri: string; cacheKey: string; headers?: Record<string, string> };

export type LogPhotos = {
  /** The small copy that the recognition model is sent. */
  forRecognition(picture: Picture): Promise<UploadPart>;
  /** Compresses a picture and keeps it for a fact to cite. */
  keep(picture: Picture): Promise<string>;
  /** Gives a kept photo up, unless a fact in the queue cites it. */
  release(key: string): Promise<void>;
  /** The phone's copy while there is one, and then the server's. */
  source(key: string): Promise<PhotoSource>;
  /** Deletes what a crash left behind. Not while a capture may be under way. */
  sweep(): Promise<void>;
};

export function createLogPhotos(
  { photos, apiUrl }: Pick<ServicePlatform, "photos" | "apiUrl">,
  db: Database,
  credentials: Credentials,
): LogPhotos {
  // Shrinking decodes the full picture. Side by side, the copy that crew wait for would take longer.
  const decoder = new Mutex();

  async function removeUncited(keys: string[]): Promise<void> {
    const cited = new Set(await db.use(({ queue }) => queue.photoKeys()));
    for (const key of keys) if (!cited.has(key)) await photos.remove(key);
  }

  return {
    forRecognition: (picture) =>
      decoder.runExclusive(async () =>
        photos.asUpload(await photos.shrink(picture, RECOGNITION_PICTURE)),
      ),
    keep: (picture) =>
      decoder
        .runExclusive(async () => photos.keep(await photos.shrink(picture, KEPT_PHOTO)))
        .catch(unsaved),
    release: (key) => removeUncited([key]),
    sweep: async () => removeUncited(await photos.keptKeys()),
    async source(cacheKey) {
      const kept = await photos.keptUri(cacheKey);
      if (kept) return { uri: kept, cacheKey };
      const authorization = `Bearer ${await credentials.tokenFor("userOrDevice")}`;
      return { uri: `${apiUrl}/media/${cacheKey}`, cacheKey, headers: { authorization } };
    },
  };
}

/** The systems word a full disk in the phone's language, and little else stops a write here. */
function unsaved(cause: unknown): never {
  throw new AppError("storage_full", { cause });
}
