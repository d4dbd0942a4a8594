import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import type { IconName } from "#constants/icons.ts";
import { GUTTER, RADIUS, TOUCH, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Icon } from "../media/Icon.tsx";
import { Text } from "../typography/Text.tsx";
import { pressable } from "./pressable.ts";

export type Action = {
  label: string;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export type ButtonProps = Action & {
  /** For screen readers, where the label alone doesn't say what it does. */
  name?: string;
  /** Under the label: what it will act on. */
  caption?: string;
  variant?: "filled" | "tinted" | "plain";
  tone?: Tone;
  compact?: boolean;
  /** For a gloved thumb. Its words are cut short before they would move it. */
  large?: boolean;
  /** Shares an `Inline` equally with its neighbours. */
  grow?: boolean;
};

/** Longer ones are set smaller and wrap, since products often differ only in their last word. */
const SHORT_LABEL = 18;

export function Button({
  label,
  name = label,
  icon,
  busy,
  disabled,
  onPress,
  caption,
  variant = "filled",
  tone = "primary",
  compact,
  large,
  grow,
}: ButtonProps): ReactNode {
  const { ink, tint } = useTheme();
  const backgroundColor = { filled: ink[tone], tinted: tint[tone], plain: "transparent" }[variant];
  const labelTone = variant === "filled" ? "inverse" : tone;
  const fullSize = large && label.length <= SHORT_LABEL ? "title" : "strong";
  return (
    <Pressable
      role="button"
      aria-label={name}
      accessibilityHint={caption}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={pressable(
        [
          styles.button,
          (compact || variant === "plain") && styles.compact,
          large && styles.large,
          grow && styles.grow,
          { backgroundColor },
        ],
        disabled,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={ink[labelTone]} />}
      {!busy && icon && <Icon name={icon} tone={labelTone} size={large ? 28 : 20} />}
      <View style={styles.words}>
        <Text
          variant={compact ? "label" : fullSize}
          lines={large ? 2 : undefined}
          tone={labelTone}
          align={caption ? "left" : "center"}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone={labelTone} lines={large ? 1 : undefined}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: TOUCH.main,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: TOUCH.min, minWidth: TOUCH.min, paddingHorizontal: 12 },
  large: {
    minHeight: TOUCH.thumb,
    paddingHorizontal: 8,
    paddingVertical: 0,
    borderRadius: RADIUS.lg,
  },
  grow: { flex: 1 },
  words: { flexShrink: 1 },
});
