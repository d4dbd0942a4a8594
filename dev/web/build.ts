import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { ROOT, runExpo } from "./expo.ts";

export const WEB_BUILD = path.join(ROOT, "dev/dist");

const SOURCE_FOLDERS = [
  "app/src",
  "core/src",
  "dev/bluetooth",
  "dev/browser",
  "dev/notifications",
  "dev/push",
  "dev/web",
];
const SOURCE_FILES = ["package-lock.json", "dev/app.json", "dev/index.tsx", "dev/metro.config.cjs"];

async function fingerprint(): Promise<string> {
  const files = SOURCE_FILES.map((file) => path.join(ROOT, file));
  for (const folder of SOURCE_FOLDERS) {
    const entries = await readdir(path.join(ROOT, folder), {
      recursive: true,
      withFileTypes: true,
    });
    const sources = entries.filter((entry) => entry.isFile() && !entry.name.includes(".test."));
    files.push(...sources.map(({ parentPath, name }) => path.join(parentPath, name)));
  }
  const hash = createHash("sha256");
  for (const file of files.sort()) hash.update(file).update(await readFile(file));
  return hash.digest("hex");
}

/** Exports the app for the browser, unless the last export was made from these same sources. */
export async function ensureWebBuild(): Promise<void> {
  const stamp = path.join(WEB_BUILD, `${await fingerprint()}.built`);
  if (existsSync(stamp)) return;
  await runExpo("dev", [
    ...["export", "--platform", "web", "--no-minify", "--output-dir", WEB_BUILD],
    // Metro would leave half the cores idle, and everything is waiting for this.
    ...["--max-workers", String(availableParallelism())],
  ]);
  await writeFile(stamp, "");
}
