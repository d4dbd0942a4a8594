import { localeSchema, type Locale } from "@holdline/core";
import { createInstance, type i18n, type TFunction } from "i18next";
import * as en from "./locales/en/index.ts";
import * as es from "./locales/es/index.ts";
import * as fr from "./locales/fr/index.ts";

type Resources = typeof en;
export type Namespace = keyof Resources;

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only interfaces merge
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Resources;
  }
}

export const RESOURCES: Record<Locale, Resources> = { en, es, fr };

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
};

function instanceFor(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { ...RESOURCES[locale] } },
    ns: Object.keys(en),
    defaultNS: "common",
    initAsync: false,
    // React escapes by itself, and whatever builds HTML escapes whole sentences.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance a language, so that no code depends on a current language that changes under it. */
export const I18N: Record<Locale, i18n> = {
  en: instanceFor("en"),
  es: instanceFor("es"),
  fr: instanceFor("fr"),
};

export function translatorFor<Name extends Namespace>(
  locale: Locale,
  namespace: Name,
): TFunction<Name> {
  return I18N[locale].getFixedT(locale, namespace) as TFunction<Name>;
}

/** The user's choice, or else the first of the phone's languages that the app speaks. */
export function resolveLocale(choice: Locale | null, languageTags: string[]): Locale {
  const spoken = languageTags.flatMap(
    (tag) => localeSchema.safeParse(tag.toLowerCase().split("-")[0]).data ?? [],
  );
  return choice ?? spoken[0] ?? "en";
}
