import type { UploadPart } from "./network.ts";

export type Picture = { uri: string; width: number; height: number };
export type JpegSize = { longSide: number; quality: number };

/**
 * A kept photo is named by its key, the SHA-256 of its bytes in hex. The server names it the same
 * way, so a fact can cite its photo before the upload, and the answer proves that it arrived whole.
 */
export type Photos = {
  /** A temporary JPEG, never larger than the original. */
  shrink(picture: Picture, size: JpegSize): Promise<Picture>;
  asUpload(picture: Picture): Promise<UploadPart>;
  /** Copies a picture to where the system won't purge it and gives its key. Rejects on a full disk. */
  keep(picture: Picture): Promise<string>;
  /** Null when the file is gone. */
  keptUpload(key: string): Promise<UploadPart | null>;
  keptUri(key: string): Promise<string | null>;
  keptKeys(): Promise<string[]>;
  remove(key: string): Promise<void>;
  /** Empties the cache of the server's photos. False where it can't, as in Android's background. */
  forgetDownloads(): Promise<boolean>;
};
