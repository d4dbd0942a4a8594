import { countedAt, earlierOf, isUnresolved, type Instant, type Settlement } from "@holdline/core";
import type { Transaction } from "#db/database.ts";
import type { LogEvent } from "#features/feature.ts";
import { DELIVERING, GIVE_UP_AT } from "./deliveries.ts";
import type { Push, PushSender } from "./sender.ts";

type Closure = { subjectId: string; how: Settlement["how"]; alertsFrom: Instant };

/** The session or the failed reading that an entry has dealt with, if any. */
function closureOf({ entry, state }: LogEvent): Closure | null {
  const { id, dueAt } = state.session;
  if (entry.id === state.submit?.id && dueAt !== null)
    return { subjectId: id, how: state.late ? "late" : "on_time", alertsFrom: dueAt };

  const closing = (readingId: string, how: Settlement["how"]) => {
    const failed = state.entries.find((other) => other.id === readingId);
    return failed
      ? { subjectId: readingId, how, alertsFrom: earlierOf(failed.at, countedAt(failed)) }
      : null;
  };
  if (entry.kind === "discard") return closing(entry.readingId, "discarded");
  if (entry.kind === "void") return closing(entry.readingId, "voided");
  const saved = state.corrections.find(
    (correction) =>
      correction.retemps.some((retemp) => retemp.id === entry.id) && !isUnresolved(correction),
  );
  return saved ? closing(saved.reading.id, "resolved") : null;
}

/** Notes on its alerts how a thing was dealt with, and tells the devices that were told of it. */
export async function settleAlerts(
  tx: Transaction,
  sender: PushSender,
  event: LogEvent,
): Promise<void> {
  const closure = closureOf(event);
  if (!closure) return;
  const { entry, now } = event;
  const settlement: Settlement = { how: closure.how, at: countedAt(entry), by: entry.authorName };

  const pushes = await tx.rows<Push>(
    `with changed as (
       update alerts
       set settlements = settlements || jsonb_build_object($4::text, $5::jsonb),
         revision = revision + 1
       where restaurant_ids[1] = $2 and at >= $3
         and settlements -> $4 -> 'how' is distinct from $5::jsonb -> 'how'
         and case content ->> 'kind'
           when 'digest' then false
           when 'discard' then content -> 'food' ->> 'readingId' = $4
           else $4::uuid = any(session_ids) end
       returning id, revision, recipient_ids, ${GIVE_UP_AT} as expires_at
     ), ${DELIVERING}`,
    [now, entry.restaurantId, closure.alertsFrom, closure.subjectId, settlement],
  );
  tx.afterCommit(() => sender.send(pushes));
}
