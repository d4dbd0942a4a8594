import { photoKeyOf } from "@holdline/core";
import { AppError, hasStatus, toAppError } from "#api/AppError.ts";
import type { Database } from "#db/database.ts";
import type { QueueItem } from "#db/schemas/queueItem.ts";
import type { Logbook } from "../log/logbook.ts";
import { bestEffort } from "../oneAtATime.ts";
import { dependsOn } from "./dependsOn.ts";
import { sendFact, type Answer } from "./sendFact.ts";
import { settle } from "./settle.ts";
import { startUploads, type UploadParts } from "./uploads.ts";

const PHOTOS_AHEAD = 4;
const ITEMS_PER_READ = 50;
export const STRIKES_TO_PARK = 5;

/** The server is turning everything away, so the item isn't to blame. */
const TURNING_AWAY = [401, 429, 503];

export type DrainParts = UploadParts & { db: Database; logbook: Logbook };
export type Pass = { retryParked: boolean; signal: AbortSignal };

/** One pass over the queue, in order. It rejects with whatever keeps it from going on. */
export async function drainQueue(parts: DrainParts, { retryParked, signal }: Pass): Promise<void> {
  const { api, db, logbook } = parts;
  const upload = startUploads(parts, signal);
  const leftBehind: QueueItem[] = [];

  async function update(item: QueueItem): Promise<void> {
    await logbook.commit(({ queue }) => queue.update(item).then(() => ({})));
  }

  /** Resolves only if the item is now parked, so that the rest may go on without it. */
  async function strike(item: QueueItem, error: unknown): Promise<void> {
    if (hasStatus(error, ...TURNING_AWAY)) throw error;
    await api.checkHealth({ signal });
    const strikes = item.strikes + 1;
    const state = strikes < STRIKES_TO_PARK ? "waiting" : "parked";
    await update({ ...item, strikes, state, reason: toAppError(error).reason });
    if (state === "waiting") throw error;
  }

  /** Null for an item that stays behind. */
  async function answerTo(item: QueueItem, ahead: QueueItem[]): Promise<Answer | null> {
    if (leftBehind.some((earlier) => dependsOn(item, earlier))) {
      if (item.state !== "parked")
        await update({ ...item, state: "parked", reason: "follows_parked" });
      return null;
    }
    if (item.strikes >= STRIKES_TO_PARK && !retryParked) return null;

    // The fact sets off first, so that it doesn't queue behind the next photo's bytes.
    const sending = upload(item.fact).then(() => sendFact(api, item.fact, signal));
    for (const next of ahead) if (next.strikes === 0) void bestEffort(upload(next.fact));
    try {
      return await sending;
    } catch (error) {
      await strike(item, error);
      return null;
    }
  }

  // One answer is written down while the next fact travels. A crash in between only causes a replay.
  let settling = Promise.resolve();
  try {
    for await (const [item, ahead] of unsentItems(db)) {
      const [answer] = await Promise.all([answerTo(item, ahead), settling]);
      if (answer) void bestEffort((settling = finish(parts, item, answer)));
      else leftBehind.push(item);
    }
  } finally {
    await settling;
  }
}

/** Each item with the few after it, those that are added meanwhile included. */
async function* unsentItems(db: Database): AsyncGenerator<[QueueItem, QueueItem[]]> {
  const items: QueueItem[] = [];
  for (let last = 0; ;) {
    if (items.length <= PHOTOS_AHEAD)
      items.push(...(await db.use(({ queue }) => queue.unsentAfter(last, ITEMS_PER_READ))));
    last = items.at(-1)?.sequence ?? last;
    const item = items.shift();
    if (!item) return;
    yield [item, items.slice(0, PHOTOS_AHEAD)];
  }
}

async function finish(parts: DrainParts, item: QueueItem, answer: Answer): Promise<void> {
  const { logbook, photos, uploaded } = parts;
  const key = photoKeyOf(item.fact);
  if (key) uploaded.delete(key);
  // The file goes first: on a full disk that makes room for the commit, and a replay needs no photo.
  if (key && !(answer instanceof AppError)) await bestEffort(photos.remove(key));
  await logbook.commit((tables) => settle(tables, item, answer));
}
