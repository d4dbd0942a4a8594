import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner, useSnackbar } from "#components/index.ts";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";

export function SilentPhoneNotice(): ReactNode {
  const { t } = useTranslation("support");
  const { alerts } = useServices();
  const { system } = usePlatform();
  const snackbar = useSnackbar();
  const { permission } = useStore(alerts.store);
  if (permission === null || permission === "granted") return null;

  const allow = permission === "denied" ? system.openSettings : alerts.askPermission;
  return (
    <Banner
      icon="bell-off-outline"
      title={t("inbox.notify")}
      text={t("inbox.notifyText")}
      onPress={() => allow().catch(snackbar.error)}
    />
  );
}
