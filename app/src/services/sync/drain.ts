import { photoKeyOf } from "@holdline/core";
import { AppError, toAppError } from "#api/AppError.ts";
import type { Database } from "#db/database.ts";
import type { QueueItem } from "#db/schemas/queueItem.ts";
import type { Logbook } from "../log/logbook.ts";
import { bestEffort } from "../oneAtATime.ts";
import { dependsOn } from "./dependsOn.ts";
import { sendFact } from "./sendFact.ts";
import { settleReceived, settleRefused } from "./settle.ts";
import { startUploads, type UploadParts } from "./uploads.ts";

const PHOTOS_AHEAD = 6;
export const STRIKES_TO_PARK = 5;

/** The server has heard the fact and said no. Asking again would change nothing. */
const REFUSING = [403, 404, 409, 413, 422];
/** The server is turning everything away, so the item isn't to blame. */
const TURNING_AWAY = [401, 429, 503];

export type DrainParts = UploadParts & { db: Database; logbook: Logbook };
export type Pass = { retryParked: boolean; signal: AbortSignal };

function hasStatus(error: unknown, statuses: (number | null)[]): error is AppError {
  return error instanceof AppError && statuses.includes(error.status);
}

/** One pass over the queue, in order. It rejects with whatever keeps it from going on. */
export async function drainQueue(parts: DrainParts, { retryParked, signal }: Pass): Promise<void> {
  const { api, db, logbook, photos, uploaded } = parts;
  const upload = startUploads(parts, signal);
  const leftBehind: QueueItem[] = [];

  async function uploadPhotoOf({ fact }: QueueItem): Promise<void> {
    const key = photoKeyOf(fact);
    if (key) await upload(key);
  }

  async function deliver(item: QueueItem): Promise<void> {
    const answer = await sendFact(api, item.fact, signal).catch((error: unknown) => {
      if (hasStatus(error, REFUSING)) return error;
      throw error;
    });
    if (answer instanceof AppError) {
      await logbook.commit((tables) => settleRefused(tables, item, answer.reason));
      return;
    }
    // The file goes first: on a full disk that makes room for the commit, and a replay needs no photo.
    const key = photoKeyOf(item.fact);
    if (key) {
      await bestEffort(photos.remove(key));
      uploaded.delete(key);
    }
    await logbook.commit((tables) => settleReceived(tables, item, answer));
  }

  async function update(item: QueueItem): Promise<void> {
    await logbook.commit(async ({ queue }) => {
      await queue.update(item);
      return {};
    });
  }

  /** Resolves only if the item is now parked, so that the rest may go on without it. */
  async function strike(item: QueueItem, error: unknown): Promise<void> {
    if (hasStatus(error, TURNING_AWAY)) throw error;
    await api.checkHealth({ signal });
    const strikes = item.strikes + 1;
    const state = strikes < STRIKES_TO_PARK ? "waiting" : "parked";
    await update({ ...item, strikes, state, reason: toAppError(error).reason });
    if (state === "waiting") throw error;
  }

  /** Whether the item has left the queue. */
  async function advance(item: QueueItem, ahead: QueueItem[]): Promise<boolean> {
    if (leftBehind.some((earlier) => dependsOn(item, earlier))) {
      if (item.state !== "parked")
        await update({ ...item, state: "parked", reason: "follows_parked" });
      return false;
    }
    if (item.strikes >= STRIKES_TO_PARK && !retryParked) return false;

    try {
      const photo = uploadPhotoOf(item);
      for (const next of ahead) if (next.strikes === 0) void bestEffort(uploadPhotoOf(next));
      await photo;
      await deliver(item);
      return true;
    } catch (error) {
      await strike(item, error);
      return false;
    }
  }

  for (let after = 0; ;) {
    const [item, ...ahead] = await db.use(({ queue }) =>
      queue.unsentAfter(after, 1 + PHOTOS_AHEAD),
    );
    if (!item) return;
    if (!(await advance(item, ahead))) leftBehind.push(item);
    after = item.sequence;
  }
}
