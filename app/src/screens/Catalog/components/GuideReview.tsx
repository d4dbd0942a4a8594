import { itemKey, MAX_CATALOG_ITEMS, type CatalogItem } from "@holdline/core";
import { usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppError } from "#api/AppError.ts";
import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyCard,
  ErrorBanner,
  Screen,
  SearchField,
  Text,
  useSheets,
  useSnackbar,
} from "#components/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { useCatalogActions, type Guide } from "../hooks/useCatalog.ts";
import { useChecklist } from "../hooks/useChecklist.ts";
import { ItemChecklist } from "./ItemChecklist.tsx";

type GuideReviewProps = { guide: Guide; catalog: CatalogItem[]; onClose(): void };

function without(items: CatalogItem[], others: CatalogItem[]): CatalogItem[] {
  const known = new Set(others.map(itemKey));
  return items.filter((item) => !known.has(itemKey(item)));
}

export function GuideReview({ guide, catalog, onClose }: GuideReviewProps): ReactNode {
  const { t } = useTranslation(["catalog", "common"]);
  const snackbar = useSnackbar();
  const actions = useCatalogActions();
  const sheets = useSheets<"leave">();
  const fresh = without(guide.items, catalog);
  const checklist = useChecklist(fresh);
  const { ticked } = checklist;
  const known = guide.items.length - fresh.length;

  const keep = useMutation({
    async mutationFn(items: CatalogItem[]) {
      // The server would refuse only the batch that overflows, and keep those before it.
      if (catalog.length + items.length > MAX_CATALOG_ITEMS) throw new AppError("catalog_full");
      await actions.keep(items);
    },
    onSuccess(_, items) {
      snackbar.success(t("guide.kept", { count: items.length }));
      onClose();
    },
  });
  usePreventRemove(true, () => (ticked.length > 0 ? sheets.open("leave") : onClose()));

  return (
    <Screen
      title={t("guide.title")}
      subtitle={guide.fileName}
      body="list"
      toolbar={
        fresh.length > 0 && (
          <SearchField
            label={t("search")}
            value={checklist.search}
            onChange={checklist.setSearch}
          />
        )
      }
      footer={
        fresh.length > 0 && (
          <>
            <ErrorBanner error={keep.error} />
            <Button
              label={
                ticked.length > 0 ? t("guide.keep", { count: ticked.length }) : t("guide.choose")
              }
              disabled={ticked.length === 0}
              busy={keep.isPending}
              onPress={() => keep.mutate(ticked)}
            />
          </>
        )
      }
    >
      <ItemChecklist
        checklist={checklist}
        captionOf={({ sku }) => sku}
        header={
          <>
            {guide.skipped.count > 0 && (
              <Banner
                title={t("guide.skipped", { count: guide.skipped.count })}
                text={dotted(guide.skipped.examples)}
              />
            )}
            {fresh.length > 0 && known > 0 && (
              <Banner tone="cold" title={t("guide.known", { count: known })} />
            )}
            {fresh.length > 0 && <Text tone="muted">{t("guide.hint")}</Text>}
          </>
        }
        empty={
          <EmptyCard
            icon="check-circle-outline"
            title={t("guide.allKnown")}
            action={{ label: t("common:actions.done"), onPress: onClose }}
          />
        }
      />
      <ConfirmSheet
        {...sheets.propsOf("leave")}
        title={t("common:form.unsaved")}
        text={t("guide.leaveText")}
        confirmLabel={t("common:form.leave")}
        onConfirm={onClose}
      />
    </Screen>
  );
}
