import { z } from "zod";
import type { Limits } from "../temperature.ts";
import type { RuleKind } from "./correctiveRules.ts";
import type { Preset } from "./presets.ts";
import type { AreaType } from "./setup.ts";

export const holdingSchema = z.enum(["frozen", "chilled", "hot"]);
export type Holding = z.infer<typeof holdingSchema>;

/** Null where it differs from product to product. */
export const AREA_HOLDING: Record<AreaType, Holding | null> = {
  hot_hold: "hot",
  cold_hold: "chilled",
  receiving: null,
  prep: null,
};

const FREEZING_F = 32;
const ROOM_F = 70;

export function defaultLimits(preset: Preset, holding: Holding): Limits {
  if (holding === "hot") return { minF: preset.hotMinF, maxF: null };
  return { minF: null, maxF: holding === "frozen" ? preset.frozenMaxF : preset.coldMaxF };
}

export function holdingOf({ minF, maxF }: Limits): Holding {
  if (maxF === null || (minF !== null && minF > ROOM_F)) return "hot";
  return maxF < FREEZING_F ? "frozen" : "chilled";
}

/** Thawed food isn't refrozen, so it has no remedy. */
const REMEDY: Record<Holding, RuleKind> = { hot: "reheat", chilled: "chill", frozen: "discard" };

export function defaultRuleKind(areaType: AreaType, holding: Holding): RuleKind {
  return areaType === "receiving" ? "refuse" : REMEDY[holding];
}
