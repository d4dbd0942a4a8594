import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Badge, Banner, Inline, Row, Section, Text } from "#components/index.ts";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useThermometer } from "#hooks/useThermometer.ts";
import { BatteryBadge } from "./BatteryBadge.tsx";

/** In dBm. One clipped to the phone is strong; one across the kitchen is weak. */
const SIGNALS = [
  { from: -65, strength: "strong", icon: "signal-cellular-3" },
  { from: -80, strength: "fair", icon: "signal-cellular-2" },
  { from: -Infinity, strength: "weak", icon: "signal-cellular-1" },
] as const;

function SignalBadge({ rssi }: { rssi: number | null }): ReactNode {
  const { t } = useTranslation("thermometer");
  const signal = SIGNALS.find(({ from }) => rssi !== null && rssi >= from);
  return signal && <Badge label={t(`signal.${signal.strength}`)} icon={signal.icon} />;
}

export function NearbyList(): ReactNode {
  const { t } = useTranslation("thermometer");
  const { ink } = useTheme();
  const { ui } = usePlatform();
  const { thermometer } = useServices();
  const nearby = useThermometer((state) => state.nearby);
  const hasOne = useThermometer(({ paired }) => paired !== null);
  const missing = useThermometer(({ status, faulty }) => status !== "connected" && !faulty);
  const pair = useMutation({
    mutationFn: thermometer.pair,
    onSuccess: () => ui.haptic("success"),
  });
  const spinner = <ActivityIndicator aria-hidden color={ink.primary} />;

  return (
    <Section
      title={t(hasOne ? "nearby.others" : "nearby.title")}
      caption={t(hasOne ? "nearby.replace" : "nearby.how")}
    >
      {pair.isError && (
        <Banner tone="danger" title={t("pairFailed.title")} text={t("pairFailed.text")} />
      )}
      {nearby.map(({ peripheralId, name, rssi, battery }) => (
        <Row
          key={peripheralId}
          icon="thermometer-bluetooth"
          title={name ?? t("title")}
          trailing={pair.isPending && pair.variables === peripheralId && spinner}
          onPress={() => pair.mutate(peripheralId)}
        >
          <SignalBadge rssi={rssi} />
          <BatteryBadge battery={battery} />
        </Row>
      ))}
      <Inline justify="center" padding={8}>
        {spinner}
        <Text variant="note" tone="muted" role="status">
          {t("nearby.searching")}
        </Text>
      </Inline>
      {nearby.length === 0 && missing && (
        <Banner tone="muted" title={t("nearby.missing")} text={t("nearby.help")} />
      )}
    </Section>
  );
}
