import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useThermometer } from "#hooks/useThermometer.ts";
import { BluetoothProblem } from "./components/BluetoothProblem.tsx";
import { NearbyList } from "./components/NearbyList.tsx";
import { PairedCard } from "./components/PairedCard.tsx";

export function ThermometerScreen(): ReactNode {
  const { t } = useTranslation(["thermometer", "common"]);
  const navigation = useNavigation();
  const { thermometer } = useServices();
  const bluetooth = useThermometer((state) => state.bluetooth ?? "on");
  const connected = useThermometer(({ status }) => status === "connected");

  useEffect(() => thermometer.scan(), [thermometer]);

  return (
    <Screen
      title={t("title")}
      footer={connected && <Button label={t("common:actions.done")} onPress={navigation.goBack} />}
    >
      {bluetooth !== "on" && <BluetoothProblem state={bluetooth} />}
      <PairedCard />
      {bluetooth === "on" && <NearbyList />}
    </Screen>
  );
}
