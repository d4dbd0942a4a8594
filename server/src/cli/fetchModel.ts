import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { serialize } from "node:v8";
import { SingleBar } from "cli-progress";
import { download, isIntact, writeWhole } from "#features/recognition/model/download.ts";
import { MODEL_FILES, MODEL_REPOSITORY, modelPath } from "#features/recognition/model/files.ts";
import { embedVocabulary, termVectorsPath } from "#features/recognition/model/look.ts";
import { loadTowers } from "#features/recognition/model/towers.ts";

const megabytes = (bytes: number) => Math.ceil(bytes / 1e6);

/** Makes `folder` ready for a server, fetching only what is missing or damaged. */
export async function fetchModel(folder: string, hub = "https://huggingface.co"): Promise<void> {
  for (const [file, sha256] of Object.entries(MODEL_FILES)) {
    const path = modelPath(folder, file);
    if (await isIntact(path, sha256)) continue;

    const bar = new SingleBar({ format: `${file} [{bar}] {value}/{total} MB`, noTTYOutput: true });
    bar.start(0, 0);
    await download({
      url: `${hub}/${MODEL_REPOSITORY}/resolve/main/${file}`,
      path,
      sha256,
      onProgress(received, total) {
        bar.setTotal(megabytes(total));
        bar.update(megabytes(received));
      },
    }).finally(() => bar.stop());
  }

  if (!existsSync(termVectorsPath(folder))) {
    console.log("Embedding the food vocabulary…");
    const terms = await embedVocabulary(await loadTowers(folder));
    await writeWhole(termVectorsPath(folder), (draft) => writeFile(draft, serialize(terms)));
  }
  console.log(`The recognition model is ready in ${folder}`);
}
