import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { TYPE, type Ink } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";

export type TextProps = {
  variant?: keyof typeof TYPE;
  tone?: Ink;
  align?: "left" | "center" | "right";
  /** Cuts the text short after this many lines. */
  lines?: number;
  struck?: boolean;
  /** Digits of one width, for figures that tick or line up. */
  tabular?: boolean;
  selectable?: boolean;
  role?: "heading" | "alert" | "status";
  children: ReactNode;
};

/** Large type has less room to grow before it leaves a small screen. */
const LARGEST_SCALED_SIZE = 48;

export function Text({
  variant = "body",
  tone = "text",
  align,
  lines,
  struck,
  tabular,
  ...rest
}: TextProps): ReactNode {
  const { ink } = useTheme();
  return (
    <NativeText
      {...rest}
      numberOfLines={lines}
      maxFontSizeMultiplier={Math.max(1, LARGEST_SCALED_SIZE / TYPE[variant].fontSize)}
      style={[
        styles.text,
        TYPE[variant],
        { color: ink[tone], textAlign: align },
        struck && styles.struck,
        tabular && styles.tabular,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  struck: { textDecorationLine: "line-through" },
  tabular: { fontVariant: ["tabular-nums"] },
});
