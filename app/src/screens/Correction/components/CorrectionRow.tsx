import { isUnresolved, msBetween, SECOND_MS, type Correction } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { Badge, Row, Text } from "#components/index.ts";
import type { Emblem } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useMay } from "#hooks/useAuth.ts";
import { useNow } from "#hooks/useNow.ts";
import { dotted } from "#services/reports/wording.ts";

type CorrectionRowProps = { correction: Correction; areaName?: string };

export function CorrectionRow({ correction, areaName }: CorrectionRowProps): ReactNode {
  const { t } = useTranslation("correction");
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow(SECOND_MS);
  const destination = useMay("capture") ? "Correction" : "Reading";
  const { reading, deadline } = correction;

  const { label, icon, tone } = match(correction)
    .returnType<Emblem & { label: string }>()
    .with({ awaitsDiscard: true }, { outcome: "open", nextAttempt: null }, () => ({
      label: t("discard.pending"),
      icon: "delete-alert",
      tone: "danger",
    }))
    .with({ outcome: "open" }, () => ({
      label: t("retemp.within", { duration: format.duration(msBetween(now, deadline)) }),
      icon: "thermometer-alert",
      tone: "hot",
    }))
    .with({ outcome: "resolved" }, () => ({
      label: t("outcomes.resolved"),
      icon: "thermometer-check",
      tone: "primary",
    }))
    .with({ outcome: "discarded" }, () => ({
      label: t("outcomes.discarded"),
      icon: "delete-outline",
      tone: "muted",
    }))
    .exhaustive();

  const urgent = isUnresolved(correction);
  const facts = [format.temperature(reading.tempF, reading.limits), format.time(reading.at)];
  return (
    <Row
      icon={icon}
      tone={tone}
      urgent={urgent}
      title={reading.productName}
      caption={dotted([areaName, ...facts])}
      onPress={() => navigation.navigate(destination, { readingId: reading.id })}
    >
      {urgent ? (
        <Text variant="strong" tone={tone} tabular>
          {label}
        </Text>
      ) : (
        <Badge label={label} tone={tone} />
      )}
    </Row>
  );
}
