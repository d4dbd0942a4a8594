import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { RADIUS, TOUCH } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { pressable } from "../buttons/pressable.ts";
import { useEased } from "../charts/useEased.ts";
import { Text } from "../typography/Text.tsx";
import type { ChoiceProps } from "./choice.ts";

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { ink, surface } = useTheme();
  const chosen = options.findIndex((option) => option.value === value);
  const width = 100 / options.length;
  const left = useEased(Math.max(chosen, 0) * width);
  const slide = useAnimatedStyle(() => ({ left: `${left.get()}%` }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: surface.well }]}
    >
      {chosen >= 0 && (
        <Animated.View style={[styles.slot, { width: `${width}%` }, slide]}>
          <View style={[styles.marker, { backgroundColor: ink.primary }]} />
        </Animated.View>
      )}
      {options.map((option, index) => (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-checked={index === chosen}
          onPress={() => onChange(option.value)}
          style={pressable(styles.segment)}
        >
          <Text variant="label" tone={index === chosen ? "inverse" : "text"} align="center">
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.md },
  slot: { position: "absolute", top: 0, bottom: 0, padding: 4 },
  marker: { flex: 1, borderRadius: RADIUS.sm },
  segment: { flex: 1, justifyContent: "center", minHeight: TOUCH.min, padding: 8 },
});
