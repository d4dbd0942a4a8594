import { weekdayOf, type WeeklyReport } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Stack, Text } from "#components/index.ts";
import { RADIUS } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useToday } from "#hooks/useRecords.ts";
import { onTimeText } from "#services/reports/wording.ts";

export function ComplianceCard({ report }: { report: WeeklyReport }): ReactNode {
  const { t } = useTranslation("reports");
  const format = useFormat();
  return (
    <Card gap={16}>
      <Stack gap={0}>
        <Text variant="label" tone="muted">
          {t("compliance")}
        </Text>
        <Text variant="display" tabular>
          {format.percent(report.compliance)}
        </Text>
        <Text variant="note" tone="muted">
          {onTimeText(report, format)}
        </Text>
      </Stack>
      <View role="group" aria-label={t("perDay")} style={styles.chart}>
        {report.days.map((day) => (
          <DayBar key={day.date} {...day} />
        ))}
      </View>
    </Card>
  );
}

/** Green is what was on time, and the red wash above it what wasn't. */
function DayBar({ date, compliance }: WeeklyReport["days"][number]): ReactNode {
  const { ink, tint, surface } = useTheme();
  const format = useFormat();
  const today = useToday();
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.date(date, "long")}: ${format.percent(compliance)}`}
      style={styles.day}
    >
      <Text variant="caption" align="center" tabular>
        {/* Rounded down, so that a day with a miss never reads 100. */}
        {format.percent(compliance === null ? null : Math.floor(compliance))}
      </Text>
      <View
        style={[
          styles.track,
          { backgroundColor: compliance === null ? surface.well : tint.danger },
        ]}
      >
        <View style={{ height: `${compliance ?? 0}%`, backgroundColor: ink.primary }} />
      </View>
      <Text variant="caption" tone={date === today ? "primary" : "muted"} lines={1}>
        {format.weekday(weekdayOf(date))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 4 },
  track: {
    width: "68%",
    height: 104,
    justifyContent: "flex-end",
    borderRadius: RADIUS.sm,
    overflow: "hidden",
  },
});
