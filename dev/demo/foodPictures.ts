// The food is drawn with Noto Emoji by Google (Apache 2.0). The set is large, so the browser gets
// these pictures from the dev server and imports only demoFoods.ts.
import { icons } from "@iconify-json/noto";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { EMPTY_PAN, type DemoFood, type PictureId } from "./demoFoods.ts";

const ICON_SIZE = 128;
const COLUMNS = 4;
const ROWS = 3;

const STEEL_PAN = `
  <linearGradient id="rim" x2="1" y2="1">
    <stop stop-color="#eef1f3"/><stop offset=".45" stop-color="#b4bbc0"/>
    <stop offset=".6" stop-color="#e2e6e9"/><stop offset="1" stop-color="#a3abb1"/>
  </linearGradient>
  <linearGradient id="wall" x2="0" y2="1">
    <stop stop-color="#687076"/><stop offset="1" stop-color="#c3c9cd"/>
  </linearGradient>
  <radialGradient id="base" cx=".4" cy=".4" r=".8">
    <stop stop-color="#d5dadd"/><stop offset="1" stop-color="#8f979d"/>
  </radialGradient>
  <rect width="640" height="480" fill="#3d4347"/>
  <rect x="14" y="14" width="612" height="452" rx="34" fill="url(#rim)"/>
  <rect x="40" y="40" width="560" height="400" rx="30" fill="url(#wall)"/>
  <rect x="66" y="72" width="508" height="346" rx="34" fill="url(#base)"/>`;

/** A steel pan seen from above, as a 640 by 480 SVG. Each seed heaps the food differently. */
export function foodPicture(id: PictureId, seed = 0): string {
  const food = id === EMPTY_PAN ? "" : heap(id, seed);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 640 480">${STEEL_PAN}${food}</svg>`;
}

function heap(id: DemoFood["id"], seed: number): string {
  const generator = mersenne(seed);
  const jitter = (reach: number) => Math.round((uniformFloat64(generator) * 2 - 1) * reach);

  const pieces = Array.from({ length: COLUMNS * ROWS }, (_, place) => {
    const x = 137 + (place % COLUMNS) * 122 + jitter(16);
    const y = 132 + Math.floor(place / COLUMNS) * 110 + jitter(14);
    const pose = `translate(${x} ${y}) rotate(${jitter(28)}) scale(${(112 + jitter(10)) / 100})`;
    return `<use href="#piece" x="${-ICON_SIZE / 2}" y="${-ICON_SIZE / 2}" transform="${pose}"/>`;
  });
  return `<defs><g id="piece">${icons.icons[id]?.body}</g></defs>${pieces.join("")}`;
}
