import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "#components/index.ts";
import { GUTTER, RADIUS, TOUCH } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import type { MomentPickerProps } from "../ui.ts";

/** How a picker looks while it is closed. */
export function MomentChip({ mode, text }: Pick<MomentPickerProps, "mode" | "text">): ReactNode {
  const { surface } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: surface.well }]}>
      <Icon
        name={mode === "date" ? "calendar-blank-outline" : "clock-outline"}
        tone="primary"
        size={20}
      />
      <Text variant="strong">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: TOUCH.min,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.md,
  },
});
