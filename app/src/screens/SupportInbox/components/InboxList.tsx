import type { SupportPage } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, List, QueryView } from "#components/index.ts";
import type { SupportPages } from "#screens/Support/index.ts";
import { SilentPhoneNotice } from "./SilentPhoneNotice.tsx";

type InboxListProps<Item> = {
  pages: SupportPages<SupportPage<Item>>;
  empty: ReactNode;
  renderItem(item: Item): ReactNode;
};

export function InboxList<Item extends { id: string }>({
  pages,
  empty,
  renderItem,
}: InboxListProps<Item>): ReactNode {
  const { t } = useTranslation("support");
  return (
    <List
      items={pages.data?.items ?? []}
      keyOf={({ id }) => id}
      renderItem={renderItem}
      header={
        <>
          <SilentPhoneNotice />
          {pages.data && pages.error && <Banner icon="cloud-off-outline" title={t("stale")} />}
        </>
      }
      empty={<QueryView query={pages}>{() => empty}</QueryView>}
      onEndReached={pages.loadMore}
      onRefresh={pages.refetch}
    />
  );
}
