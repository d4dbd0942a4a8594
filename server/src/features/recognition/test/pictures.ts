import { foodPicture } from "@holdline/dev/demo/foodPictures.ts";
import sharp from "sharp";

export const picture = (id, seed = 0) => sharp(Buffer.from(foodPicture(id, seed)));
export const asFile = async (image) => new Blob([await image.toBuffer()]);
export const photo = (id, seed) => asFile(picture(id, seed).jpeg());
