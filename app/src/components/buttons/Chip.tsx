import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import type { IconName } from "#constants/icons.ts";
import { GUTTER, RADIUS, TOUCH, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import type { ChoiceProps } from "../forms/choice.ts";
import { Icon } from "../media/Icon.tsx";
import { Text } from "../typography/Text.tsx";
import { pressable } from "./pressable.ts";

type ChipProps = { label: string; icon?: IconName; onPress(): void } & (
  | { role?: "button"; tone?: Tone; checked?: never }
  | { role: "radio" | "checkbox"; checked: boolean; tone?: never }
);

export function Chip({
  label,
  icon,
  role = "button",
  tone,
  checked,
  onPress,
}: ChipProps): ReactNode {
  const { ink, surface, tint } = useTheme();
  const resting = tone ? tint[tone] : surface.card;
  const labelTone = checked ? "inverse" : tone;
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={pressable([styles.chip, { backgroundColor: checked ? ink.primary : resting }])}
    >
      {icon && <Icon name={icon} tone={labelTone} size={20} />}
      <Text variant="label" tone={labelTone}>
        {label}
      </Text>
    </Pressable>
  );
}

function RadioChips<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      checked={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** One choice among chips that wrap, so that all are in sight. */
export function ChipGroup<Value>(choice: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={choice.label} style={styles.group}>
      <RadioChips {...choice} />
    </View>
  );
}

/** One choice among chips that scroll sideways, out to the screen's edges. */
export function ChipBar<Value>(choice: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={choice.label}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <RadioChips {...choice} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    minHeight: TOUCH.min,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.round,
  },
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  bar: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
