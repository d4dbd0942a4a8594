import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { THEMES } from "#constants/theme.ts";

const GREEN = THEMES.light.ink.primary;
const CREAM = THEMES.light.surface.ground;
const AMBER = THEMES.dark.ink.amber;

/** An H whose left stem is a thermometer and whose bar is the line to hold. */
export function Logo({ size = 64 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={GREEN} />
        <Path d="M23 29h20" stroke={AMBER} strokeWidth={6} />
        <Path d="M23 16v26M43 16v32" stroke={CREAM} strokeWidth={8} strokeLinecap="round" />
        <Circle cx={23} cy={44} r={8.5} fill={CREAM} />
        <Circle cx={23} cy={44} r={4} fill={AMBER} />
      </Svg>
    </View>
  );
}
