import { itemKey, type CatalogItem } from "@holdline/core";
import { useDeferredValue, useState } from "react";
import { matchesSearch } from "#i18n/search.ts";

export type Checklist<Item> = {
  search: string;
  setSearch(search: string): void;
  shown: Item[];
  /** Those that the search hides too. */
  ticked: Item[];
  isTicked(item: Item): boolean;
  setTicked(items: Item[], ticked: boolean): void;
};

function matching<Item extends CatalogItem>(items: Item[], search: string): Item[] {
  return search ? items.filter(({ sku, name }) => matchesSearch(`${name} ${sku}`, search)) : items;
}

export function useChecklist<Item extends CatalogItem>(items: Item[]): Checklist<Item> {
  const [search, setSearch] = useState("");
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const shown = matching(items, useDeferredValue(search));
  const isTicked = (item: Item) => keys.has(itemKey(item));

  function setTicked(some: Item[], ticked: boolean): void {
    const next = new Set(keys);
    for (const item of some) next[ticked ? "add" : "delete"](itemKey(item));
    setKeys(next);
  }

  return { search, setSearch, shown, ticked: items.filter(isTicked), isTicked, setTicked };
}
