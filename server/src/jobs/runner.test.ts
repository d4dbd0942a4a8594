import { pino } from "pino";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createJobRunner } from "./runner.ts";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function started(...runs) {
  const messages = [];
  const log = pino({}, { write: (line) => messages.push(JSON.parse(line).msg) });
  const runner = createJobRunner(
    runs.map((run) => ({ name: "job", everyMs: 1000, run })),
    log,
  );
  runner.start();
  return { runner, messages };
}

test("a slow job neither overlaps itself nor holds up another, and a stop waits for it", async () => {
  const slow = vi.fn(() => new Promise((done) => setTimeout(done, 10_000)));
  const quick = vi.fn(async () => {});
  const { runner } = started(slow, quick);
  await vi.advanceTimersByTimeAsync(3500);

  const stopped = vi.fn();
  runner.stop().then(stopped);
  await vi.advanceTimersByTimeAsync(6000);
  expect(stopped).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);

  expect([slow, quick, stopped].map(({ mock }) => mock.calls.length)).toEqual([1, 4, 1]);
});

test("a job that keeps failing is logged once, and again when it recovers", async () => {
  let failuresLeft = 3;
  const { messages } = started(async () => {
    if (failuresLeft-- > 0) throw new Error("The database is away");
  });

  await vi.advanceTimersByTimeAsync(5000);

  expect(messages).toEqual(["A job failed", "A job works again"]);
});
