import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "#components/index.ts";
import type { Emblem } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useThermometer } from "#hooks/useThermometer.ts";
import { isBatteryLow, type ThermometerState } from "#services/thermometer/index.ts";

const EMBLEMS: Record<ThermometerState["status"], Partial<Emblem>> = {
  unpaired: { icon: "thermometer-plus", tone: "amber" },
  connecting: { icon: "bluetooth-transfer" },
  connected: { icon: "thermometer-bluetooth", tone: "primary" },
  disconnected: { icon: "thermometer-off", tone: "danger" },
};

export function ThermometerChip(): ReactNode {
  const { t } = useTranslation(["home", "temping"]);
  const navigation = useNavigation();
  const format = useFormat();
  const status = useThermometer((state) => state.status);
  const battery = useThermometer((state) => state.battery);
  const open = () => navigation.navigate("Thermometer");

  if (status === "connected" && isBatteryLow(battery)) {
    const label = t("temping:thermometer.lowBattery", { percent: format.percent(battery) });
    return <Chip label={label} icon="battery-alert-variant-outline" tone="amber" onPress={open} />;
  }
  return <Chip label={t(`thermometer.${status}`)} {...EMBLEMS[status]} onPress={open} />;
}
