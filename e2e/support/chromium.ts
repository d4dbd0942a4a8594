import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const onPath = PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const found = CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!found) throw new Error("Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}
