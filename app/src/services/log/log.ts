import type { SessionState } from "@holdline/core";
import type { StoreApi } from "zustand/vanilla";
import { bestEffort } from "../oneAtATime.ts";
import type { LogState } from "./logbook.ts";
import { createRecorder, type Recorder, type RecorderParts } from "./recorder.ts";
import { sessionStates } from "./sessions.ts";

/** The open restaurant as the kitchen sees it, online or not. */
export type Log = Recorder & {
  store: StoreApi<LogState>;
  sessions(): SessionState[];
};

export async function createLog(parts: RecorderParts): Promise<Log> {
  const { logbook, auth, clock } = parts;
  const { store } = logbook;
  await logbook.load();

  auth.store.subscribe(({ restaurantId }) => {
    // At once, so that no screen shows one restaurant's log under another's name.
    if (restaurantId !== store.getState().restaurantId)
      store.setState({ restaurantId, setup: null, entries: [] });
    void bestEffort(logbook.load());
  });
  // Which days are recent depends on the date.
  clock.store.subscribe(() => void bestEffort(logbook.load()));

  return {
    ...createRecorder(parts),
    store,
    sessions() {
      const { setup, entries } = store.getState();
      return setup ? sessionStates(setup, entries, clock.now()) : [];
    },
  };
}
