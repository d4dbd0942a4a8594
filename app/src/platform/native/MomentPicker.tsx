import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import { pressable } from "#components/buttons/pressable.ts";
import { TOUCH } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import type { MomentPickerProps } from "../ui.ts";
import { MomentChip } from "./MomentChip.tsx";

/** The pickers want a whole local date: noon of a day, or a time on a day when no clocks changed. */
const CODECS = {
  date: { pattern: "yyyy-MM-dd", toDate: (date: string) => parseISO(`${date}T12:00`) },
  time: { pattern: "HH:mm", toDate: (time: string) => parseISO(`2025-01-15T${time}`) },
};

export function MomentPicker({
  mode,
  value,
  min,
  max,
  label,
  text,
  language,
  onChange,
}: MomentPickerProps): ReactNode {
  const { scheme, ink } = useTheme();
  const { pattern, toDate } = CODECS[mode];
  const picker = {
    mode,
    value: toDate(value),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, pattern)),
  };

  if (Platform.OS === "android") {
    return (
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: language !== "en" })}
        style={pressable(styles.target)}
      >
        <MomentChip mode={mode} text={text} />
      </Pressable>
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      locale={language}
      themeVariant={scheme}
      accentColor={ink.primary}
      accessibilityLabel={label}
      style={styles.target}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH.min } });
