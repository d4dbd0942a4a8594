import {
  correctionOf,
  daysAfter,
  failuresIn,
  isUnresolved,
  localDateOf,
  minutesAfter,
  RECENT_DAYS,
  type Clock,
  type Entry,
  type LocalDate,
  type Setup,
} from "@holdline/core";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database, Repositories } from "#db/database.ts";
import type { AreaDay } from "#db/repositories/entries.ts";
import type { QueueTally } from "#db/schemas/queueItem.ts";
import { visibleRestaurantIds, type AuthState } from "../auth/state.ts";
import { bestEffort } from "../oneAtATime.ts";

const SEEN_KEPT_MIN = 14 * 24 * 60;

export type LogState = {
  restaurantId: string | null;
  /** Null until the restaurant's first pull. */
  setup: Setup | null;
  /** Recent ones, and those of any older day whose food still awaits an outcome. In no order. */
  entries: Entry[];
};

export type Change = {
  add?: Entry[];
  /** Unlike added ones, these may be in the log already, which takes a search. */
  put?: Entry[];
  remove?: string[];
  setup?: Setup | null;
};

/** The open restaurant's log: in SQLite first, and in memory only once that has committed. */
export type Logbook = {
  store: StoreApi<LogState>;
  /** One transaction for `work` and the change that it returns. */
  commit<Result extends Change>(work: (tables: Repositories) => Promise<Result>): Promise<Result>;
  /** Reads the open restaurant afresh, and wipes those that nobody here may see any more. */
  load(): Promise<void>;
  /** Deletes what has grown old. Only for when the server has just vouched for the clock. */
  prune(): Promise<void>;
};

export type LogbookParts = {
  db: Database;
  clock: Clock;
  auth: { store: StoreApi<AuthState> };
  onTally(tally: QueueTally): void;
};

export function createLogbook({ db, clock, auth, onTally }: LogbookParts): Logbook {
  const store = createStore<LogState>(() => ({ restaurantId: null, setup: null, entries: [] }));
  const mutex = new Mutex();
  let since = "";

  function firstRecentDate({ timezone }: Setup): LocalDate {
    return daysAfter(localDateOf(clock.now(), timezone), -RECENT_DAYS);
  }

  async function stillNeeded({ entries }: Repositories, day: AreaDay): Promise<Entry[]> {
    const log = day.hasFailures ? await entries.ofDay(day) : [];
    const now = clock.now();
    return failuresIn(log).some((failed) => isUnresolved(correctionOf(failed, log, now)))
      ? log
      : [];
  }

  async function read(tables: Repositories, restaurantId: string | null): Promise<LogState> {
    const setup = restaurantId && (await tables.restaurants.setup(restaurantId));
    if (!setup) return { restaurantId, setup: null, entries: [] };
    since = firstRecentDate(setup);
    const days = [await tables.entries.since(restaurantId, since)];
    for (const day of await tables.entries.daysBefore(restaurantId, since))
      days.push(await stillNeeded(tables, day));
    return { restaurantId, setup, entries: days.flat() };
  }

  function mirror({ add = [], put = [], remove = [], setup }: Change): void {
    const state = store.getState();
    const isOpen = (owned: { restaurantId: string }) => owned.restaurantId === state.restaurantId;
    const stale = new Set([...remove, ...put.map(({ id }) => id)]);
    if (add.length + stale.size === 0 && !setup) return;
    const kept = stale.size > 0 ? state.entries.filter(({ id }) => !stale.has(id)) : state.entries;
    store.setState({
      setup: setup && isOpen(setup) ? setup : state.setup,
      entries: kept.concat([...add, ...put].filter(isOpen)),
    });
  }

  function load(): Promise<void> {
    return mutex.runExclusive(async () => {
      const { restaurantId } = auth.store.getState();
      const visible = visibleRestaurantIds(auth.store.getState());
      const state = await db.use(async (tables) => {
        onTally(await tables.queue.tally());
        return read(tables, restaurantId);
      });
      if (restaurantId === auth.store.getState().restaurantId) store.setState(state);

      // A full disk mustn't keep the app from opening, and the next load wipes again.
      await bestEffort(
        db.transaction(async ({ restaurants, entries }) => {
          await restaurants.removeAllBut(visible);
          await entries.removeAllBut(visible);
        }),
      );
    });
  }

  return {
    store,
    commit: (work) =>
      mutex.runExclusive(async () => {
        const { change, tally } = await db.transaction(async (tables) => {
          const made = await work(tables);
          const { add = [], put = [], remove = [] } = made;
          for (const entry of [...add, ...put]) await tables.entries.put(entry);
          for (const id of remove) await tables.entries.remove(id);
          return { change: made, tally: await tables.queue.tally() };
        });
        onTally(tally);
        mirror(change);
        const { setup } = store.getState();
        if (setup && firstRecentDate(setup) !== since) void bestEffort(load());
        return change;
      }),
    load,
    prune: () =>
      db.transaction(async (tables) => {
        await tables.queue.removeSeenBefore(minutesAfter(clock.now(), -SEEN_KEPT_MIN));
        const { setup } = store.getState();
        if (!setup) return;
        const old = await tables.entries.daysBefore(setup.restaurantId, firstRecentDate(setup));
        for (const day of old) {
          if ((await stillNeeded(tables, day)).length === 0) await tables.entries.removeDay(day);
        }
      }),
  };
}
