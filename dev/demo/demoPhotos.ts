import sharp from "sharp";
import { DEMO_FOODS } from "./demoFoods.ts";
import { foodPicture } from "./foodPictures.ts";

const MARGIN = 40;
const SHOT = { width: 640 - MARGIN, height: 480 - MARGIN };

/** Gives a function that photographs a demo food, framed anew each time so that no two are alike. */
export async function demoCamera(): Promise<(foodName: string) => Promise<Blob>> {
  const draw = async ({ id, name }: (typeof DEMO_FOODS)[number]) =>
    [
      name,
      await sharp(Buffer.from(foodPicture(id, 1)))
        .jpeg({ quality: 95 })
        .toBuffer(),
    ] as const;
  const pans = new Map<string, Buffer>(await Promise.all(DEMO_FOODS.map(draw)));
  let shots = 0;

  return async (foodName) => {
    shots += 1;
    const frame = { ...SHOT, left: shots % MARGIN, top: Math.floor(shots / MARGIN) };
    const jpeg = await sharp(pans.get(foodName)).extract(frame).jpeg().toBuffer();
    return new Blob([new Uint8Array(jpeg)], { type: "image/jpeg" });
  };
}
