import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard } from "#components/index.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import type { BluetoothState } from "#platform/bluetooth.ts";

export function BluetoothProblem({ state }: { state: Exclude<BluetoothState, "on"> }): ReactNode {
  const { t } = useTranslation(["thermometer", "common"]);
  const { system } = usePlatform();
  const openSettings = { label: t("common:actions.openSettings"), onPress: system.openSettings };
  return (
    <EmptyCard
      icon="bluetooth-off"
      tone="amber"
      title={t(`bluetooth.${state}.title`)}
      text={t(`bluetooth.${state}.text`)}
      action={state === "unsupported" ? undefined : openSettings}
    />
  );
}
