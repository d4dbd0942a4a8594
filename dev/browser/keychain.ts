import type { Keychain } from "@holdline/app/src/platform/storage.ts";
import { createStore } from "zustand/vanilla";
import { remember } from "./remember.ts";

/** The app clears the keychain on its first launch; `afterClear` puts in what a demo starts with. */
export function createKeychain(afterClear: (keychain: Keychain) => Promise<void>): Keychain {
  const secrets = remember(
    "keychain",
    createStore<Partial<Record<string, string>>>(() => ({})),
  );
  const keychain: Keychain = {
    get: async (key) => secrets.getState()[key] ?? null,
    set: async (key, value) => secrets.setState({ [key]: value }),
    remove: async (key) => secrets.setState({ [key]: undefined }),
    async clear() {
      secrets.setState({}, true);
      await afterClear(keychain);
    },
  };
  return keychain;
}
