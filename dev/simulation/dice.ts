import assert from "node:assert/strict";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

export type Dice = {
  random(): number;
  chance(probability: number): boolean;
  /** A whole number, both ends included. */
  between(least: number, most: number): number;
  pick<Thing>(things: readonly Thing[]): Thing;
  /** A key, as likely as its weight. */
  weighted<Key extends string>(weights: Record<Key, number>): Key;
};

export function createDice(seed: number): Dice {
  const generator = mersenne(seed);
  const random = () => uniformFloat64(generator);
  const between = (least: number, most: number) =>
    least + Math.floor(random() * (most - least + 1));

  function pick<Thing>(things: readonly Thing[]): Thing {
    const thing = things[between(0, things.length - 1)];
    assert(thing !== undefined, "There is nothing to pick from");
    return thing;
  }

  return {
    random,
    between,
    pick,
    chance: (probability) => random() < probability,
    weighted: <Key extends string>(weights: Record<Key, number>) =>
      pick((Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key))),
  };
}
