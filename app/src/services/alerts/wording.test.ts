import type { Alert, Locale, MissedSession } from "@holdline/core";
import { sampleAlert } from "@holdline/dev/push/sampleAlert.ts";
import { expect, test } from "vitest";
import { wordAlert } from "./wording.ts";

const sample = {
  ...sampleAlert("missed", "2027-03-01T17:15:00.000Z"),
  timezone: "America/Chicago",
};
const UNTOUCHED = { started: false, done: 0, total: null };
const silentSince = "2027-03-01T16:42:00.000Z";

function words(
  changes: Partial<MissedSession>[],
  more: Partial<Alert<"missed">> = {},
  locale: Locale = "en",
) {
  const sessions = changes.map((change, index) => ({
    ...sample.sessions[0]!,
    id: String(index),
    ...change,
  }));
  const { title, lines } = wordAlert(
    { ...sample, sessions, sessionIds: sessions.map(({ id }) => id), ...more },
    locale,
  );
  return [title, ...lines].map((text) => text.replace(/\s/g, " "));
}

test.each([
  ["not started", UNTOUCHED, {}],
  ["6 of 9 done", {}, {}],
  ["9 of 9 done, but not submitted", { done: 9 }, {}],
  ["temped on time, but waiting on a re-temp", { done: 9, heldUpByRetemp: true }, {}],
  ["the kitchen’s device hasn’t been heard from since 10:42 AM", UNTOUCHED, { silentSince }],
  ["6 of 9 done, the kitchen’s device hasn’t been heard from since 10:42 AM", {}, { silentSince }],
  [
    "the kitchen’s device hasn’t been heard from since Feb 26, 9:00 PM",
    UNTOUCHED,
    { silentSince: "2027-02-27T03:00:00.000Z" },
  ],
])("a miss says which kind it is: %s", (text, session, more) => {
  expect(words([session], more)).toEqual(["11:00 AM session missed", `Hot line: ${text}`]);
});

test("areas in the same state share a line, and a settled one says how", () => {
  const areas = [
    { areaName: "Grill" },
    { ...UNTOUCHED, areaName: "Walk-in" },
    { ...UNTOUCHED, areaName: "Prep" },
  ];
  const settlements = { 0: { how: "late", at: "2027-03-01T17:32:00.000Z", by: "Ana" } } as const;
  expect(words(areas, { settlements }, "fr")).toEqual([
    "Contrôle de 11:00 manqué",
    "Grill : terminé en retard à 11:32 par Ana",
    "Prep, Walk-in : non commencé",
  ]);
});

test("a name stays text", () => {
  expect(words([{ areaName: "{{state}} $t(title) $&" }])[1]).toBe(
    "{{state}} $t(title) $&: 6 of 9 done",
  );
});
