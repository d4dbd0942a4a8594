import type { StoreApi } from "zustand/vanilla";

/** A reload stands for restarting the app, which leaves the phone and the room as they were. */
export function remember<State>(name: string, store: StoreApi<State>): StoreApi<State> {
  const key = `stand-in.${name}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? "{}"));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
}
