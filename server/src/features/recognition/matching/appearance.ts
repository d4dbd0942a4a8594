import { MINUTE_MS } from "@holdline/core";
import type { Look } from "../model/look.ts";
import { dot, mean, meanVector, quantile, sum, unit, type Vector } from "../model/vectors.ts";

/** Keeps the logarithm finite when two photos are the same. */
const LEAST_DISTANCE = 0.01;
/** Photos this close in look and in time are one view, and say nothing of how a product varies. */
const SAME_VIEW = { distance: 0.08, ms: 10 * MINUTE_MS };
/** How far apart a product's views are taken to be: until its own say otherwise, and at least. */
const GAP = { assumed: 0.135, least: 0.04 };
/** A new way to serve a product counts once this share of its examples show it. */
const COMPANY = 0.2;
/** An example this many times as far from company as the product's others are is doubtful. */
const DOUBT_RATIO = 2;

export type DatedLook = Look & { takenMs: number };

/** What a product's examples say that it looks like. */
export type Appearance = {
  profiles: Vector[];
  /** The number of examples, counting those of one view as one. */
  views: number;
  meanEmbedding: Vector;
  /** The direction of `meanEmbedding`. */
  prototype: Vector;
  /** How far a view of it usually is from the nearest other. */
  usualGap: number;
  usualFoodChance: number;
};

export function distance(one: Vector, other: Vector): number {
  return 1 - dot(one, other) + LEAST_DISTANCE;
}

function distances({ profile }: Look, others: Look[]): number[] {
  return others.map((other) => distance(profile, other.profile));
}

function isSameView(one: DatedLook, other: DatedLook): boolean {
  return (
    Math.abs(one.takenMs - other.takenMs) < SAME_VIEW.ms &&
    distance(one.profile, other.profile) < SAME_VIEW.distance
  );
}

/** Leaves out examples that stand apart, as a wrong confirmation does. Most typical first. */
export function credible<Example extends Look & { marked?: boolean }>(
  examples: Example[],
): Example[] {
  // Too few to outvote each other, so only the "check photo" mark can tell.
  if (examples.length < 3) return examples.filter(({ marked }) => !marked);
  const isolations = examples.map((example, place) =>
    quantile(distances(example, examples.toSpliced(place, 1)), COMPANY),
  );
  const limit = Math.max(DOUBT_RATIO * quantile(isolations, 0.5), GAP.assumed);
  return examples
    .map((example, place) => ({ example, isolation: isolations[place]! }))
    .filter(({ isolation }) => isolation <= limit)
    .sort((one, other) => one.isolation - other.isolation)
    .map(({ example }) => example);
}

/** From the credible examples. Null of none. */
export function appearanceOf(looks: DatedLook[]): Appearance | null {
  if (looks.length === 0) return null;

  const toOtherViews = looks.map((look) =>
    distances(
      look,
      looks.filter((other) => !isSameView(look, other)),
    ),
  );
  const gaps = toOtherViews
    .filter((all) => all.length > 0)
    .map((all) => Math.max(GAP.least, Math.min(...all)));
  const meanEmbedding = meanVector(looks.map(({ embedding }) => embedding));
  return {
    profiles: looks.map(({ profile }) => profile),
    views: sum(toOtherViews.map((others) => 1 / (looks.length - others.length))),
    meanEmbedding,
    prototype: unit(meanEmbedding),
    usualGap: Math.exp(mean([GAP.assumed, ...gaps].map(Math.log))),
    usualFoodChance: mean(looks.map(({ foodChance }) => foodChance)),
  };
}
