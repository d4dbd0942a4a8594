import { hash } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { download } from "./download.ts";

async function downloadFrom(answer) {
  const hub = createServer((_request, response) => answer(response)).listen(0, "127.0.0.1");
  await once(hub, "listening");
  const folder = await mkdtemp(join(tmpdir(), "holdline-"));
  onTestFinished(() => {
    hub.close().closeAllConnections();
    return rm(folder, { recursive: true });
  });

  const path = join(folder, "model.bin");
  const progress = [];
  const done = download({
    url: `http://127.0.0.1:${hub.address().port}/model.bin`,
    path,
    sha256: hash("sha256", "weights"),
    onProgress: (...bytes) => progress.push(bytes),
  });
  return { done, folder, path, progress };
}

test("saves a file whose checksum is right, and reports progress", async () => {
  const { done, path, progress } = await downloadFrom((response) => response.end("weights"));
  await done;

  expect(await readFile(path, "utf8")).toBe("weights");
  expect(progress.at(-1)).toEqual([7, 7]);
});

test.for([
  ["wrong checksum", (response) => response.end("tampered")],
  ["answered 403", (response) => response.writeHead(403).end()],
  [
    "terminated",
    (response) =>
      response.writeHead(200, { "content-length": 7 }).write("wei", () => response.socket.end()),
  ],
])("leaves nothing behind on: %s", async ([message, answer]) => {
  const { done, folder } = await downloadFrom(answer);

  await expect(done).rejects.toThrow(message);
  expect(await readdir(folder)).toEqual([]);
});
