import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { clamp, useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { RADIUS, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useEased } from "./useEased.ts";

type ProgressProps = {
  /** From 0 to 1. */
  value: number;
  /** Its name for screen readers. */
  label: string;
  tone?: Tone;
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function describe(label: string, value: number): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(value * 100),
  };
}

type ProgressRingProps = ProgressProps & { size?: number; children?: ReactNode };

export function ProgressRing({
  value,
  label,
  tone = "primary",
  size = 88,
  children,
}: ProgressRingProps): ReactNode {
  const { ink, surface } = useTheme();
  const strokeWidth = size / 9;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: "none",
    strokeWidth,
  };
  const length = 2 * Math.PI * ring.r;
  const share = useEased(clamp(value, 0, 1));
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - share.get()) }));

  return (
    <View {...describe(label, value)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={surface.well} />
          {value > 0 && (
            <AnimatedCircle
              {...ring}
              stroke={ink[tone]}
              strokeLinecap="round"
              strokeDasharray={length}
              animatedProps={arc}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressBar({ value, label, tone = "primary" }: ProgressProps): ReactNode {
  const { ink, surface } = useTheme();
  const share = useEased(clamp(value, 0, 1));
  const fill = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
  return (
    <View {...describe(label, value)} style={[styles.bar, { backgroundColor: surface.well }]}>
      <Animated.View style={[styles.bar, { backgroundColor: ink[tone] }, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  bar: { height: 8, borderRadius: RADIUS.round },
});
