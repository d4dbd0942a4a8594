import { hash, randomBytes, randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import type { Photos, Picture } from "@holdline/app/src/platform/photos.ts";
import sharp from "sharp";

const SIDE = 8;
const BLANK_JPEG = await sharp({
  create: { width: SIDE, height: SIDE, channels: 3, background: "tan" },
})
  .jpeg()
  .toBuffer();

/** The same picture as new bytes, since the log takes no photo twice: it gains a random comment. */
export function uniqueJpeg(jpeg: Buffer = BLANK_JPEG): Buffer {
  const comment = Buffer.concat([Buffer.of(0xff, 0xfe, 0, 18), randomBytes(16)]);
  return Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)]);
}

export type NodePhotos = Photos & {
  /** Puts these bytes, or a tiny new JPEG, where a camera would. Only a stated size gets shrunk. */
  takePicture(bytes?: Buffer, size?: Omit<Picture, "uri">): Picture;
};

/** Files are read and written at once, so that a simulation's order never depends on the disk. */
export function createPhotos(container: () => string, isDiskFull: () => boolean): NodePhotos {
  const folder = () => join(container(), "documents", "photos");
  const pathOf = (key: string) => join(folder(), key);
  const keptUri = (key: string) => (existsSync(pathOf(key)) ? pathOf(key) : null);
  const blobOf = (path: string) => new Blob([readFileSync(path)], { type: "image/jpeg" });

  function write(path: string, bytes: Buffer): string {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
    return path;
  }

  function takePicture(bytes = uniqueJpeg(), size = { width: SIDE, height: SIDE }): Picture {
    return { uri: write(join(container(), "cache", randomUUID()), bytes), ...size };
  }

  return {
    takePicture,
    async shrink(picture, { longSide, quality }) {
      if (Math.max(picture.width, picture.height) <= longSide) return picture;
      const { data, info } = await sharp(picture.uri)
        .resize(longSide, longSide, { fit: "inside" })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
      return takePicture(data, { width: info.width, height: info.height });
    },
    asUpload: async ({ uri }) => blobOf(uri),
    async keep({ uri }) {
      if (isDiskFull()) throw new Error("ENOSPC: no space left on device");
      const bytes = readFileSync(uri);
      const key = hash("sha256", bytes);
      write(pathOf(key), bytes);
      return key;
    },
    keptUpload: async (key) => (keptUri(key) ? blobOf(pathOf(key)) : null),
    keptUri: async (key) => keptUri(key),
    keptKeys: async () => (existsSync(folder()) ? readdirSync(folder()) : []),
    remove: async (key) => rmSync(pathOf(key), { force: true }),
    forgetDownloads: async () => true,
  };
}
