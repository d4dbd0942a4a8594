import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { GUTTER } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";

/** Sits just above its parent, so that what scrolls under the parent melts away instead of being cut. */
export function Fade(): ReactNode {
  const id = useId();
  const { surface } = useTheme();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={GUTTER}>
        <Defs>
          <LinearGradient id={id} x2="0" y2="1">
            <Stop offset={0} stopColor={surface.ground} stopOpacity={0} />
            <Stop offset={1} stopColor={surface.ground} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={GUTTER} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", top: -GUTTER, left: 0, right: 0, pointerEvents: "none" },
});
