import { createHash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";

export type Download = {
  url: string;
  path: string;
  sha256: string;
  onProgress(receivedBytes: number, totalBytes: number): void;
};

export async function isIntact(path: string, sha256: string): Promise<boolean> {
  if (!existsSync(path)) return false;
  const checksum = createHash("sha256");
  await pipeline(createReadStream(path), checksum);
  return checksum.digest("hex") === sha256;
}

/** The file appears at `path` only once `write` has finished a draft of it. */
export async function writeWhole(
  path: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${path}.${process.pid}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await write(draft);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

export async function download({ url, path, sha256, onProgress }: Download): Promise<void> {
  const { ok, status, headers, body } = await fetch(url);
  if (!ok || !body) throw new Error(`${url} answered ${status}`);

  async function* counted(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    let received = 0;
    for await (const chunk of chunks) {
      received += chunk.length;
      onProgress(received, Math.max(received, Number(headers.get("content-length"))));
      yield chunk;
    }
  }

  await writeWhole(path, async (draft) => {
    await writeFile(draft, counted(body));
    if (!(await isIntact(draft, sha256))) throw new Error(`${url} has the wrong checksum`);
  });
}
