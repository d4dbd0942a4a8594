import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { AreaType, Holding } from "@holdline/core";
import type { Tone } from "./theme.ts";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export type Emblem = { icon: IconName; tone: Tone };

export const AREA_EMBLEMS: Record<AreaType, Emblem> = {
  hot_hold: { icon: "fire", tone: "hot" },
  cold_hold: { icon: "snowflake", tone: "cold" },
  receiving: { icon: "truck-outline", tone: "amber" },
  prep: { icon: "knife", tone: "primary" },
};

export const HOLDING_EMBLEMS: Record<Holding, Emblem> = {
  hot: { icon: "fire", tone: "hot" },
  chilled: { icon: "fridge-outline", tone: "cold" },
  frozen: { icon: "snowflake", tone: "cold" },
};
