import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { pressable } from "#components/buttons/pressable.ts";
import { Icon, Text, type Action } from "#components/index.ts";
import type { IconName } from "#constants/icons.ts";
import { RADIUS } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";

export const THUMB_HEIGHT = 72;
const DOUBLE_TAP_MS = 300;
/** Longer ones are set smaller and wrap, since products often differ only in their last word. */
const SHORT_LABEL = 18;

export type ThumbAction = Action & { icon: IconName };

type ThumbButtonProps = ThumbAction & {
  caption?: string;
  /** For screen readers, where the label alone doesn't say what it does. */
  name?: string;
};

/**
 * Capture, confirm and Capture again all happen on this one spot, so that a gloved thumb needn't
 * move. Each ignores its first moments, or a double tap on one would press the next.
 */
export function ThumbButton({
  label,
  name = label,
  caption,
  icon,
  busy,
  disabled,
  onPress,
}: ThumbButtonProps): ReactNode {
  const { ink } = useTheme();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={pressable(
        [styles.button, !settled && styles.settling, { backgroundColor: ink.primary }],
        disabled,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink.inverse} style={styles.spinner} />
      ) : (
        <Icon name={icon} tone="inverse" size={28} />
      )}
      <View style={styles.words}>
        <Text variant={label.length > SHORT_LABEL ? "strong" : "title"} tone="inverse" lines={2}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone="inverse" lines={1}>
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
    minHeight: THUMB_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADIUS.lg,
  },
  settling: { pointerEvents: "none" },
  spinner: { width: 28 },
  words: { flexShrink: 1 },
});
