import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "#components/index.ts";
import { useDevices } from "#hooks/useDevices.ts";

/** A PIN is of no use until there is a device to enter it on. */
export function NoDeviceNotice(): ReactNode {
  const { t } = useTranslation("team");
  const navigation = useNavigation();
  if (useDevices().data?.shared.length !== 0) return null;
  return (
    <Banner
      tone="cold"
      icon="tablet-cellphone"
      title={t("devices.none")}
      text={t("devices.noneText")}
      onPress={() => navigation.navigate("Devices", undefined, { pop: true })}
    />
  );
}
