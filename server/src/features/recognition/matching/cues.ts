import { Matrix, solve } from "ml-matrix";
import type { Look } from "../model/look.ts";
import { dot } from "../model/vectors.ts";
import { distance, type Appearance } from "./appearance.ts";
import type { Name } from "./name.ts";

/** About the lowest cosine between a photo and a name that does describe it. */
const FAIR_NAME_FIT = 0.075;
/** Only this many of the nearest products share a photo, so a long list costs no more. */
const RIVALS = 12;
/** Ridge penalties: one for every prototype, and one that shrinks as its views add up. */
const RIDGE = { always: 0.02, perView: 0.2 };

export type Candidate = { name: Name; appearance: Appearance | null };

/** The evidence that a photo shows one product. All but `nameFit` are 0 without examples. */
export type Cues = {
  /** The cosine between the photo and the product's name. */
  nameFit: number;
  /** The product's part when the photo is written as a blend of its rivals' prototypes. */
  share: number;
  /** The log of the distance to its nearest example, over the usual one. */
  strangeness: number;
  /** From a half at one view towards 1. The more there are, the more `share` is expected. */
  experience: number;
};

export function cuesOf(look: Look, candidates: Candidate[]): Cues[] {
  const shares = sharesOf(
    look,
    candidates.flatMap(({ appearance }) => appearance ?? []),
  );

  return candidates.map(({ name, appearance }) => {
    const nameFit = dot(look.embedding, name.written);
    if (!appearance) return { nameFit, share: 0, strangeness: 0, experience: 0 };

    const { profiles, views, meanEmbedding, usualGap } = appearance;
    // A name like "Combo 3" fits none of its own examples, and isn't held against the product.
    const handicap = Math.max(0, FAIR_NAME_FIT - dot(meanEmbedding, name.written));
    const gap = Math.min(...profiles.map((profile) => distance(look.profile, profile)));
    return {
      nameFit: nameFit + handicap,
      share: shares.get(appearance) ?? 0,
      strangeness: Math.log(gap / usualGap),
      experience: views / (views + 1),
    };
  });
}

/** A ridge regression. What rivals have in common, such as the pan, favours none of them. */
function sharesOf({ embedding }: Look, appearances: Appearance[]): Map<Appearance, number> {
  if (appearances.length === 0) return new Map();
  const rivals = appearances
    .map((appearance) => ({ appearance, likeness: dot(embedding, appearance.prototype) }))
    .sort((one, other) => other.likeness - one.likeness)
    .slice(0, RIVALS);

  const prototypes = rivals.map(({ appearance }) => appearance.prototype);
  const overlaps = new Matrix(prototypes.map((one) => prototypes.map((other) => dot(one, other))));
  const penalties = rivals.map(({ appearance }) => RIDGE.always + RIDGE.perView / appearance.views);
  const shares = solve(
    overlaps.add(Matrix.diag(penalties)),
    Matrix.columnVector(rivals.map(({ likeness }) => likeness)),
  );
  return new Map(rivals.map(({ appearance }, place) => [appearance, shares.get(place, 0)]));
}
