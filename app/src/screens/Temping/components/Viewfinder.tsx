import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { LiveCamera } from "#components/index.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import type { Shutter } from "../hooks/useShutter.ts";

type ViewfinderProps = {
  shutter: Shutter;
  /** Over the top of the picture. Children go over its foot. */
  top?: ReactNode;
  children?: ReactNode;
};

const SIGHT =
  "M4 36V20A16 16 0 0 1 20 4H36M92 4h16a16 16 0 0 1 16 16V36M124 92v16a16 16 0 0 1-16 16H92M36 124H20A16 16 0 0 1 4 108V92M62 64a2 2 0 0 0 4 0a2 2 0 0 0-4 0";
/** White over a dark edge shows on rice and on a black pan alike. */
const STROKES = [
  { stroke: "#00000055", strokeWidth: 7 },
  { stroke: "white", strokeWidth: 4 },
];

export function Viewfinder({ shutter, top, children }: ViewfinderProps): ReactNode {
  const { ui } = usePlatform();
  useEffect(() => ui.keepAwake(), [ui]);

  return (
    <LiveCamera {...shutter.camera}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.sight]}>
        <Svg width={128} height={128} fill="none" strokeLinecap="round">
          {STROKES.map((pen) => (
            <Path key={pen.stroke} d={SIGHT} {...pen} />
          ))}
        </Svg>
      </View>
      <View>{top}</View>
      {children}
    </LiveCamera>
  );
}

const styles = StyleSheet.create({
  sight: { alignItems: "center", justifyContent: "center" },
});
