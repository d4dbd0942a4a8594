import { setImmediate } from "node:timers/promises";
import type { System } from "@holdline/app/src/platform/system.ts";
import { toInstant, type Clock, type Instant } from "@holdline/core";
import type { MovableClock } from "../server/clock.ts";

/** True time, which a phone's own clock may get wrong. */
export type Time = Pick<System, "now" | "after">;

/** Real timers, and whatever time the clock shows. */
export function realTime(clock: Clock): Time {
  return {
    now: () => Date.parse(clock.now()),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  };
}

export type VirtualTime = Time & {
  /** The same time, to hand to a dev server. */
  clock: MovableClock;
  /** Moves on to the next timer and runs it. With none due by `limitMs`, moves there and gives false. */
  step(limitMs: number): boolean;
  /** Moves on without running timers, as if the phones slept. */
  skip(ms: number): void;
  /** Runs the timers on the way. It doesn't wait for real requests, which may therefore time out. */
  advance(ms: number): Promise<void>;
};

/** Stands still until it is moved. */
export function virtualTime(start: Instant): VirtualTime {
  const timers = new Set<{ dueMs: number; run(): void }>();
  let nowMs = Date.parse(start);

  function step(limitMs: number): boolean {
    const [next] = [...timers].sort((one, other) => one.dueMs - other.dueMs);
    nowMs = Math.max(nowMs, Math.min(next?.dueMs ?? limitMs, limitMs));
    if (!next || next.dueMs > limitMs) return false;
    timers.delete(next);
    next.run();
    return true;
  }

  return {
    now: () => nowMs,
    after(ms, run) {
      const timer = { dueMs: nowMs + Math.ceil(ms), run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    clock: { now: () => toInstant(nowMs), set: (now) => (nowMs = Date.parse(now)) },
    step,
    skip: (ms) => (nowMs += ms),
    async advance(ms) {
      const limitMs = nowMs + ms;
      do await setImmediate();
      while (step(limitMs));
    },
  };
}
