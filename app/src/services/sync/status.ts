import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppError } from "#api/AppError.ts";
import type { QueueTally } from "#db/schemas/queueItem.ts";

export type SyncStatus = QueueTally & {
  /** Goes up whenever the queue may have changed. */
  revision: number;
  sending: boolean;
  /** Facts sent since the queue was last empty. */
  sent: number;
  /** What stopped the last attempt to send, if anything did. */
  lastError: AppError | null;
  pullError: AppError | null;
  /** Whether our server answered when it was last asked. It holds nothing back. */
  online: boolean;
};

export function createSyncStatus(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({
    waiting: 0,
    waitingReadings: 0,
    parked: 0,
    setAside: 0,
    revision: 0,
    sending: false,
    sent: 0,
    lastError: null,
    pullError: null,
    online: true,
  }));
}

export function afterTally(status: SyncStatus, tally: QueueTally): Partial<SyncStatus> {
  const justSent = Math.max(0, status.waiting - tally.waiting);
  return {
    ...tally,
    sent: tally.waiting && status.sent + justSent,
    lastError: justSent > 0 ? null : status.lastError,
    revision: status.revision + 1,
  };
}
