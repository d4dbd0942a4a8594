import { createRecognizer, type Recognizer, type RecognizerParts } from "./recognizer.ts";
import { takeShot, type Shot, type ShotParts, type TakePicture } from "./shot.ts";

export type { Recognition, Suggestion } from "./recognizer.ts";
export type { Shot, Subject } from "./shot.ts";

export type CaptureService = Recognizer & { take(takePicture: TakePicture): Promise<Shot> };

export function createCapture(parts: ShotParts & RecognizerParts): CaptureService {
  return { ...createRecognizer(parts), take: (takePicture) => takeShot(parts, takePicture) };
}
