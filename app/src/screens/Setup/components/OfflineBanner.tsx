import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "#components/index.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation("setup");
  const { online } = useSyncStatus();
  return online === false && <Banner icon="cloud-off-outline" title={t("offline")} />;
}
