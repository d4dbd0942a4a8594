import type { Entry, Instant, SessionState, Setup } from "@holdline/core";
import type { Transaction } from "#db/database.ts";
import type { Routes } from "#http/routes.ts";

/** Timed work. A run does all that is due by the clock, and is safe on many servers at once. */
export type Job = { name: string; everyMs: number; run(): Promise<unknown> };

/** A new entry, with its session's state once it is in, under the latest setup. */
export type LogEvent = { entry: Entry; state: SessionState; setup: Setup; now: Instant };

/** Runs in the transaction that stores the entry, so it must be quick. */
export type EntryListener = (tx: Transaction, event: LogEvent) => Promise<void>;

/** What a feature brings to the server. */
export type Feature = {
  routes: Routes[];
  jobs?: Job[];
  onEntry?: EntryListener;
  /** Ends its streams and workers, so that the server can drain. */
  close?(): Promise<void>;
};
