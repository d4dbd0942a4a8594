import {
  MIN_CONFIDENCE,
  photoKeySchema,
  RECOGNITION_TIMEOUT_MS,
  type Match,
  type Product,
} from "@holdline/core";
import { z } from "zod";
import type { Api } from "#api/client.ts";
import type { Database } from "#db/database.ts";
import type { ServicePlatform } from "#platform/index.ts";
import type { Picture } from "#platform/photos.ts";
import type { LogPhotos } from "../log/photos.ts";

export type Suggestion = { product: Product; confidence: number };

export type Recognition =
  | { kind: "confident"; best: Suggestion; others: Suggestion[] }
  | { kind: "unsure" }
  /** Slow, refused or out of reach. */
  | { kind: "unavailable" };

const thumbnailKeysSchema = z.record(z.string(), photoKeySchema.nullable());

export type Recognizer = {
  /** Settles within the time limit and never rejects, since the crew can always pick by hand. */
  recognize(picture: Promise<Picture>, areaId: string, products: Product[]): Promise<Recognition>;
  /** Each product's most typical photo, as the server last named it. */
  thumbnailKeys(restaurantId: string): Promise<z.infer<typeof thumbnailKeysSchema>>;
};

export type RecognizerParts = {
  api: Pick<Api, "recognize" | "listProductKnowledge">;
  db: Database;
  photos: Pick<LogPhotos, "forRecognition">;
  platform: Pick<ServicePlatform, "system">;
};

export function weighMatches(matches: Match[], products: Product[]): Recognition {
  const [best, ...others] = matches.map(({ label, confidence }) => {
    const product = products.find(({ recognitionLabel }) => recognitionLabel === label);
    return product && { product, confidence };
  });
  if (!best || best.confidence < MIN_CONFIDENCE) return { kind: "unsure" };
  return { kind: "confident", best, others: others.filter((other) => other !== undefined) };
}

export function createRecognizer({ api, db, photos, platform }: RecognizerParts): Recognizer {
  async function ask(picture: Picture, areaId: string, signal: AbortSignal): Promise<Match[]> {
    const file = await photos.forRecognition(picture);
    return (await api.recognize({ file, fields: { areaId }, signal })).matches;
  }

  /** The request's own timeout wouldn't cover shrinking the picture or renewing a token. */
  function askInTime(picture: Picture, areaId: string): Promise<Match[]> {
    return new Promise((resolve, reject) => {
      const request = new AbortController();
      request.signal.addEventListener("abort", reject);
      const cancelLimit = platform.system.after(RECOGNITION_TIMEOUT_MS, () => request.abort());
      void ask(picture, areaId, request.signal).then(resolve, reject).finally(cancelLimit);
    });
  }

  return {
    async recognize(picture, areaId, products) {
      try {
        return weighMatches(await askInTime(await picture, areaId), products);
      } catch {
        return { kind: "unavailable" };
      }
    },

    async thumbnailKeys(restaurantId) {
      const name = `thumbnails/${restaurantId}`;
      try {
        const { products } = await api.listProductKnowledge({ params: { id: restaurantId } });
        const keys = Object.fromEntries(products.map((one) => [one.productId, one.thumbnailKey]));
        await db.use(({ values }) => values.set(name, keys));
        return keys;
      } catch (error) {
        const remembered = await db.use(({ values }) => values.get(name, thumbnailKeysSchema));
        if (remembered === undefined) throw error;
        return remembered;
      }
    },
  };
}
