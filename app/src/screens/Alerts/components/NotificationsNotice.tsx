import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { useStore } from "zustand";
import { Banner, useSnackbar, type Action } from "#components/index.ts";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";

/** Says what this phone will fail to ring for, and leads to the setting. Else it draws nothing. */
export function NotificationsNotice(): ReactNode {
  const { t } = useTranslation("alerts", { keyPrefix: "permission" });
  const { alerts } = useServices();
  const { system } = usePlatform();
  const snackbar = useSnackbar();
  const offer = (label: string, act: () => Promise<void>): Action[] => [
    { label, onPress: () => act().catch(snackbar.error) },
  ];

  return match(useStore(alerts.store))
    .with({ permission: "undetermined" }, () => (
      <Banner
        icon="bell-ring-outline"
        title={t("ask")}
        text={t("text")}
        actions={offer(t("allow"), alerts.askPermission)}
      />
    ))
    .with({ permission: "denied" }, () => (
      <Banner
        icon="bell-off-outline"
        title={t("off")}
        text={t("text")}
        actions={offer(t("settings"), system.openSettings)}
      />
    ))
    .with({ exactAlarmsInDoubt: true }, () => (
      <Banner
        icon="alarm"
        title={t("exact")}
        text={t("exactText")}
        actions={offer(t("settings"), alerts.allowExactAlarms)}
      />
    ))
    .otherwise(() => null);
}
