import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";
import { MINUTE_MS } from "@holdline/core";
import type { VirtualTime } from "../node/index.ts";

const PATIENCE_MS = 10 * MINUTE_MS;

/**
 * Real I/O happens one piece at a time, while virtual time stands still and every phone is idle.
 * Nothing else in a phone waits on the machine, so a seed decides the whole order of events.
 */
export type Scheduler = {
  later(ms: number, io: () => Promise<unknown>): void;
  /** Stops early once `done`. */
  runFor(ms: number, done?: () => boolean): Promise<void>;
  runUntil<Result>(work: Promise<Result>): Promise<Result>;
};

export function createScheduler(time: VirtualTime): Scheduler {
  const ready: (() => Promise<unknown>)[] = [];

  async function runFor(ms: number, done: () => boolean = () => false): Promise<void> {
    const limitMs = time.now() + ms;
    do {
      await ready.shift()?.();
      await setImmediate();
    } while (ready.length > 0 || (!done() && time.step(limitMs)));
  }

  return {
    later: (ms, io) => void time.after(ms, () => ready.push(io)),
    runFor,
    async runUntil(work) {
      let settled = false;
      void Promise.allSettled([work]).then(() => (settled = true));
      await runFor(PATIENCE_MS, () => settled);
      assert(settled, "Something that a person was waiting for never finished");
      return work;
    },
  };
}
