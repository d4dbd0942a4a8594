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

type ButtonProps = Action & {
  /** Under the label: what it will act on. */
  caption?: string;
  variant?: "filled" | "tinted" | "plain";
  tone?: Tone;
  compact?: boolean;
  /** Shares an `Inline` equally with its neighbours. */
  grow?: boolean;
};

export function Button({
  label,
  icon,
  busy,
  disabled,
  onPress,
  caption,
  variant = "filled",
  tone = "primary",
  compact,
  grow,
}: ButtonProps): ReactNode {
  const { ink, tint } = useTheme();
  const backgroundColor = { filled: ink[tone], tinted: tint[tone], plain: "transparent" }[variant];
  const labelTone = variant === "filled" ? "inverse" : tone;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={caption}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={pressable(
        [
          styles.button,
          (compact || variant === "plain") && styles.compact,
          grow && styles.grow,
          { backgroundColor },
        ],
        disabled,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={ink[labelTone]} />}
      {!busy && icon && <Icon name={icon} tone={labelTone} size={20} />}
      <View style={styles.words}>
        <Text
          variant={compact ? "label" : "strong"}
          tone={labelTone}
          align={caption ? "left" : "center"}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone={labelTone}>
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
  grow: { flex: 1 },
  words: { flexShrink: 1 },
});
