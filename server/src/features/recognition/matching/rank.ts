import type { Look } from "../model/look.ts";
import { sigmoid, softmax } from "../model/vectors.ts";
import { cuesOf, type Candidate, type Cues } from "./cues.ts";

export type Calibration = {
  /** Weighs the products against each other. */
  which: Cues;
  /** Weighs a product against everything that isn't in the area, however few its products are. */
  whether: Cues & { bias: number };
};

/** Fitted by `npm run bench -- calibration`; docs/recognition.md says on what. */
export const CALIBRATION: Calibration = {
  which: { nameFit: 85.2, share: 11.6, strangeness: -3.8, experience: -6.5 },
  whether: { nameFit: 105.9, share: 7.3, strangeness: -3.4, experience: -3.2, bias: -8.5 },
};

export type Ranked<Product> = { product: Product; confidence: number };

export function weigh(cues: Cues, weights: Cues): number {
  return (
    cues.nameFit * weights.nameFit +
    cues.share * weights.share +
    cues.strangeness * weights.strangeness +
    cues.experience * weights.experience
  );
}

/** Every product with the chance that the photo shows it, best first. What is left of 1 is "none". */
export function rank<Product extends Candidate>(
  look: Look,
  products: Product[],
  { which, whether }: Calibration = CALIBRATION,
): Ranked<Product>[] {
  const cues = cuesOf(look, products);
  const amongProducts = softmax(cues.map((own) => weigh(own, which)));

  return products
    .map((product, place) => {
      const againstStrangers = sigmoid(weigh(cues[place]!, whether) + whether.bias);
      // Some products, such as a sealed tub, never look much like food.
      const asFood = Math.min(1, look.foodChance / (product.appearance?.usualFoodChance ?? 1));
      return { product, confidence: amongProducts[place]! * againstStrangers * asFood };
    })
    .sort((one, other) => other.confidence - one.confidence);
}
