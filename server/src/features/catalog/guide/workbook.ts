import { execFile, type ExecFileException } from "node:child_process";
import { extname, join } from "node:path";
import { promisify } from "node:util";
import { SECOND_MS } from "@holdline/core";
import PQueue from "p-queue";
import { ApiError } from "#http/ApiError.ts";
import type { Table } from "./header.ts";
import type { WorkbookAnswer } from "./workbookWorker.ts";

const WORKER = join(import.meta.dirname, `workbookWorker${extname(import.meta.filename)}`);
const NODE_OPTIONS = [
  "--max-old-space-size=256",
  ...(WORKER.endsWith(".ts") ? ["--import", "tsx"] : []),
];
const LIMITS = { timeout: 20 * SECOND_MS, maxBuffer: 32 * 1024 * 1024 };

const turns = new PQueue({ concurrency: 2 });

async function askWorker(bytes: Buffer): Promise<WorkbookAnswer> {
  const running = promisify(execFile)(process.execPath, [...NODE_OPTIONS, WORKER], LIMITS);
  // A worker that ends early breaks the pipe, and its exit says why.
  running.child.stdin?.on("error", () => {}).end(bytes);
  try {
    return JSON.parse((await running).stdout);
  } catch (error) {
    const { signal, code } = error as ExecFileException;
    if (signal || code === "ERR_CHILD_PROCESS_STDIO_MAXBUFFER") return "guide_too_large";
    throw error;
  }
}

/**
 * Every sheet of an XLSX file, read in a process with limits on its memory and time. The reader
 * fills in empty cells, so one value in a sheet's far corner is enough to exhaust a heap.
 */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  const answer = await turns.add(() => askWorker(bytes));
  if (typeof answer === "string") throw new ApiError(answer);
  return answer;
}
