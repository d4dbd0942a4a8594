import { deviceLinkSchema, idSchema, instantSchema, signInSchema } from "@holdline/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "#db/database.ts";
import type { Keychain } from "#platform/storage.ts";

const INSTALL_MARKER = "installed";

const secretsSchema = z.object({
  device: z.object({ id: idSchema, deviceToken: z.string() }).nullable(),
  link: deviceLinkSchema.nullable(),
  /** A PIN that was checked offline has no tokens until the server can be reached. */
  signIn: signInSchema
    .partial({ token: true, refreshToken: true })
    .extend({ chosenRestaurantId: idSchema.nullish() })
    .nullable(),
  wrongPins: z.object({ count: z.int(), lastAt: instantSchema.nullable() }).nullable(),
});
export type Secrets = z.infer<typeof secretsSchema>;

/** The keychain's contents, mirrored in memory. */
export type Vault = {
  store: StoreApi<Secrets>;
  /** Changes take turns, and show only once the keychain has them. */
  update<Name extends keyof Secrets>(
    name: Name,
    change: (current: Secrets[Name]) => Secrets[Name],
  ): Promise<void>;
};

export async function openVault(keychain: Keychain, db: Database): Promise<Vault> {
  await forgetEarlierInstall(keychain, db);
  const stored = await Promise.all(
    secretsSchema
      .keyof()
      .options.map(async (name) => [name, JSON.parse((await keychain.get(name)) ?? "null")]),
  );
  const store = createStore(() => secretsSchema.parse(Object.fromEntries(stored)));
  const mutex = new Mutex();

  return {
    store,
    update: (name, change) =>
      mutex.runExclusive(async () => {
        const current = store.getState()[name];
        const next = change(current);
        const text = JSON.stringify(next);
        if (text === JSON.stringify(current)) return;
        await (next === null ? keychain.remove(name) : keychain.set(name, text));
        store.setState({ [name]: next });
      }),
  };
}

/** iOS keeps an app's keychain after the app and its database are deleted. */
function forgetEarlierInstall(keychain: Keychain, db: Database): Promise<void> {
  return db.use(async ({ values }) => {
    if (await values.get(INSTALL_MARKER, z.boolean())) return;
    await keychain.clear();
    await values.set(INSTALL_MARKER, true);
  });
}
