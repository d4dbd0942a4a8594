import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "#constants/icons.ts";
import { RADIUS, type Ink, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";

type IconProps = { name: IconName; tone?: Ink; size?: number };

/** Decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, tone = "text", size = 24 }: IconProps): ReactNode {
  const { ink } = useTheme();
  return (
    <View aria-hidden style={[styles.centred, { width: size, height: size }]}>
      <MaterialCommunityIcons name={name} size={size} color={ink[tone]} />
    </View>
  );
}

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "primary", size = 44 }: IconTileProps): ReactNode {
  const { tint } = useTheme();
  return (
    <View
      style={[
        styles.centred,
        styles.tile,
        { width: size, height: size, backgroundColor: tint[tone] },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  tile: { borderRadius: RADIUS.md },
});
