import { SECOND_MS, type Clock } from "@holdline/core";
import type { Cancel, System } from "#platform/system.ts";
import { createTimer } from "../timer.ts";
import type { Device } from "./device.ts";
import { createFreshnessCheck } from "./freshness.ts";
import { GATT } from "./gatt.ts";
import { parseBattery, type Parsed, type Sample } from "./packets.ts";
import { ThermometerError, type Measurement, type ThermometerState } from "./state.ts";

/** Under the five seconds that may lie between a photo and its temperature. */
const ANSWER_WITHIN_MS = 4 * SECOND_MS;
const ASK_AGAIN_MS = SECOND_MS;
const LIVE_FOR_MS = 5 * SECOND_MS;
const PRESS_HELD_MS = 2 * SECOND_MS;
const BAD_SAMPLES_TO_FAULT = 5;

export type Link = { measure(): Promise<Measurement>; close(): Promise<void> };

type LinkParts = {
  device: Device;
  system: Pick<System, "now" | "after">;
  clock: Clock;
  onChange(change: Partial<ThermometerState>): void;
  onButton(): void;
  onLost(): void;
};

type Waiter = { resolve(measurement: Measurement): void; reject(error: Error): void };

/** Listens to one connection, and lets through only what was measured just now. */
export function openLink({ device, system, clock, onChange, onButton, onLost }: LinkParts): Link {
  const { connection, profile, serial, intervalMs } = device;
  const now = (): number => system.now();
  const isFresh = createFreshnessCheck(now);
  const waiters: Waiter[] = [];
  let pressed: Measurement | null = null;
  let badSamples = 0;
  let open = true;

  const timers = {
    live: createTimer(system, () => onChange({ liveF: null })),
    press: createTimer(system, forgetPress),
    askAgain: createTimer(system, ask),
    answer: createTimer(system, () => {
      markFaulty();
      settle(({ reject }) => reject(new ThermometerError("no_reading")));
    }),
    stream: createTimer(system, markFaulty),
  };

  function forgetPress(): void {
    pressed = null;
  }

  function markFaulty(): void {
    onChange({ status: "disconnected", faulty: true, liveF: null });
  }

  function markWorking(): void {
    badSamples = 0;
    onChange({ status: "connected", faulty: false });
    if (intervalMs > 0) timers.stream.restart(2 * intervalMs + ANSWER_WITHIN_MS);
  }

  function show(liveF: number): void {
    onChange({ liveF });
    timers.live.restart(LIVE_FOR_MS);
  }

  function ask(): void {
    timers.askAgain.restart(ASK_AGAIN_MS);
    profile.requestSample(connection).catch(lose);
  }

  function settle(answer: (waiter: Waiter) => void): void {
    timers.askAgain.cancel();
    timers.answer.cancel();
    waiters.splice(0).forEach(answer);
  }

  function receive(sample: Parsed<Sample>, byButton: boolean): void {
    if (!sample.ok || !isFresh(sample.value.stampMs)) {
      if (!sample.ok) onChange({ liveF: null });
      if (++badSamples >= BAD_SAMPLES_TO_FAULT) markFaulty();
      return;
    }
    const measurement = { tempF: sample.value.tempF, at: clock.now(), serial };
    markWorking();
    show(measurement.tempF);
    if (waiters.length > 0) {
      settle(({ resolve }) => resolve(measurement));
    } else if (byButton) {
      pressed = measurement;
      timers.press.restart(PRESS_HELD_MS);
      onButton();
    }
  }

  function measure(): Promise<Measurement> {
    const held = pressed;
    forgetPress();
    if (held) return Promise.resolve(held);
    return new Promise((resolve, reject) => {
      if (waiters.push({ resolve, reject }) > 1) return;
      timers.answer.restart(ANSWER_WITHIN_MS);
      ask();
    });
  }

  async function close(): Promise<void> {
    open = false;
    subscriptions.forEach((cancel) => cancel());
    Object.values(timers).forEach((timer) => timer.cancel());
    settle(({ reject }) => reject(new ThermometerError("disconnected")));
    await connection.disconnect();
  }

  function lose(): void {
    if (open) onLost();
  }

  function receiveBattery(bytes: Uint8Array): void {
    const battery = parseBattery(bytes);
    if (battery.ok) onChange({ battery: battery.value });
  }

  onChange({ battery: device.battery });
  markWorking();
  const subscriptions: Cancel[] = [
    connection.onDisconnect(lose),
    ...profile.listen(
      { connection, streams: intervalMs > 0, now },
      { sample: receive, preview: show, shutdown: lose },
    ),
    ...(connection.has(GATT.battery) ? [connection.subscribe(GATT.battery, receiveBattery)] : []),
  ];

  return { measure, close };
}
