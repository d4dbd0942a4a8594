import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { CARD_GAP, GUTTER, RADIUS, type Space, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { pressable } from "../buttons/pressable.ts";

type CardProps = {
  tone?: Tone;
  gap?: Space;
  padding?: Space;
  onPress?(): void;
  children: ReactNode;
};

export function Card({
  tone,
  gap = CARD_GAP,
  padding = GUTTER,
  onPress,
  children,
}: CardProps): ReactNode {
  const { surface, tint } = useTheme();
  const style = {
    gap,
    padding,
    borderRadius: RADIUS.lg,
    backgroundColor: tone ? tint[tone] : surface.card,
  };
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} style={pressable(style)}>
      {children}
    </Pressable>
  );
}

export function Divider(): ReactNode {
  const { surface } = useTheme();
  return <View style={{ height: 1, backgroundColor: surface.well }} />;
}
