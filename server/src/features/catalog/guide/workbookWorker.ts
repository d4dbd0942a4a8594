import { arrayBuffer } from "node:stream/consumers";
import { unzipSync } from "fflate";
import readWorkbook from "read-excel-file/universal";
import type { Table } from "./header.ts";

export type WorkbookAnswer = Table[] | "guide_too_large" | "guide_unreadable";

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

/** By the archive's directory, which can't gain by lying: the reader unpacks no more than it states. */
function unpackedBytes(archive: ArrayBuffer): number {
  let total = 0;
  unzipSync(new Uint8Array(archive), {
    filter({ size, originalSize }) {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

async function read(archive: ArrayBuffer): Promise<WorkbookAnswer> {
  if (unpackedBytes(archive) > MAX_UNPACKED_BYTES) return "guide_too_large";
  const sheets = await readWorkbook(archive);
  return sheets.map(({ data }) => data.map((row) => row.map((cell) => String(cell ?? ""))));
}

const answer = await read(await arrayBuffer(process.stdin)).catch(
  (): WorkbookAnswer => "guide_unreadable",
);
process.stdout.write(JSON.stringify(answer));
