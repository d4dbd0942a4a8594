import { MIN_CONFIDENCE, WELL_KNOWN_EXAMPLES } from "@holdline/core";
import type { Look } from "../model/look.ts";
import type { Candidate } from "./cues.ts";
import { rank } from "./rank.ts";

const PLAINLY_NOT_IT = 0.002;
const PLAINLY_NO_FOOD = 0.1;

export type PhotoVerdict = "plausible" | "other_food" | "no_food";

/** Judges a reading's photo against the product that it was logged as, which is one of `area`. */
export function checkPhoto(look: Look, logged: Candidate, area: Candidate[]): PhotoVerdict {
  const { appearance } = logged;
  if (look.foodChance < PLAINLY_NO_FOOD * (appearance?.usualFoodChance ?? 1)) return "no_food";

  const ranking = rank(look, area);
  const ruledOut = ranking.some(
    ({ product, confidence }) => product === logged && confidence < PLAINLY_NOT_IT,
  );
  // A poor fit alone may only mean that a new product has an odd name.
  const wellKnown = (appearance?.profiles.length ?? 0) >= WELL_KNOWN_EXAMPLES;
  const showsAnother = ranking.some(({ confidence }) => confidence >= MIN_CONFIDENCE);
  return ruledOut && (wellKnown || showsAnother) ? "other_food" : "plausible";
}
