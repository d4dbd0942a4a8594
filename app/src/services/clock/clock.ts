import {
  CLOCK_TOLERANCE_MS,
  clockEvidenceSchema,
  SECOND_MS,
  toInstant,
  type Clock,
  type ClockEvidence,
  type Instant,
} from "@holdline/core";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { TimeSample } from "#api/transport.ts";
import type { Database, Repositories } from "#db/database.ts";
import type { System } from "#platform/system.ts";
import { bestEffort } from "../oneAtATime.ts";

const KEY = "clock";
/** A smaller error is left alone, so that network jitter never makes the app's time run backwards. */
const SLACK_MS = SECOND_MS;

const memorySchema = clockEvidenceSchema.extend({ lastDeviceMs: z.number() });

/** The phone's clock plus the offset last learned from the server. */
export type AppClock = Clock & {
  store: StoreApi<{ offsetMs: number }>;
  toDeviceMs(instant: Instant): number;
  evidence(): ClockEvidence;
  learn(sample: TimeSample): void;
  /** Notes how late it has been, so that a clock set back while the app is closed still shows. */
  save(tables: Repositories): Promise<void>;
};

export async function createClock(system: Pick<System, "now">, db: Database): Promise<AppClock> {
  const remembered = await db.use(({ values }) => values.get(KEY, memorySchema));
  const store = createStore(() => ({ offsetMs: remembered?.offsetMs ?? 0 }));
  let ranBackMs = remembered?.ranBackMs ?? 0;
  let lastDeviceMs = remembered?.lastDeviceMs ?? 0;

  // A jump forward looks just like sleep, so only jumps back can be seen from here.
  function readDevice(): number {
    const deviceMs = system.now();
    ranBackMs += Math.max(0, Math.round(lastDeviceMs - deviceMs));
    lastDeviceMs = deviceMs;
    return deviceMs;
  }

  function evidence(): ClockEvidence {
    readDevice();
    return { ...store.getState(), ranBackMs };
  }

  function save({ values }: Repositories): Promise<void> {
    return values.set(KEY, { ...evidence(), lastDeviceMs });
  }

  function learn({ serverTime, sentMs, answeredMs }: TimeSample): void {
    const tripMs = answeredMs - sentMs;
    // The phone slept, or its clock was changed, while the request was out.
    if (tripMs < 0 || tripMs > CLOCK_TOLERANCE_MS) return;

    const before = evidence();
    const offsetMs = Math.round(Date.parse(serverTime) - sentMs - tripMs / 2);
    const moved = Math.abs(offsetMs - before.offsetMs) > tripMs / 2 + SLACK_MS;
    ranBackMs = 0;
    if (moved) store.setState({ offsetMs });
    if (moved || before.ranBackMs > 0) void bestEffort(db.use(save));
  }

  return {
    store,
    now: () => toInstant(readDevice() + store.getState().offsetMs),
    toDeviceMs: (instant) => Date.parse(instant) - store.getState().offsetMs,
    evidence,
    learn,
    save,
  };
}
