import type { PullParts } from "./pull.ts";
import { sendFact } from "./sendFact.ts";
import { settle } from "./settle.ts";

/**
 * Replays held facts to learn what became of them, since the feed has no refusals and an unlinked
 * device has no feed. A manager accepts a device's facts together, so the oldest speaks for the rest.
 */
export async function askAboutHeld({ api, db, logbook }: PullParts): Promise<void> {
  for (;;) {
    const item = await db.use(({ queue }) => queue.oldestHeld());
    if (!item) return;
    const answer = await sendFact(api, item.fact);
    if ("standing" in answer && answer.standing === "held") return;
    await logbook.commit((tables) => settle(tables, item, answer));
  }
}
