import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBanner, Row } from "#components/index.ts";
import { useCatalogActions, type Guide } from "../hooks/useCatalog.ts";

export function GuideRow({ onRead }: { onRead(guide: Guide): void }): ReactNode {
  const { t } = useTranslation("catalog");
  const open = useMutation({
    mutationFn: useCatalogActions().openGuide,
    onSuccess: (guide) => guide && onRead(guide),
  });
  return (
    <>
      <Row
        icon={open.isPending ? "timer-sand" : "file-table-outline"}
        tone="cold"
        title={t("guide.import")}
        caption={t(open.isPending ? "guide.reading" : "guide.caption")}
        onPress={open.isPending ? undefined : open.mutate}
      />
      <ErrorBanner error={open.error} />
    </>
  );
}
