import {
  MIN_CONFIDENCE,
  photoKeySchema,
  RECOGNITION_PICTURE,
  RECOGNITION_TIMEOUT_MS,
  type Match,
  type Product,
} from "@holdline/core";
import { z } from "zod";
import type { Api } from "#api/client.ts";
import type { Database } from "#db/database.ts";
import type { ServicePlatform } from "#platform/index.ts";
import type { Picture } from "#platform/photos.ts";

export type Suggestion = { product: Product; confidence: number };

export type Recognition =
  | { kind: "confident"; best: Suggestion; others: Suggestion[] }
  | { kind: "unsure" }
  /** Slow, refused or out of reach. */
  | { kind: "unavailable" };

const thumbnailKeysSchema = z.record(z.string(), photoKeySchema.nullable());

export type Recognizer = {
  /** Settles within the time limit and never rejects, since the crew can always pick by hand. */
  recognize(picture: Picture, areaId: string, products: Product[]): Promise<Recognition>;
  /** Each product's most typical photo, as the server last named it. */
  thumbnailKeys(restaurantId: string): Promise<z.infer<typeof thumbnailKeysSchema>>;
};

export type RecognizerParts = {
  api: Pick<Api, "recognize" | "listProductKnowledge">;
  db: Database;
  platform: Pick<ServicePlatform, "photos" | "system">;
};

export function weighMatches(matches: Match[], products: Product[]): Recognition {
  const [best, ...others] = matches.map(({ label, confidence }) => {
    const product = products.find(({ recognitionLabel }) => recognitionLabel === label);
    return product && { product, confidence };
  });
  if (!best || best.confidence < MIN_CONFIDENCE) return { kind: "unsure" };
  return { kind: "confident", best, others: others.filter((other) => other !== undefined) };
}

export function createRecognizer({ api, db, platform }: RecognizerParts): Recognizer {
  const { photos, system } = platform;

  async function ask(picture: Picture, areaId: string, signal: AbortSignal): Promise<Match[]> {
    const file = await photos.asUpload(await photos.shrink(picture, RECOGNITION_PICTURE));
    return (await api.recognize({ file, fields: { areaId }, signal })).matches;
  }

  return {
    recognize: (picture, areaId, products) =>
      new Promise((resolve) => {
        const request = new AbortController();
        function giveUp(): void {
          request.abort();
          resolve({ kind: "unavailable" });
        }
        const cancelLimit = system.after(RECOGNITION_TIMEOUT_MS, giveUp);
        void ask(picture, areaId, request.signal)
          .then((matches) => resolve(weighMatches(matches, products)), giveUp)
          .finally(cancelLimit);
      }),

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
