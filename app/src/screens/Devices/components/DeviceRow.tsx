import { HOUR_MS, msBetween, type ListedDevice } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { useNow } from "#hooks/useNow.ts";

const LONG_SILENCE_MS = 4 * HOUR_MS;

type DeviceRowProps = { device: ListedDevice; onPress?(): void };

export function DeviceRow({ device, onPress }: DeviceRowProps): ReactNode {
  const { t } = useTranslation("team");
  const { deviceId } = useAuth();
  const format = useFormat();
  const now = useNow();
  const shared = device.linkedAt !== null;
  const silent = shared && msBetween(device.lastSyncedAt, now) > LONG_SILENCE_MS;
  return (
    <Row
      icon={shared ? "tablet-cellphone" : "cellphone"}
      tone={shared ? "cold" : "muted"}
      title={device.name}
      caption={device.ownerName ?? undefined}
      onPress={onPress}
    >
      <Badge
        icon={silent ? "cloud-alert-outline" : "cloud-check-outline"}
        tone={silent ? "amber" : "muted"}
        label={t("devices.synced", { ago: format.ago(device.lastSyncedAt, now) })}
      />
      {device.id === deviceId && <Badge tone="primary" label={t("devices.thisOne")} />}
    </Row>
  );
}
