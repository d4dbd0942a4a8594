import type { Clock } from "@holdline/core";
import type { Logger } from "pino";
import type { Database } from "#db/database.ts";
import type { Signals } from "#db/signals.ts";

/** What every feature is handed. One that needs more asks for `Base & { … }`. */
export type Base = { db: Database; signals: Signals; clock: Clock; log: Logger };
