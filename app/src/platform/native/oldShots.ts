import { DAY_MS, MINUTE_MS } from "@holdline/core";
import { Directory, File, Paths } from "expo-file-system";

/** Where expo-camera and expo-image-manipulator write each picture. Neither ever deletes one. */
const FOLDERS = ["Camera", "ImageManipulator"];
const AFTER_LAUNCH_MS = MINUTE_MS;
const EVERY_MS = DAY_MS / 4;

async function clear(name: string): Promise<void> {
  for (const entry of new Directory(Paths.cache, name).list()) {
    if (entry instanceof File && Date.now() - (entry.lastModified ?? 0) > DAY_MS) entry.delete();
  }
}

/** The system empties the cache only once the disk is nearly full. Queued photos are elsewhere. */
export function keepClearingOldShots(waitMs: number = AFTER_LAUNCH_MS): void {
  setTimeout(() => {
    // A folder is missing until its first picture.
    void Promise.allSettled(FOLDERS.map(clear));
    keepClearingOldShots(EVERY_MS);
  }, waitMs);
}
