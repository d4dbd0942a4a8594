import { hash } from "node:crypto";
import type { Fact } from "@holdline/core";

/** The same for the same fact, whatever the order of its fields and whichever of them are null. */
export function digestOf(fact: Fact): string {
  const { clock, ...rest } = fact;
  const given = Object.entries({ ...rest, ...clock }).filter(([, value]) => value !== null);
  given.sort(([one], [other]) => (one < other ? -1 : 1));
  return hash("sha256", JSON.stringify(given), "base64url");
}
