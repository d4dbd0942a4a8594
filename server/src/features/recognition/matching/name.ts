import type { LiveLook } from "../model/look.ts";
import { dot, type Vector } from "../model/vectors.ts";

/** Such as "4/5LB" or "6 pc". A percentage tells one milk from another, so it isn't one. */
const AMOUNT =
  /(?<!\S)(?!\S+ ?%)\S*\d\S*( (oz|lbs?|k?g|m?l|qt|gal|ct|pcs?|pk|ea)\.?(?![^\s,]))?/giu;
const PORTION_WORDS = [
  "slices?|pieces?|portions?|servings?|half|halves|quarters?|wedges?|each|small|medium|large|jumbo",
  "cups?|bowls?|baskets?|tubs?|bags?|packs?|cases?|trays?|pints?|quarts?|gallons?",
  "rebanadas?|piezas?|porción|porciones",
  "tranches?|pointes?|morceaux?",
];
const PORTION = new RegExp(`(?<!\\S)(${PORTION_WORDS.join("|")})( of| de)?(?![^\\s,])`, "giu");

/** The usual cosine between a photo and the best word for it, and the most made up for less. */
const WORD_FIT = { usual: 0.1, mostMadeUp: 0.012 };

/** A product's name as it is written, and with only its words for the food. */
export type Name = { written: Vector; food: Vector };

export function foodWordsOf(name: string): string {
  const words = name.replace(AMOUNT, "").replace(PORTION, "");
  return words.replace(/\s+/g, " ").replace(/^[ ,]+|[ ,]+$/g, "") || name;
}

export async function readName(
  name: string,
  embed: (words: string) => Promise<Vector>,
): Promise<Name> {
  const written = await embed(name);
  const foodWords = foodWordsOf(name);
  return { written, food: foodWords === name ? written : await embed(foodWords) };
}

/**
 * How much of a poor fit is no sign of other food. Words for an amount fit no photo, and some
 * dishes, such as burgers, fit even the best word for them loosely.
 */
export function leewayFor({ written, food }: Name, { embedding, wordFit }: LiveLook): number {
  const forAmounts = Math.max(0, dot(embedding, food) - dot(embedding, written));
  const forDish = Math.min(Math.max(0, WORD_FIT.usual - wordFit), WORD_FIT.mostMadeUp);
  return forAmounts + forDish;
}
