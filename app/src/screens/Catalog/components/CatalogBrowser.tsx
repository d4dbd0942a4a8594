import { findArea, productFinder, type Catalog, type CatalogItem } from "@holdline/core";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, QueryView, Screen, SearchField } from "#components/index.ts";
import { useSetup } from "#hooks/useLog.ts";
import { OfflineBanner } from "#screens/Setup/index.ts";
import { dotted } from "#services/reports/wording.ts";
import type { Guide } from "../hooks/useCatalog.ts";
import { useChecklist } from "../hooks/useChecklist.ts";
import { GuideRow } from "./GuideRow.tsx";
import { InventoryRow } from "./InventoryRow.tsx";
import { ItemChecklist } from "./ItemChecklist.tsx";
import { SelectionActions } from "./SelectionActions.tsx";

type CatalogBrowserProps = {
  catalog: UseQueryResult<Catalog>;
  areaId?: string;
  onGuideRead(guide: Guide): void;
};

export function CatalogBrowser({ catalog, areaId, onGuideRead }: CatalogBrowserProps): ReactNode {
  const { t } = useTranslation(["catalog", "setup"]);
  const setup = useSetup();
  const items = catalog.data?.items ?? [];
  const checklist = useChecklist(items);
  const into = areaId ? findArea(setup, areaId) : undefined;
  const madeFrom = productFinder(
    items,
    setup.products.filter(({ active }) => active),
  );

  function captionOf(item: CatalogItem): string {
    const products = madeFrom(item);
    const areas = setup.areas.filter(
      ({ active, productIds }) => active && products.some(({ id }) => productIds.includes(id)),
    );
    return dotted([item.sku, ...areas.map(({ name }) => name)]);
  }

  return (
    <Screen
      title={t("setup:catalog.title")}
      subtitle={into && t("add.to", { area: into.name })}
      body="list"
      toolbar={
        (items.length > 0 || checklist.search !== "") && (
          <SearchField
            label={t("search")}
            value={checklist.search}
            onChange={checklist.setSearch}
          />
        )
      }
      footer={
        items.length > 0 && (
          <SelectionActions
            items={checklist.ticked}
            into={into}
            onDone={() => checklist.setTicked(checklist.ticked, false)}
          />
        )
      }
    >
      <QueryView query={catalog} inset>
        {({ link, linkable }) => (
          <ItemChecklist
            checklist={checklist}
            captionOf={captionOf}
            onRefresh={catalog.refetch}
            header={
              <>
                <OfflineBanner />
                {(linkable || link) && <InventoryRow link={link} />}
                <GuideRow onRead={onGuideRead} />
              </>
            }
            empty={<EmptyCard icon="book-open-outline" title={t("empty")} text={t("emptyText")} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
