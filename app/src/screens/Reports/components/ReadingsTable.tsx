import { localDateOf, weekdayOf, type LoggedReading } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { Row } from "react-native-table-component";
import { pressable } from "#components/buttons/pressable.ts";
import { Icon, Inline, Stack, Text } from "#components/index.ts";
import { RADIUS, TOUCH } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { marksOf, toneOf } from "#services/reports/marks.ts";
import { dotted } from "#services/reports/wording.ts";

const COLUMN_SHARES = [5, 10, 7];

export function TableHead(): ReactNode {
  const { t } = useTranslation("reports");
  const { surface } = useTheme();
  const cells = (["time", "product", "temperature"] as const).map((column) => (
    <Text
      key={column}
      variant="caption"
      tone="muted"
      align={column === "temperature" ? "right" : "left"}
    >
      {t(`columns.${column}`)}
    </Text>
  ));
  return (
    <Row
      data={cells}
      flexArr={COLUMN_SHARES}
      style={{ ...styles.head, backgroundColor: surface.well }}
    />
  );
}

type TableRowProps = { reading: LoggedReading; areaName: string | undefined };

export function TableRow({ reading, areaName }: TableRowProps): ReactNode {
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  const { surface, tint } = useTheme();
  const format = useFormat();
  const { id, capturedAt, tempF, limits, inRange, source } = reading;
  const struck = reading.voided !== null;
  const tone = toneOf(reading);
  const colours = {
    backgroundColor: source === "manual" ? tint.amber : surface.card,
    borderColor: surface.well,
  };

  const cells = [
    <Stack key="time" gap={0}>
      <Text variant="label">
        {format.weekday(weekdayOf(localDateOf(capturedAt, format.timezone)))}
      </Text>
      <Text variant="caption" tone="muted">
        {format.time(capturedAt)}
      </Text>
    </Stack>,
    <Stack key="product" gap={0}>
      <Text variant="label" struck={struck}>
        {reading.productName}
      </Text>
      <Text variant="caption" tone="muted">
        {dotted([areaName, ...marksOf(reading).map((mark) => t(`marks.${mark}`))])}
      </Text>
    </Stack>,
    <Inline key="temperature" gap={4} justify="end">
      <Text variant="strong" tone={tone} struck={struck} tabular>
        {format.temperature(tempF, limits)}
      </Text>
      <Icon name={inRange ? "check-circle" : "alert"} tone={tone} size={14} />
    </Inline>,
  ];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Reading", { readingId: id })}
      style={pressable([styles.row, colours])}
    >
      <Row data={cells} flexArr={COLUMN_SHARES} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  head: { padding: 12, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  row: { minHeight: TOUCH.min, paddingHorizontal: 12, paddingVertical: 8, borderBottomWidth: 1 },
});
