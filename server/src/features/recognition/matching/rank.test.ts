import { MIN_CONFIDENCE, MINUTE_MS } from "@holdline/core";
import { describe, expect, test } from "vitest";
import { sum, unit } from "../model/vectors.ts";
import { appearanceOf, credible } from "./appearance.ts";
import { checkPhoto } from "./checkPhoto.ts";
import { rank } from "./rank.ts";

// A made-up space: one axis for the pan that is in every photo, one a food, and one a view.
const [PAN, FOODS, VIEWS, SIZE] = [0, 1, 50, 100];

function vector(parts) {
  return unit(Float32Array.from({ length: SIZE }, (_, axis) => parts[axis] ?? 0));
}

const nameOf = (written, food = written) => ({ written: vector(written), food: vector(food) });
const lookAt = (embedding) => ({ embedding, profile: embedding, foodChance: 1, wordFit: 0.11 });

function photoOf(food, view, more = {}) {
  const embedding = vector({ [PAN]: 1, [FOODS + food]: 0.7, [VIEWS + view]: 0.3 });
  return { ...lookAt(embedding), takenMs: view * 60 * MINUTE_MS, ...more };
}

const photosOf = (food, count, more) =>
  Array.from({ length: count }, (_, view) => photoOf(food, view + 1, more));
const knownBy = (examples) => ({
  name: nameOf({ [SIZE - 1]: 1 }),
  appearance: appearanceOf(credible(examples)),
});

test.for([1, 2, 40])(
  "among %i products, a known food is offered and a stranger in the same pan is not",
  (count) => {
    const area = Array.from({ length: count }, (_, food) => knownBy(photosOf(food, 6)));
    const ranking = rank(photoOf(count - 1, 0), area);

    expect(ranking[0].product).toBe(area.at(-1));
    expect(ranking[0].confidence).toBeGreaterThan(MIN_CONFIDENCE);
    expect(sum(ranking.map(({ confidence }) => confidence))).toBeLessThanOrEqual(1);
    expect(rank(photoOf(45, 0), area)[0].confidence).toBeLessThan(0.1);
  },
);

test("in a scene unlike all the examples, a product is still known by its name", () => {
  const NEW_PAN = SIZE - 2;
  const area = [0, 1].map((food) => ({
    ...knownBy(photosOf(food, 6)),
    name: nameOf({ [FOODS + food]: 0.6, [SIZE - 1]: 1 }),
  }));
  const bestFor = (food) => {
    const embedding = vector({ [NEW_PAN]: 1, [FOODS + food]: 0.2 });
    return rank(lookAt(embedding), area)[0];
  };

  expect(bestFor(1).product).toBe(area[1]);
  expect(bestFor(1).confidence).toBeGreaterThan(MIN_CONFIDENCE);
  expect(bestFor(45).confidence).toBeLessThan(0.1);
});

describe("a name that fits a photo poorly", () => {
  const photo = lookAt(vector({ [FOODS]: 1 }));
  const fitting = (fit) => ({ [FOODS]: fit, [SIZE - 1]: 1 });
  const named = (...fits) => ({ name: nameOf(...fits.map(fitting)), appearance: null });
  const offered = (look, area) =>
    rank(look, area).find(({ confidence }) => confidence >= MIN_CONFIDENCE)?.product;

  test("is offered if it fits without its amount, but not before a name that fits as written", () => {
    const [slices, whole] = [named(0.07, 0.11), named(0.11)];

    expect(offered(photo, [named(0.07)])).toBeUndefined();
    expect(offered(photo, [slices])).toBe(slices);
    expect(offered(photo, [slices, whole])).toBe(whole);
  });

  test("is offered if no word fits better, unless no word fits at all", () => {
    expect(offered(photo, [named(0.085)])).toBeUndefined();
    expect(offered({ ...photo, wordFit: 0.085 }, [named(0.085)])).toBeDefined();
    expect(offered({ ...photo, wordFit: 0.05 }, [named(0.05)])).toBeUndefined();
  });
});

test("one example in ten that differs is ignored, but a second way of serving is not", () => {
  const usual = photosOf(0, 9);

  expect(new Set(credible([photoOf(1, 0), ...usual]))).toEqual(new Set(usual));
  expect(credible([...photosOf(1, 4), ...usual])).toHaveLength(13);
});

test("five quick shots of one pan count as one view", () => {
  const burst = appearanceOf(photosOf(0, 5, { takenMs: 0 }));

  expect(burst.views).toBeCloseTo(1);
  expect(burst.usualGap).toBe(appearanceOf(photosOf(0, 1)).usualGap);
  expect(appearanceOf(photosOf(0, 5)).views).toBe(5);
});

test("a product that doesn't look like food is recognized once it has been taught", () => {
  const sealed = { foodChance: 0.02 };
  const [taught, untaught] = [knownBy(photosOf(0, 5, sealed)), knownBy([])];
  const tub = photoOf(0, 0, sealed);

  expect(checkPhoto(tub, untaught, [untaught])).toBe("no_food");
  expect(checkPhoto(tub, taught, [taught])).toBe("plausible");
  expect(rank(tub, [taught])[0].confidence).toBeGreaterThan(MIN_CONFIDENCE);
});
