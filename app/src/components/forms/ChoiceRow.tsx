import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GUTTER, RADIUS, TOUCH } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { pressable } from "../buttons/pressable.ts";
import { Icon } from "../media/Icon.tsx";
import { Captioned } from "../typography/Captioned.tsx";
import type { ChoiceProps, Option } from "./choice.ts";

type CheckRowProps = Omit<Option<unknown>, "value"> & {
  checked: boolean;
  disabled?: boolean;
  /** At the right, outside the part that is pressed, so it may hold a button. */
  trailing?: ReactNode;
  onChange(checked: boolean): void;
};

const MARKS = {
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
} as const;

function ChoiceRow({
  role,
  label,
  caption,
  icon,
  tone,
  checked,
  disabled,
  trailing,
  onChange,
}: CheckRowProps & { role: keyof typeof MARKS }): ReactNode {
  const { surface, tint } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: checked ? tint.primary : surface.card }]}>
      <Pressable
        role={role}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={pressable(styles.body, disabled && !checked)}
      >
        <Icon name={MARKS[role][checked ? "on" : "off"]} tone={checked ? "primary" : "muted"} />
        <Captioned title={label} caption={caption} variant={caption ? "strong" : "body"} />
        {icon && <Icon name={icon} tone={tone ?? "muted"} />}
      </Pressable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export function CheckRow(props: CheckRowProps): ReactNode {
  return <ChoiceRow role="checkbox" {...props} />;
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: offered, ...option }) => (
        <ChoiceRow
          key={String(offered)}
          role="radio"
          {...option}
          checked={offered === value}
          onChange={() => onChange(offered)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  card: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.md },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TOUCH.main,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  trailing: { padding: 8, paddingLeft: 0 },
});
