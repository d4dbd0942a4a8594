import { fork } from "node:child_process";
import { once } from "node:events";
import { extname, join } from "node:path";
import type { AnswerTo, Task } from "./recognitionWorker.ts";

const HUNG_AFTER_MS = { loading: 120_000, working: 30_000 };
const LAST_WORDS_LENGTH = 2000;

// The worker lies beside this file in the source, and beside the bundle in a build.
const extension = extname(import.meta.filename);
const WORKER_PATH = join(import.meta.dirname, `recognitionWorker${extension}`);
const LOADER = extension === ".ts" ? ["--import", "tsx"] : [];

export type WorkerProcess = {
  pid: number | undefined;
  /** Rejects if it ends before the model has loaded. */
  ready: Promise<unknown>;
  ended: AbortSignal;
  /** One task at a time. Rejects if it ends first. */
  ask<T extends Task>(task: T): Promise<AnswerTo<T>>;
  kill(): void;
};

/** A process and not a thread: a fault in the native runtime would take a thread's server with it. */
export function startWorker(modelFolder: string): WorkerProcess {
  const child = fork(WORKER_PATH, [modelFolder], {
    execArgv: LOADER,
    serialization: "advanced",
    stdio: ["ignore", "ignore", "pipe", "ipc"],
  });
  const life = new AbortController();
  child.on("error", (error) => life.abort(error.message));
  let lastWords = "";
  child.stderr?.on("data", (text) => (lastWords = `${lastWords}${text}`.slice(-LAST_WORDS_LENGTH)));
  child.on("close", (code, signal) => life.abort(`Ended with ${signal ?? code}. ${lastWords}`));

  const kill = () => void child.kill("SIGKILL");
  const nextMessage = (withinMs: number) => {
    const watchdog = setTimeout(kill, withinMs);
    return once(child, "message", { signal: life.signal }).finally(() => clearTimeout(watchdog));
  };
  const ready = nextMessage(HUNG_AFTER_MS.loading);

  return {
    pid: child.pid,
    ready,
    ended: life.signal,
    async ask(task) {
      await ready;
      child.send(task);
      const [answer] = await nextMessage(HUNG_AFTER_MS.working);
      return answer;
    },
    kill,
  };
}
