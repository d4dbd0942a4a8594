import { MIN_CONFIDENCE, WELL_KNOWN_EXAMPLES } from "@holdline/core";
import type { LiveLook } from "../model/look.ts";
import type { Candidate } from "./cues.ts";
import { rank } from "./rank.ts";

/** The chances under which a photo plainly isn't food, or plainly isn't the product. */
const PLAINLY_NOT = { food: 0.1, product: 0.01 };

export type PhotoVerdict = "plausible" | "other_food" | "no_food";

/** Judges a reading's photo against the product that it was logged as, which is one of `area`. */
export function checkPhoto(look: LiveLook, logged: Candidate, area: Candidate[]): PhotoVerdict {
  const { name, appearance } = logged;
  if (look.foodChance < PLAINLY_NOT.food * (appearance?.usualFoodChance ?? 1)) return "no_food";

  // A dim or distant photo is unlike every example, but still fits the name.
  const [byName] = rank(look, [{ name, appearance: null }]);
  const ranking = rank(look, area);
  const own = ranking.find(({ product }) => product === logged);
  const ruledOut = Math.max(own!.confidence, byName!.confidence) < PLAINLY_NOT.product;

  // A poor fit alone may only mean that a new product has an odd name.
  const wellKnown = (appearance?.profiles.length ?? 0) >= WELL_KNOWN_EXAMPLES;
  const showsAnother = ranking.some(({ confidence }) => confidence >= MIN_CONFIDENCE);
  return ruledOut && (wellKnown || showsAnother) ? "other_food" : "plausible";
}
