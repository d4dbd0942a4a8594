import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { CARD_GAP, RADIUS } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Card } from "../layout/Card.tsx";
import { Inline, Stack } from "../layout/Stack.tsx";

type SkeletonProps = { width?: DimensionValue; height?: number };

export function Skeleton({ width = "100%", height = 16 }: SkeletonProps): ReactNode {
  const { surface } = useTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );

  const borderRadius = height > 24 ? RADIUS.md : RADIUS.xs;
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: surface.well }, pulse]}
    />
  );
}

export function SkeletonRows({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={{ gap: CARD_GAP }}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Inline gap={12}>
            <Skeleton width={44} height={44} />
            <Stack gap={8} grow>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={12} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </View>
  );
}
