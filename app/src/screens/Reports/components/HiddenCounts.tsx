import { EXCEPTION_KINDS, type ExceptionCounts } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "#components/index.ts";
import type { Tone } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";

const TONES: Record<keyof ExceptionCounts, Tone> = {
  manual: "amber",
  outOfRange: "danger",
  voided: "amber",
  offLine: "amber",
  unconfirmedDiscards: "danger",
  onTimeByDeviceClock: "amber",
  heldUpByRetemp: "hot",
  refused: "danger",
};

/** What the percentage could hide. */
export function HiddenCounts({ counts }: { counts: ExceptionCounts }): ReactNode {
  const { t } = useTranslation("reports");
  const format = useFormat();
  return (
    <Card>
      <View role="list" aria-label={t("behind")} style={styles.grid}>
        {EXCEPTION_KINDS.map((kind) => (
          <View key={kind} accessible role="listitem" style={styles.cell}>
            <Text variant="title" tone={counts[kind] > 0 ? TONES[kind] : "muted"} tabular>
              {format.number(counts[kind])}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`counts.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  cell: { flexGrow: 1, flexBasis: "40%" },
});
