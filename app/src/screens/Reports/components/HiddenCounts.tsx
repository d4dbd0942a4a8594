import { EXCEPTION_KINDS, type ExceptionCounts } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, IconTile, Inline, Stack, Text } from "#components/index.ts";
import type { Emblem } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";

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

/** What the percentage could hide, with whatever happened first. */
export function HiddenCounts({ counts }: { counts: ExceptionCounts }): ReactNode {
  const { t } = useTranslation("reports");
  const kinds = [...EXCEPTION_KINDS].sort(
    (one, other) => Math.sign(counts[other]) - Math.sign(counts[one]),
  );
  return (
    <Card>
      <Text variant="label" tone="muted">
        {t("behind")}
      </Text>
      <View role="list" style={styles.list}>
        {kinds.map((kind) => (
          <Count key={kind} kind={kind} count={counts[kind]} />
        ))}
      </View>
    </Card>
  );
}

function Count({ kind, count }: { kind: Kind; count: number }): ReactNode {
  const { t } = useTranslation("reports");
  const format = useFormat();
  const tone = count > 0 ? EMBLEMS[kind].tone : "muted";
  return (
    <View accessible role="listitem">
      <Inline gap={12}>
        <IconTile icon={EMBLEMS[kind].icon} tone={tone} size={32} />
        <Stack grow>
          <Text variant={count > 0 ? "label" : "note"} tone={count > 0 ? "text" : "muted"}>
            {t(`counts.${kind}`)}
          </Text>
        </Stack>
        <Text variant="strong" tone={tone} tabular>
          {format.number(count)}
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
