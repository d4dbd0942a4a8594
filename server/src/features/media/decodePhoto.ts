import sharp, { type Sharp } from "sharp";
import { ApiError } from "#http/ApiError.ts";

export const MAX_PHOTO_PIXELS = 52_000_000;

// Uploads never reach the parsers of formats that no camera of ours produces.
sharp.block({
  operation: ["Tiff", "Heif", "Nsgif", "Vips"].map((format) => `VipsForeignLoad${format}`),
});

const FORMATS = ["jpeg", "png", "webp"];

function notAnImage(): never {
  throw new ApiError("not_an_image");
}

/**
 * Opens an uploaded picture, upright, and hands it to `read`. Anything that isn't a whole JPEG,
 * PNG or WebP of a sane size is refused as the client's fault.
 */
export async function decodePhoto<Result>(
  bytes: Buffer,
  read: (image: Sharp, contentType: string) => Promise<Result>,
): Promise<Result> {
  if (bytes.length === 0) notAnImage();
  // The size is checked below, from the header, to tell that refusal from the others.
  const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > MAX_PHOTO_PIXELS)
    throw new ApiError("too_many_pixels", { details: { maxPixels: MAX_PHOTO_PIXELS } });
  return read(image, `image/${format}`).catch(notAnImage);
}
