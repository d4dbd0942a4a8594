import { itemKey, type CatalogItem } from "@holdline/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow, EmptyCard, List, Section } from "#components/index.ts";
import type { Checklist } from "../hooks/useChecklist.ts";

type ItemChecklistProps<Item> = {
  checklist: Checklist<Item>;
  /** Gives way to the results while searching. */
  header: ReactNode;
  empty: ReactElement;
  captionOf(item: Item): string;
  onRefresh?(): Promise<unknown>;
};

export function ItemChecklist<Item extends CatalogItem>({
  checklist: { search, shown, isTicked, setTicked },
  header,
  empty,
  captionOf,
  onRefresh,
}: ItemChecklistProps<Item>): ReactNode {
  const { t } = useTranslation("catalog");
  const allTicked = shown.every(isTicked);
  return (
    <List<Item>
      items={shown}
      keyOf={itemKey}
      gap={8}
      onRefresh={onRefresh}
      header={
        <>
          {search ? null : header}
          {shown.length > 0 && (
            <Section
              title={t("count", { count: shown.length })}
              action={{
                label: t(allTicked ? "selectNone" : "selectAll"),
                onPress: () => setTicked(shown, !allTicked),
              }}
            />
          )}
        </>
      }
      empty={
        search ? <EmptyCard icon="magnify" title={t("noMatch")} text={t("noMatchText")} /> : empty
      }
      renderItem={(item) => (
        <CheckRow
          label={item.name}
          caption={captionOf(item)}
          checked={isTicked(item)}
          onChange={(ticked) => setTicked([item], ticked)}
        />
      )}
    />
  );
}
