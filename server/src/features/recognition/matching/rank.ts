import type { LiveLook } from "../model/look.ts";
import { sigmoid, softmax } from "../model/vectors.ts";
import { cuesOf, type Candidate, type Cues } from "./cues.ts";
import { leewayFor } from "./name.ts";

export type Acquaintance = "byName" | "byExample";

export type Calibration = {
  /** Weighs the products against each other. */
  which: Cues;
  /** Weighs a product against everything that isn't in the area, however few its products are. */
  whether: Record<Acquaintance, Cues & { bias: number }>;
};

/** Fitted by `npm run bench -- calibration`; docs/recognition.md says on what. */
const CALIBRATION: Calibration = {
  which: { nameFit: 102.6, share: 14.5, strangeness: -1.6, experience: -7.4 },
  whether: {
    byName: { nameFit: 102.5, share: 0, strangeness: 0, experience: 0, bias: -8.9 },
    byExample: { nameFit: 52.7, share: 8.6, strangeness: -2.2, experience: -3.9, bias: -4.7 },
  },
};

/** The strangeness of a photo three times as far from a product's examples as they are apart. */
const NEW_SCENE = Math.log(3);

export type Ranked<Product> = { product: Product; confidence: number };

export function acquaintanceIn({ experience }: Cues): Acquaintance {
  return experience === 0 ? "byName" : "byExample";
}

export function weigh(cues: Cues, weights: Cues): number {
  return (
    cues.nameFit * weights.nameFit +
    cues.share * weights.share +
    cues.strangeness * weights.strangeness +
    cues.experience * weights.experience
  );
}

/** Examples say nothing of a photo that is far from them all, as with new pans. Names still do. */
function relevantCues(look: LiveLook, products: Candidate[]): Cues[] {
  const cues = cuesOf(look, products);
  if (cues.some(({ experience, strangeness }) => experience > 0 && strangeness < NEW_SCENE))
    return cues;
  return cuesOf(
    look,
    products.map(({ name }) => ({ name, appearance: null })),
  );
}

/** Every product with the chance that the photo shows it, best first. What is left of 1 is "none". */
export function rank<Product extends Candidate>(
  look: LiveLook,
  products: Product[],
  { which, whether }: Calibration = CALIBRATION,
): Ranked<Product>[] {
  const cues = relevantCues(look, products);
  const amongProducts = softmax(cues.map((own) => weigh(own, which)));

  return products
    .map((product, place) => {
      const own = cues[place]!;
      const weights = whether[acquaintanceIn(own)];
      const nameFit = own.nameFit + leewayFor(product.name, look);
      const againstStrangers = sigmoid(weigh({ ...own, nameFit }, weights) + weights.bias);
      // Some products, such as a sealed tub, never look much like food.
      const asFood = Math.min(1, look.foodChance / (product.appearance?.usualFoodChance ?? 1));
      return { product, confidence: amongProducts[place]! * againstStrangers * asFood };
    })
    .sort((one, other) => other.confidence - one.confidence);
}
