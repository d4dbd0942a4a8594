import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { AreaType, Holding, Role, RuleKind } from "@holdline/core";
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

export const RULE_EMBLEMS: Record<RuleKind, Emblem> = {
  reheat: { icon: "pot-steam-outline", tone: "hot" },
  chill: { icon: "fridge-outline", tone: "cold" },
  refuse: { icon: "truck-remove-outline", tone: "amber" },
  discard: { icon: "trash-can-outline", tone: "danger" },
};

export const ROLE_EMBLEMS: Record<Role, Emblem> = {
  crew: { icon: "chef-hat", tone: "hot" },
  manager: { icon: "clipboard-account-outline", tone: "primary" },
  franchisee: { icon: "briefcase-outline", tone: "cold" },
};
