import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { JpegSize, Picture } from "../photos.ts";

export async function shrink(picture: Picture, { longSide, quality }: JpegSize): Promise<Picture> {
  const context = ImageManipulator.manipulate(picture.uri);
  if (Math.max(picture.width, picture.height) > longSide) {
    context.resize(picture.width > picture.height ? { width: longSide } : { height: longSide });
  }
  // Each holds a decoded bitmap, too large to leave to the garbage collector.
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return { uri, width, height };
}
