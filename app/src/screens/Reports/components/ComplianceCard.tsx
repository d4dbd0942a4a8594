import { weekdayOf, type LocalDate, type WeeklyReport } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { pressable } from "#components/buttons/pressable.ts";
import { Card, Stack, Text } from "#components/index.ts";
import { complianceTone, RADIUS } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useToday } from "#hooks/useRecords.ts";
import { logsOn } from "#screens/Logs/index.ts";
import { onTimeText } from "#services/reports/wording.ts";

export function ComplianceCard({ report }: { report: WeeklyReport }): ReactNode {
  const { t } = useTranslation("reports");
  const format = useFormat();
  const today = useToday();
  return (
    <Card gap={16}>
      <Stack gap={0}>
        <Text variant="label" tone="muted">
          {t("compliance")}
        </Text>
        <Text variant="display" tone={complianceTone(report.compliance)} tabular>
          {format.percent(report.compliance)}
        </Text>
        <Text variant="note" tone="muted">
          {onTimeText(report, format)}
        </Text>
      </Stack>
      <View role="group" aria-label={t("perDay")} style={styles.chart}>
        {report.days.map((day) => (
          <DayBar key={day.date} {...day} today={today} />
        ))}
      </View>
    </Card>
  );
}

type DayBarProps = WeeklyReport["days"][number] & { today: LocalDate };

/** Green is what was on time, and the red wash above it what wasn't. It opens that day's log. */
function DayBar({ date, compliance, today }: DayBarProps): ReactNode {
  const { ink, tint, surface } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${format.date(date, "long")}: ${format.percent(compliance)}`}
      disabled={date > today}
      onPress={() => navigation.navigate("Tabs", { screen: "Logs", params: logsOn(date, today) })}
      style={pressable(styles.day)}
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
    </Pressable>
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
