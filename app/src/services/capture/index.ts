import type { Picture } from "#platform/photos.ts";
import { createRecognizer, type Recognizer, type RecognizerParts } from "./recognizer.ts";
import { takeShot, type Shot, type ShotParts } from "./shot.ts";

export type { Recognition, Suggestion } from "./recognizer.ts";
export type { Shot, Subject } from "./shot.ts";

export type CaptureService = Recognizer & {
  /** Takes the temperature while the camera is still taking this picture. */
  take(picture: Promise<Picture>): Promise<Shot>;
};

export function createCapture(parts: ShotParts & RecognizerParts): CaptureService {
  return { ...createRecognizer(parts), take: (picture) => takeShot(parts, picture) };
}
