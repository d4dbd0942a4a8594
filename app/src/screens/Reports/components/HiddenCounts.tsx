import { EXCEPTION_KINDS, type ExceptionCounts } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, IconTile, Inline, Stack, Text } from "#components/index.ts";
import type { Emblem } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { dotted } from "#services/reports/wording.ts";

type Kind = keyof ExceptionCounts;

const EMBLEMS: Record<Kind, Emblem> = {
  manual: { icon: "pencil", tone: "amber" },
  outOfRange: { icon: "alert", tone: "danger" },
  voided: { icon: "cancel", tone: "amber" },
  offLine: { icon: "food-off-outline", tone: "amber" },
  unconfirmedDiscards: { icon: "delete-alert", tone: "danger" },
  onTimeByDeviceClock: { icon: "clock-alert-outline", tone: "amber" },
  heldUpByRetemp: { icon: "thermometer-alert", tone: "hot" },
  refused: { icon: "close-octagon-outline", tone: "danger" },
};

/** What the percentage could hide. Those at zero share a line. */
export function HiddenCounts({ counts }: { counts: ExceptionCounts }): ReactNode {
  const { t } = useTranslation("reports");
  const some = EXCEPTION_KINDS.filter((kind) => counts[kind] > 0);
  const none = EXCEPTION_KINDS.filter((kind) => counts[kind] === 0);
  return (
    <Card>
      <Text variant="label" tone="muted">
        {t("behind")}
      </Text>
      {some.map((kind) => (
        <Count key={kind} kind={kind} count={counts[kind]} />
      ))}
      {none.length > 0 && (
        <Stack gap={2}>
          <Text variant="label">{t("noneOf")}</Text>
          <Text variant="note" tone="muted">
            {dotted(none.map((kind) => t(`counts.${kind}`)))}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

function Count({ kind, count }: { kind: Kind; count: number }): ReactNode {
  const { t } = useTranslation("reports");
  const format = useFormat();
  const { icon, tone } = EMBLEMS[kind];
  return (
    <View accessible>
      <Inline gap={12}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Stack grow>
          <Text variant="label">{t(`counts.${kind}`)}</Text>
        </Stack>
        <Text variant="strong" tone={tone} tabular>
          {format.number(count)}
        </Text>
      </Inline>
    </View>
  );
}
