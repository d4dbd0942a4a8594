import type { Look } from "../model/look.ts";
import { dot, mean, meanVector, quantile, unit, type Vector } from "../model/vectors.ts";

/** Keeps the logarithm finite when two photos are the same. */
const LEAST_DISTANCE = 0.01;
/** Photos closer than this are one view taken twice, and say nothing of how a product varies. */
const SAME_VIEW = 0.03;
/** How far apart a product's photos are taken to be until its own say otherwise. */
const ASSUMED_GAP = 0.135;
/** A new way to serve a product counts once this share of its examples show it. */
const COMPANY = 0.2;
/** An example this many times as far from company as the product's others are is doubtful. */
const DOUBT_RATIO = 2;

/** What a product's examples say that it looks like. */
export type Appearance = {
  profiles: Vector[];
  meanEmbedding: Vector;
  /** The direction of `meanEmbedding`. */
  prototype: Vector;
  /** How far a photo of it usually is from the nearest other. */
  usualGap: number;
  usualFoodChance: number;
};

export function distance(one: Vector, other: Vector): number {
  return 1 - dot(one, other) + LEAST_DISTANCE;
}

function distancesWithin(looks: Look[]): number[][] {
  return looks.map(({ profile }, place) =>
    looks.toSpliced(place, 1).map((other) => distance(profile, other.profile)),
  );
}

/** Leaves out examples that stand apart, as a wrong confirmation does. Most typical first. */
export function credible<Example extends Look>(examples: Example[]): Example[] {
  if (examples.length < 3) return examples;
  const isolations = distancesWithin(examples).map((distances) => quantile(distances, COMPANY));
  const limit = Math.max(DOUBT_RATIO * quantile(isolations, 0.5), ASSUMED_GAP);
  return examples
    .map((example, place) => ({ example, isolation: isolations[place]! }))
    .filter(({ isolation }) => isolation <= limit)
    .sort((one, other) => one.isolation - other.isolation)
    .map(({ example }) => example);
}

/** From the credible examples. Null of none. */
export function appearanceOf(looks: Look[]): Appearance | null {
  if (looks.length === 0) return null;

  const gaps = distancesWithin(looks)
    .map((distances) => Math.min(...distances.filter((gap) => gap > SAME_VIEW)))
    .filter(Number.isFinite);
  const meanEmbedding = meanVector(looks.map(({ embedding }) => embedding));
  return {
    profiles: looks.map(({ profile }) => profile),
    meanEmbedding,
    prototype: unit(meanEmbedding),
    usualGap: Math.exp(mean([ASSUMED_GAP, ...gaps].map(Math.log))),
    usualFoodChance: mean(looks.map(({ foodChance }) => foodChance)),
  };
}
