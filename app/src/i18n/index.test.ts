import { expect, test } from "vitest";
import { resolveLocale, RESOURCES } from "./index.ts";

function blanksByKey(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) => {
    if (typeof value !== "string") return blanksByKey(value, `${prefix}${key}.`);
    // A language may write "one" as a word.
    const blanks = [...value.matchAll(/{{(\w+)/g)]
      .map(([, name]) => name)
      .filter((name) => name !== "count");
    return `${prefix}${key}: ${[...new Set(blanks)].sort()}`;
  });
}

test.each(["es", "fr"])("%s has English's keys, with the same blanks", (locale) => {
  expect(blanksByKey(RESOURCES[locale]).sort()).toEqual(blanksByKey(RESOURCES.en).sort());
});

test.each([
  [null, ["es-MX", "en-US"], "es"],
  [null, ["de-DE", "FR-ca"], "fr"],
  [null, ["ja-JP"], "en"],
  ["fr", ["es-ES"], "fr"],
])("choice %s on a phone set to %j gives %s", (choice, tags, locale) => {
  expect(resolveLocale(choice, tags)).toBe(locale);
});
