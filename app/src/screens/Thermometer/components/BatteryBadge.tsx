import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "#components/index.ts";
import type { IconName } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { isBatteryLow } from "#services/thermometer/index.ts";

function iconFor(battery: number | null): IconName {
  if (battery === null) return "battery-unknown";
  if (isBatteryLow(battery)) return "battery-alert-variant-outline";
  return battery < 60 ? "battery-medium" : "battery-high";
}

export function BatteryBadge({ battery }: { battery: number | null }): ReactNode {
  const { t } = useTranslation("thermometer");
  const format = useFormat();
  return (
    <Badge
      label={t("battery", { level: format.percent(battery) })}
      icon={iconFor(battery)}
      tone={isBatteryLow(battery) ? "amber" : "muted"}
    />
  );
}
