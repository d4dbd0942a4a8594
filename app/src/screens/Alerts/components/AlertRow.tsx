import type { Alert, AlertKind, Instant } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row, Text } from "#components/index.ts";
import type { Emblem } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { standingOf } from "#services/alerts/standing.ts";
import { targetOfAlert } from "#services/alerts/target.ts";
import { wordAlert } from "#services/alerts/wording.ts";
import { dotted } from "#services/reports/wording.ts";

const EMBLEMS: Record<AlertKind | "settled" | "stale", Emblem> = {
  reminder: { icon: "clock-outline", tone: "amber" },
  missed: { icon: "clock-alert-outline", tone: "danger" },
  discard: { icon: "trash-can-outline", tone: "danger" },
  digest: { icon: "text-box-outline", tone: "cold" },
  support: { icon: "chat-outline", tone: "cold" },
  test: { icon: "bell-check-outline", tone: "muted" },
  settled: { icon: "check-circle-outline", tone: "primary" },
  stale: { icon: "clock-outline", tone: "muted" },
};

type AlertRowProps = { alert: Alert; isNew: boolean; now: Instant };

export function AlertRow({ alert, isNew, now }: AlertRowProps): ReactNode {
  const { t } = useTranslation("alerts");
  const format = useFormat();
  const { taps } = useServices().alerts;
  const { memberships } = useAuth();
  const standing = standingOf(alert, now);
  const { title, lines } = wordAlert(alert, format.locale);
  const place = "restaurantName" in alert && memberships.length > 1 && alert.restaurantName;

  return (
    <Row
      {...EMBLEMS[standing === "open" ? alert.kind : standing]}
      title={title}
      caption={lines.join("\n")}
      onPress={alert.kind === "test" ? undefined : () => taps.open(targetOfAlert(alert))}
    >
      {isNew && standing === "open" && <Badge label={t("unread")} tone="primary" />}
      <Text variant="caption" tone="muted">
        {dotted([place, format.ago(alert.at, now)])}
      </Text>
    </Row>
  );
}
