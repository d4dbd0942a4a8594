import {
  DEFAULT_GRACE_MIN,
  localDateOf,
  minutesAfter,
  type Alert,
  type Instant,
} from "@holdline/core";

export type SampleKind = "reminder" | "missed" | "digest";

/** An alert about a made-up restaurant, for the fakes to fire. */
export function sampleAlert<Kind extends SampleKind>(kind: Kind, now: Instant): Alert<Kind> {
  const place = {
    restaurantId: crypto.randomUUID(),
    restaurantName: "Sample restaurant",
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  const dueAt = kind === "reminder" ? now : minutesAfter(now, -DEFAULT_GRACE_MIN);
  const session = {
    id: crypto.randomUUID(),
    areaName: "Hot line",
    date: localDateOf(dueAt, place.timezone),
    dueAt,
    deadline: minutesAfter(dueAt, DEFAULT_GRACE_MIN),
  };
  const envelope = {
    id: crypto.randomUUID(),
    at: now,
    sessionIds: [session.id],
    settlements: {},
    revision: 0,
    read: false,
    recipientIds: [],
  };
  const samples: { [K in SampleKind]: Alert<K> } = {
    reminder: { ...envelope, ...place, kind: "reminder", sessions: [session] },
    missed: {
      ...envelope,
      ...place,
      kind: "missed",
      sessions: [{ ...session, started: true, done: 6, total: 9, heldUpByRetemp: false }],
      silentSince: null,
    },
    digest: {
      ...envelope,
      kind: "digest",
      date: session.date,
      restaurants: [{ ...place, missed: [{ ...session, submittedAt: null }], unresolved: [] }],
    },
  };
  return samples[kind];
}
