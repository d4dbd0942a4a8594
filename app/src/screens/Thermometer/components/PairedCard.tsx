import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  Degrees,
  IconTile,
  Inline,
  Stack,
} from "#components/index.ts";
import { Captioned } from "#components/typography/Captioned.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useThermometer } from "#hooks/useThermometer.ts";
import { isBatteryLow } from "#services/thermometer/index.ts";
import { BatteryBadge } from "./BatteryBadge.tsx";

const EMBLEMS = {
  connected: { tone: "primary", icon: "bluetooth-connect" },
  connecting: { tone: "amber", icon: "bluetooth" },
  disconnected: { tone: "danger", icon: "bluetooth-off" },
} as const;

export function PairedCard(): ReactNode {
  const { t } = useTranslation("thermometer");
  const { thermometer } = useServices();
  const { paired, status, faulty, liveF, battery } = useThermometer((state) => state);
  const [forgetting, setForgetting] = useState(false);

  return (
    <>
      {paired && status !== "unpaired" && (
        <Card gap={16}>
          <Inline gap={12}>
            <IconTile icon="thermometer-bluetooth" tone={EMBLEMS[status].tone} />
            <Captioned
              title={paired.name ?? t("title")}
              caption={t("serial", { serial: paired.serial })}
            >
              <Inline gap={4} wrap>
                <Badge label={t(`status.${status}`)} {...EMBLEMS[status]} />
                {status === "connected" && <BatteryBadge battery={battery} />}
              </Inline>
            </Captioned>
          </Inline>
          {status === "connected" && (
            <Stack align="center">
              <Degrees tempF={liveF} tone={liveF === null ? "muted" : "text"} />
            </Stack>
          )}
          <Inline align="stretch">
            {status !== "connected" && (
              <Button
                label={t("reconnect")}
                busy={status === "connecting"}
                onPress={thermometer.reconnect}
                compact
                grow
              />
            )}
            <Button
              label={t("forget.action")}
              variant="tinted"
              tone="muted"
              onPress={() => setForgetting(true)}
              compact
              grow
            />
          </Inline>
        </Card>
      )}
      {faulty && <Banner tone="danger" title={t("faulty.title")} text={t("faulty.text")} />}
      {status === "connected" && isBatteryLow(battery) && (
        <Banner icon="battery-alert-variant-outline" title={t("lowBattery")} />
      )}
      <ConfirmSheet
        open={forgetting}
        title={t("forget.title")}
        text={t("forget.text")}
        confirmLabel={t("forget.action")}
        onConfirm={thermometer.forget}
        onClose={() => setForgetting(false)}
      />
    </>
  );
}
