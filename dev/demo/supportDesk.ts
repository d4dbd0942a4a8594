import { minutesAfter, type Instant } from "@holdline/core";
import { createClient } from "../server/client.ts";
import { askForCallBack, writeToSupport, type Person } from "../server/fixtures.ts";
import type { Scene } from "./history.ts";

type Cast = Record<"support" | "manager" | "nightManager" | "grill" | "franchisee", Person>;

/** One chat that was answered, one that waits, and two people to call. */
export function supportScenes(
  { support, manager, nightManager, grill, franchisee }: Cast,
  now: Instant,
): Scene[] {
  const signedOut = { api: createClient(support.server.url) };
  const byMinutesAgo: Record<number, Scene["play"]> = {
    190: () => writeToSupport(manager, "I typed in a reading, and now I can’t approve it. Why?"),
    188: () =>
      writeToSupport(
        support,
        "Nobody approves their own reading. Any other manager can, in Settings under Review.",
        manager,
      ),
    25: () =>
      askForCallBack(signedOut, {
        name: nightManager.name,
        phone: "514 555-0142 poste 2",
        note: "J’ai oublié mon mot de passe.",
        locale: "fr",
      }),
    12: () =>
      askForCallBack(franchisee, {
        name: franchisee.name,
        note: "We’re opening a third restaurant.",
      }),
    6: () => writeToSupport(grill, "The thermometer disconnects whenever I’m in the walk-in."),
  };
  return Object.entries(byMinutesAgo).map(([minutes, play]) => ({
    at: minutesAfter(now, -Number(minutes)),
    play,
  }));
}
