import type { Product } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { match, P } from "ts-pattern";
import { Button, Card, IconTile, Inline, Stack, Text, type Action } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useThermometer } from "#hooks/useThermometer.ts";
import type { ThermometerState } from "#services/thermometer/index.ts";
import type { Shutter } from "../hooks/useShutter.ts";
import { ThumbButton } from "./ThumbButton.tsx";

type Trouble = "unpaired" | "bluetooth" | "connecting" | "faulty" | "disconnected";

function troubleOf(thermometer: ThermometerState): Trouble | null {
  return match(thermometer)
    .returnType<Trouble | null>()
    .with({ status: "connected" }, () => null)
    .with({ status: "unpaired" }, () => "unpaired")
    .with({ bluetooth: P.not(P.union("on", null)) }, () => "bluetooth")
    .with({ status: "connecting" }, () => "connecting")
    .with({ status: "disconnected" }, ({ faulty }) => (faulty ? "faulty" : "disconnected"))
    .exhaustive();
}

type CaptureControlProps = {
  shutter: Shutter;
  next?: Product;
  /** Finish goes beside Capture, and takes its place under the thumb when it `leads`. */
  finish?: { leads: boolean; onPress(): void };
  onManual(): void;
};

/** Capture; or, with no thermometer connected, why not and the ways on. */
export function CaptureControl({
  shutter,
  next,
  finish,
  onManual,
}: CaptureControlProps): ReactNode {
  const { t } = useTranslation("temping");
  const trouble = useThermometer(troubleOf);
  const temp: Action = trouble
    ? { label: t("manualEntry"), icon: "pencil", onPress: onManual }
    : {
        label: t("capture"),
        icon: "camera-iris",
        busy: shutter.busy,
        disabled: !shutter.ready,
        onPress: shutter.press,
      };
  const end: Action | undefined = finish && {
    label: t("finish"),
    icon: "flag-checkered",
    onPress: finish.onPress,
  };
  const [main, beside] = end && finish?.leads ? [end, temp] : [temp, end];

  return (
    <>
      {trouble && main === temp && <TroubleBanner trouble={trouble} />}
      <Inline align="stretch">
        {beside && <Button key={beside.label} {...beside} icon={undefined} variant="tinted" />}
        <Stack grow>
          <ThumbButton
            key={main.label}
            {...main}
            caption={next && t("aim.nextIs", { product: next.name })}
          />
        </Stack>
      </Inline>
    </>
  );
}

function TroubleBanner({ trouble }: { trouble: Trouble }): ReactNode {
  const { t } = useTranslation("temping");
  const { thermometer } = useServices();
  const navigation = useNavigation();

  const toPairing = () => navigation.navigate("Thermometer");
  const remedy = match(trouble)
    .returnType<Action>()
    .with("unpaired", () => ({ label: t("thermometer.pair"), onPress: toPairing }))
    .with("bluetooth", () => ({ label: t("thermometer.fix"), onPress: toPairing }))
    .with("connecting", "faulty", "disconnected", () => ({
      label: t("thermometer.reconnect"),
      busy: trouble === "connecting",
      onPress: thermometer.reconnect,
    }))
    .exhaustive();
  return (
    <View role="status" aria-live="polite">
      <Card tone="amber" padding={4}>
        <Inline gap={4}>
          <IconTile icon="thermometer-off" tone="amber" />
          <Stack grow>
            <Text variant="label">{t(`thermometer.${trouble}`)}</Text>
          </Stack>
          <Button {...remedy} variant="plain" compact />
        </Inline>
      </Card>
    </View>
  );
}
