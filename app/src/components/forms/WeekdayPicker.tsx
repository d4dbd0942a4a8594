import { EVERY_WEEKDAY } from "@holdline/core";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { RADIUS, TOUCH } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { pressable } from "../buttons/pressable.ts";
import { Text } from "../typography/Text.tsx";

type WeekdayPickerProps = { value: number[]; onChange(weekdays: number[]): void };

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const { ink, surface } = useTheme();
  const format = useFormat();
  return (
    <View style={styles.week}>
      {EVERY_WEEKDAY.map((day) => {
        const checked = value.includes(day);
        const toggled = EVERY_WEEKDAY.filter((other) =>
          other === day ? !checked : value.includes(other),
        );
        return (
          <Pressable
            key={day}
            role="checkbox"
            aria-checked={checked}
            aria-label={format.weekday(day, "long")}
            onPress={() => onChange(toggled)}
            style={pressable(styles.target)}
          >
            <View style={[styles.day, { backgroundColor: checked ? ink.primary : surface.well }]}>
              <Text
                variant="label"
                tone={checked ? "inverse" : "muted"}
                struck={!checked}
                align="center"
              >
                {format.weekday(day)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", marginHorizontal: -2 },
  target: { flex: 1, paddingHorizontal: 2 },
  day: { minHeight: TOUCH.min, justifyContent: "center", borderRadius: RADIUS.md },
});
