import { Image, type ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "#constants/icons.ts";
import { RADIUS, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Icon } from "./Icon.tsx";

type PhotoProps = {
  source: ImageSource | null | undefined;
  /** A square thumbnail of this side, or the full width at 4:3. */
  size?: number | "wide";
  /** Leave it out where the words beside the photo already name it. */
  label?: string;
  /** Shown while it loads, and when there is no photo. */
  icon?: IconName;
  tone?: Tone;
};

export function Photo({
  source,
  size = 48,
  label,
  icon = "image-outline",
  tone = "muted",
}: PhotoProps): ReactNode {
  const { tint } = useTheme();
  const shape = size === "wide" ? styles.wide : { width: size, height: size };
  return (
    <View aria-hidden={!label} style={[styles.frame, shape, { backgroundColor: tint[tone] }]}>
      <Icon name={icon} tone={tone} size={size === "wide" ? 48 : 24} />
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel={label ?? ""}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
    overflow: "hidden",
  },
  wide: { width: "100%", aspectRatio: 4 / 3, borderRadius: RADIUS.lg },
});
