import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { deserialize } from "node:v8";
import { MODEL_ID, modelPath } from "./files.ts";
import type { Towers } from "./towers.ts";
import { dot, mean, softmax, sum, unit, type Vector } from "./vectors.ts";
import { VOCABULARY } from "./vocabulary.ts";

/** About what SigLIP multiplied cosines by in training. */
const LOGIT_SCALE = 100;

/** What the model makes of a photo. */
export type Look = {
  embedding: Vector;
  /** How it leans towards each term of the vocabulary: more of the food, less of the scene. */
  profile: Vector;
  /** That it shows food at all, and not an empty pan or the floor. */
  foodChance: number;
};

/** A photo that is being judged. `wordFit` is its cosine with the food word that fits it best. */
export type LiveLook = Look & { wordFit: number };

export type TermVectors = Record<keyof typeof VOCABULARY, Vector[]>;

export function lookOf(embedding: Vector, { foods, otherSights }: TermVectors): LiveLook {
  const fits = [...foods, ...otherSights].map((term) => dot(embedding, term));
  const usual = mean(fits);
  const chances = softmax(fits.map((fit) => fit * LOGIT_SCALE));
  return {
    embedding,
    profile: unit(Float32Array.from(fits, (fit) => fit - usual)),
    foodChance: sum(chances.slice(0, foods.length)),
    wordFit: Math.max(...fits.slice(0, foods.length)),
  };
}

export function termVectorsPath(folder: string): string {
  return modelPath(folder, `vocabulary-${MODEL_ID}.bin`);
}

export async function embedVocabulary({ embedText }: Towers): Promise<TermVectors> {
  return {
    foods: await Promise.all(VOCABULARY.foods.map(embedText)),
    otherSights: await Promise.all(VOCABULARY.otherSights.map(embedText)),
  };
}

/** Fetching the model saves these, which spares each start some seconds. */
export async function loadTermVectors(folder: string, towers: Towers): Promise<TermVectors> {
  const path = termVectorsPath(folder);
  return existsSync(path) ? deserialize(await readFile(path)) : embedVocabulary(towers);
}
