import { opensCorrection, refusalSchema, type Receipt } from "@holdline/core";
import { AppError } from "#api/AppError.ts";
import type { Repositories } from "#db/database.ts";
import type { QueueItem } from "#db/schemas/queueItem.ts";
import type { Change } from "../log/logbook.ts";
import { QUEUED_PAIRING } from "../log/recorder.ts";
import { readingFollowedBy } from "./dependsOn.ts";
import type { Answer } from "./sendFact.ts";

const UNKNOWN_THERE = ["unknown_reading", "not_found"];

/** Writes down what the server said of an item. */
export function settle(tables: Repositories, item: QueueItem, answer: Answer): Promise<Change> {
  return answer instanceof AppError
    ? settleRefused(tables, item, answer.reason)
    : settleReceived(tables, item, answer);
}

/** The server has the fact for good. A held one counts for nothing until a manager accepts it. */
async function settleReceived(
  { queue, entries, restaurants }: Repositories,
  item: QueueItem,
  { factId, standing, entry }: Receipt,
): Promise<Change> {
  if (standing === "held") {
    await queue.update({ ...item, state: "held", reason: "held" });
    const acceptedSince = (await entries.find(factId))?.receivedAt;
    return acceptedSince ? {} : { remove: [factId] };
  }
  await queue.remove(factId);
  if (!entry) return {};
  const isCached = await restaurants.bookmark(entry.restaurantId);
  return isCached ? { put: [entry] } : { remove: [factId] };
}

/** The fact leaves the log, so its product is due again. Failed food still needs its outcome. */
async function settleRefused(
  { queue, entries, values }: Repositories,
  item: QueueItem,
  reason: string,
): Promise<Change> {
  const { fact } = item;
  await queue.update({ ...item, state: "refused", reason });
  if (fact.kind === "pairing") await values.set(QUEUED_PAIRING, null);

  const entry = await entries.find(fact.id);
  if (entry?.kind === "reading" && opensCorrection(entry)) {
    const refusal = refusalSchema.safeParse(reason).data ?? "not_permitted";
    return { put: [{ ...entry, refusal }] };
  }
  // The server never took the failed reading. Were its outcome dropped, nobody could close it here.
  const followed = await entries.find(readingFollowedBy(fact) ?? "");
  const closesLocalFailure = followed?.receivedAt === null && UNKNOWN_THERE.includes(reason);
  return closesLocalFailure ? {} : { remove: [fact.id] };
}
