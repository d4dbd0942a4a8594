import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";
import type { Sql } from "./database.ts";

/**
 * Hints that servers send each other, and themselves, over LISTEN/NOTIFY: "look at this id again".
 * One can be lost, so the truth is always in a table.
 */
export type Signals = {
  /** Call it after the commit: NOTIFY inside transactions makes all their commits take turns. */
  send(topic: string, id: string): void;
  on(topic: string, listener: (ids: string[]) => void): void;
  /** Signals may have been missed until now. */
  onReconnect(listener: () => void): void;
  close(): Promise<void>;
};

/** Its ids are restaurants whose log or setup has changed. */
export const RESTAURANT_CHANGED = "restaurant_changed";

const CHANNEL = "holdline";
const RECONNECTED = Symbol("reconnected");
const GATHER_MS = 20;
const RETRY_MS = 1000;
/** A NOTIFY holds under 8,000 bytes. */
const IDS_PER_NOTIFY = 150;

export async function openSignals(url: string, sql: Sql, log: Logger): Promise<Signals> {
  const events = new EventEmitter();
  const waiting = new Map<string, Set<string>>();
  let listener: pg.Client;
  let closed = false;

  async function listen(): Promise<void> {
    listener = new pg.Client({ connectionString: url, keepAlive: true });
    listener.on("error", (err) => log.warn({ cause: err.message }, "Lost the signal connection"));
    listener.on("notification", ({ payload = "" }) => {
      const [topic = "", ...ids] = payload.split(" ");
      events.emit(topic, ids);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    listener.once("end", reconnect);
  }

  async function reconnect(): Promise<void> {
    await sleep(RETRY_MS, undefined, { ref: false });
    if (!closed) listen().then(() => events.emit(RECONNECTED), reconnect);
  }

  async function flush(): Promise<void> {
    const payloads: string[] = [];
    for (const [topic, idSet] of waiting) {
      const ids = [...idSet];
      while (ids.length > 0) payloads.push([topic, ...ids.splice(0, IDS_PER_NOTIFY)].join(" "));
    }
    waiting.clear();
    if (closed) return;
    await sql
      .run("select pg_notify($1, payload) from unnest($2::text[]) payload", [CHANNEL, payloads])
      .catch((err: Error) => log.warn({ cause: err.message }, "Could not signal the servers"));
  }

  await listen();
  return {
    send(topic, id) {
      if (waiting.size === 0) setTimeout(flush, GATHER_MS);
      waiting.set(topic, (waiting.get(topic) ?? new Set<string>()).add(id));
    },
    on: (topic, handle) => events.on(topic, handle),
    onReconnect: (handle) => events.on(RECONNECTED, handle),
    close() {
      closed = true;
      return listener.end();
    },
  };
}
