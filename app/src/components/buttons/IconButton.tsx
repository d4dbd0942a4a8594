import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { IconName } from "#constants/icons.ts";
import { RADIUS, TOUCH, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Icon } from "../media/Icon.tsx";
import { pressable } from "./pressable.ts";

export type IconButtonProps = {
  icon: IconName;
  /** Its name for screen readers. */
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
};

export function IconButton({ icon, label, tone, disabled, onPress }: IconButtonProps): ReactNode {
  const { surface, tint } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={pressable(
        [styles.button, { backgroundColor: tone ? tint[tone] : surface.card }],
        disabled,
      )}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH.min,
    height: TOUCH.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
