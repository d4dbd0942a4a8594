import PQueue from "p-queue";
import type { Logger } from "pino";
import { decodePhoto } from "#features/media/decodePhoto.ts";
import { ApiError } from "#http/ApiError.ts";
import { hasModel } from "./model/files.ts";
import type { LiveLook } from "./model/look.ts";
import type { AnswerTo, Task } from "./model/recognitionWorker.ts";
import { IMAGE_SIDE } from "./model/siglip.ts";
import type { Pixels } from "./model/towers.ts";
import type { Vector } from "./model/vectors.ts";
import { startWorker, type WorkerProcess } from "./model/workerProcess.ts";

/** About as many as one slow core gets through before the phones stop waiting. */
export const MAX_LIVE_PHOTOS = 12;

const PRIORITY = { live: 2, name: 1, example: 0 };

/** The model, off the event loop and behind a queue. */
export type Encoder = {
  /** Settles once the model has loaded, or has failed to. */
  started: Promise<unknown>;
  /** For someone who is waiting: it goes first, or is refused at once. */
  lookNow(photo: Buffer, abandoned?: AbortSignal): Promise<LiveLook>;
  lookWhenIdle(photo: Buffer): Promise<LiveLook>;
  embedName(name: string): Promise<Vector>;
  close(): void;
};

/** The centre square, since that is where the thermometer points. */
export function pixelsOf(photo: Buffer): Promise<Pixels> {
  return decodePhoto(photo, (image) =>
    image
      .resize(IMAGE_SIDE, IMAGE_SIDE, { fit: "cover", kernel: "cubic" })
      .flatten({ background: "white" })
      .toColourspace("srgb")
      .raw()
      .toBuffer(),
  );
}

/** A server awaits this before it listens, or its first captures would outlast the phones' patience. */
export async function loadEncoder(modelFolder: string, log: Logger): Promise<Encoder | null> {
  if (!hasModel(modelFolder)) {
    log.warn(
      { modelFolder },
      "Food recognition is off: there are no weights. Run `npm run operator -- fetch-model`, then restart.",
    );
    return null;
  }
  const encoder = startEncoder(modelFolder, log);
  await encoder.started;
  return encoder;
}

/** Returns at once; the model loads in the background. */
export function startEncoder(modelFolder: string, log: Logger): Encoder {
  const queue = new PQueue({ concurrency: 1 });
  let livePhotos = 0;
  let closed = false;
  let worker = supervisedWorker();

  function supervisedWorker(): WorkerProcess {
    const started = startWorker(modelFolder);
    const reportEnd = (message: string) => log.error({ cause: started.ended.reason }, message);
    started.ready.then(
      () => {
        log.info({ workerPid: started.pid }, "Food recognition is ready");
        started.ended.addEventListener("abort", () => {
          if (closed) return;
          reportEnd("The recognition worker ended and is being replaced");
          worker = supervisedWorker();
        });
      },
      // One that can't start is tried again only when there is work, so that it doesn't spin.
      () =>
        closed ||
        reportEnd(
          "The recognition model did not load; `npm run operator -- fetch-model` repairs it",
        ),
    );
    return started;
  }

  function ask<T extends Task>(
    task: T,
    priority: number,
    abandoned?: AbortSignal,
  ): Promise<AnswerTo<T>> {
    async function run(): Promise<AnswerTo<T>> {
      if (closed || abandoned?.aborted) unavailable();
      if (worker.ended.aborted) worker = supervisedWorker();
      return worker.ask(task).catch(unavailable);
    }
    return queue.add(run, { priority });
  }

  return {
    started: Promise.allSettled([worker.ready]),
    async lookNow(photo, abandoned) {
      if (livePhotos >= MAX_LIVE_PHOTOS) throw new ApiError("recognition_busy");
      livePhotos++;
      try {
        return await ask(await pixelsOf(photo), PRIORITY.live, abandoned);
      } finally {
        livePhotos--;
      }
    },
    lookWhenIdle: async (photo) => ask(await pixelsOf(photo), PRIORITY.example),
    embedName: (name) => ask(name, PRIORITY.name),
    close() {
      closed = true;
      worker.kill();
    },
  };
}

function unavailable(): never {
  throw new ApiError("recognition_unavailable");
}
