import { localeSchema, type Locale } from "@holdline/core";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "#db/database.ts";
import { resolveLocale } from "#i18n/index.ts";
import type { System } from "#platform/system.ts";

const KEY = "preferences";

const choicesSchema = z.object({
  /** Null follows the phone. */
  language: localeSchema.nullable(),
  theme: z.enum(["system", "light", "dark"]),
});
export type Choices = z.infer<typeof choicesSchema>;
export type PreferenceState = Choices & { locale: Locale };

export type Preferences = {
  store: StoreApi<PreferenceState>;
  set(choices: Partial<Choices>): Promise<void>;
  /** Android changes its language without restarting the app. */
  followPhone(): void;
};

export async function createPreferences(
  system: Pick<System, "languages">,
  db: Database,
): Promise<Preferences> {
  function resolve(choices: Choices): PreferenceState {
    return { ...choices, locale: resolveLocale(choices.language, system.languages()) };
  }

  const stored = await db.use(({ values }) => values.get(KEY, choicesSchema));
  const store = createStore(() => resolve(stored ?? { language: null, theme: "system" }));
  return {
    store,
    set(changed) {
      const choices = choicesSchema.parse({ ...store.getState(), ...changed });
      store.setState(resolve(choices));
      return db.use(({ values }) => values.set(KEY, choices));
    },
    followPhone: () => store.setState(resolve),
  };
}
