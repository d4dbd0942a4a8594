import type { Fact } from "@holdline/core";
import type { QueueItem } from "#db/schemas/queueItem.ts";

/** The reading that a step, an outcome or a re-temp is about. */
export function readingFollowedBy(fact: Fact): string | null {
  if (fact.kind === "reading") return fact.parentReadingId;
  return "readingId" in fact ? fact.readingId : null;
}

/** Whether the server could judge `item` differently if it came before `earlier`. */
export function dependsOn({ fact, label }: QueueItem, earlier: QueueItem): boolean {
  if (fact.kind === "pairing") return false;
  if (earlier.fact.kind === "pairing")
    return fact.kind === "reading" && fact.probeSerial === earlier.fact.serial;
  if (fact.kind === "submit") {
    // A moved session has two ids, and a product can be off the line for the day.
    const { place } = earlier.label;
    return place?.areaId === label.place?.areaId && place?.date === label.place?.date;
  }
  if (earlier.fact.kind === "start") return earlier.fact.sessionId === fact.sessionId;
  return earlier.fact.id === readingFollowedBy(fact);
}
