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
export function createJobRunner(jobs: Job[], log: Logger): JobRunner {
  const lanes = jobs.map((job) => ({ job, lane: new PQueue({ concurrency: 1 }) }));
  let timers: ReturnType<typeof setInterval>[] = [];

  function tick(job: Job, lane: PQueue): void {
    if (lane.pending > 0) return;
    lane
      .add(() => job.run())
      .catch((error: Error) => log.error({ job: job.name, stack: error.stack }, "A job failed"));
  }

  return {
    start() {
      timers = lanes.map(({ job, lane }) => setInterval(() => tick(job, lane), job.everyMs));
    },
    async runDue() {
      for (const { job, lane } of lanes) await lane.add(() => job.run());
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(lanes.map(({ lane }) => lane.onIdle()));
    },
  };
}
