import PQueue from "p-queue";
import type { Logger } from "pino";
import type { Job } from "#features/feature.ts";

export type JobRunner = {
  start(): void;
  /** Runs each job once, in order, and rejects if one fails. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
};

/** Each job has its own lane, so a slow one delays no other and never overlaps itself. */
function createLane(job: Job, log: Logger): JobRunner {
  const turns = new PQueue({ concurrency: 1 });
  const runDue = async () => void (await turns.add(() => job.run()));
  let timer: ReturnType<typeof setInterval> | undefined;
  let lastFailure: string | undefined;

  async function tick(): Promise<void> {
    if (turns.pending > 0) return;
    try {
      await runDue();
      if (lastFailure) log.info({ job: job.name }, "A job works again");
      lastFailure = undefined;
    } catch (error) {
      // Some jobs run several times a second, and would flood the log while the database is away.
      if (String(error) !== lastFailure)
        log.error({ job: job.name, stack: (error as Error).stack }, "A job failed");
      lastFailure = String(error);
    }
  }

  return {
    start() {
      timer = setInterval(tick, job.everyMs);
      tick();
    },
    runDue,
    stop() {
      clearInterval(timer);
      return turns.onIdle();
    },
  };
}

export function createJobRunner(jobs: Job[], log: Logger): JobRunner {
  const lanes = jobs.map((job) => createLane(job, log));
  return {
    start: () => lanes.forEach((lane) => lane.start()),
    async runDue() {
      for (const lane of lanes) await lane.runDue();
    },
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
    },
  };
}
