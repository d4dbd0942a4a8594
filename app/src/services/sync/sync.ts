import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from "@holdline/core";
import type { StoreApi } from "zustand/vanilla";
import { toAppError, type AppError } from "#api/AppError.ts";
import type { QueueItem } from "#db/schemas/queueItem.ts";
import type { ServicePlatform } from "#platform/index.ts";
import type { Cancel } from "#platform/system.ts";
import type { Auth } from "../auth/auth.ts";
import { backoffMs } from "../backoff.ts";
import { bestEffort, oneAtATime } from "../oneAtATime.ts";
import { createTimer } from "../timer.ts";
import { drainQueue } from "./drain.ts";
import { askAboutHeld } from "./held.ts";
import { pullChanges, type PullParts } from "./pull.ts";
import type { SyncStatus } from "./status.ts";

const RETRY = { firstMs: 2 * SECOND_MS, longestMs: MINUTE_MS };
const REFRESH_EVERY_MS = MINUTE_MS;
const PRUNE_EVERY_MS = 6 * HOUR_MS;

export type { QueueItem };

export type Sync = {
  store: StoreApi<SyncStatus>;
  /** Sends all that is unsent, parked items too. Never rejects: the outcome is the status. */
  drain(): Promise<void>;
  /** Sends a fact that has just been queued, without first waiting on parked ones. */
  sendNew(): void;
  pull(): Promise<void>;
  /** For a hint that something has changed on the server. */
  pullSoon(): void;
  /** Drains, then fetches the link, the memberships and the log. Never rejects. */
  catchUp(): Promise<void>;
  /** What is set aside, latest first, and then what is unsent, in order: at most `limit` of each. */
  items(limit: number): Promise<QueueItem[]>;
  /** What is set aside stops asking for attention, and stays listed for two weeks. */
  markSeen(): Promise<void>;
  /** From now on, catches up by itself. */
  start(): void;
  stop(): void;
};

export type SyncParts = PullParts & {
  platform: Pick<ServicePlatform, "system" | "network" | "photos">;
  auth: Auth;
  clock: Clock;
  store: StoreApi<SyncStatus>;
};

export function createSync(parts: SyncParts): Sync {
  const { platform, auth, clock, db, logbook, store } = parts;
  const { system, network, photos } = platform;
  const drainParts = { ...parts, photos, uploaded: new Set<string>() };
  const retryTimer = createTimer(system, () => void drain());
  const refreshTimer = createTimer(system, keepRefreshing);
  let watchers: Cancel[] = [];
  let pass = new AbortController();
  let retryParked = false;
  let failures = 0;
  let prunedMs = 0;
  let stopped = false;

  const send = oneAtATime(async () => {
    const before = store.getState();
    if (stopped || before.waiting === 0) return;
    pass = new AbortController();
    const options = { retryParked, signal: pass.signal };
    retryParked = false;

    store.setState({ sending: true });
    const lastError = await drainQueue(drainParts, options).then(() => null, toAppError);
    pass.abort();
    store.setState({ sending: false, lastError });

    const { waiting, sent } = store.getState();
    const advanced = waiting === 0 || sent > before.sent;
    if (advanced) failures = 0;
    if (stopped || waiting === 0) retryTimer.cancel();
    else if (lastError || options.retryParked || before.parked === 0) retryLater(lastError);
    if (advanced && !stopped) void bestEffort(Promise.all([auth.checkIn(), pull()]));
  });

  function retryLater(error: AppError | null): void {
    const askedMs = Number(error?.details?.retryAfterSeconds ?? 0) * SECOND_MS;
    retryTimer.restart(askedMs + backoffMs(RETRY, failures++, system.random()));
  }

  function drain(): Promise<void> {
    retryParked = true;
    return send();
  }

  const pull = oneAtATime(async () => {
    try {
      await pullChanges(parts);
      store.setState({ pullError: null });
    } catch (error) {
      store.setState({ pullError: toAppError(error) });
      throw error;
    }
    await bestEffort(askAboutHeld(parts));
    const nowMs = Date.parse(clock.now());
    if (!logbook.store.getState().setup || nowMs - prunedMs < PRUNE_EVERY_MS) return;
    prunedMs = nowMs;
    await logbook.prune();
    await logbook.load();
  });

  async function refresh(): Promise<void> {
    await Promise.allSettled([auth.refresh(), pull()]);
  }

  function keepRefreshing(): void {
    refreshTimer.restart(REFRESH_EVERY_MS);
    void refresh();
  }

  async function catchUp(): Promise<void> {
    failures = 0;
    await drain();
    await refresh();
  }

  /** Unlike the background task, someone who is looking shouldn't wait for a long queue to drain. */
  function wake(): void {
    failures = 0;
    void drain();
    keepRefreshing();
  }

  /** A request on a dead link would hold the queue until it timed out, long after the link is back. */
  function doubtConnection(): void {
    pass.abort();
    void bestEffort(pull());
  }

  return {
    store,
    drain,
    pull,
    catchUp,
    sendNew: () => void send(),
    pullSoon() {
      // Each fact of a long drain comes back as a hint, and the drain ends with a pull anyway.
      const { sending, sent } = store.getState();
      if (!sending || sent === 0) void bestEffort(pull());
    },
    items: (limit) =>
      db.use(async ({ queue }) => [
        ...(await queue.setAside(limit)),
        ...(await queue.unsentAfter(0, limit)),
      ]),
    async markSeen() {
      await logbook.commit(async ({ queue }) => {
        await queue.markSeen(clock.now());
        return {};
      });
    },
    start() {
      if (watchers.length > 0) return;
      stopped = false;
      watchers = [
        network.onChange((connected) => (connected ? wake() : doubtConnection())),
        system.onActiveChange((inForeground) => (inForeground ? wake() : refreshTimer.cancel())),
        auth.store.subscribe((state, previous) => {
          if (state.restaurantId !== previous.restaurantId) void bestEffort(pull());
        }),
      ];
      wake();
    },
    stop() {
      stopped = true;
      for (const cancel of watchers.splice(0)) cancel();
      retryTimer.cancel();
      refreshTimer.cancel();
      pass.abort();
    },
  };
}
