import { z } from "zod";
import { toTempF, type Unit } from "../temperature.ts";

export const presetIdSchema = z.enum(["us", "nyc", "quebec", "france", "spain"]);
export type PresetId = z.infer<typeof presetIdSchema>;

export type Preset = {
  unit: Unit;
  hotMinF: number;
  coldMaxF: number;
  frozenMaxF: number;
  reheatToF: number;
  reheatWithinMin: number;
};

type Figures = { hot: number; cold: number; frozen: number; reheat: number; withinMin: number };

function preset(unit: Unit, figures: Figures): Preset {
  return {
    unit,
    hotMinF: toTempF(figures.hot, unit),
    coldMaxF: toTempF(figures.cold, unit),
    frozenMaxF: toTempF(figures.frozen, unit),
    reheatToF: toTempF(figures.reheat, unit),
    reheatWithinMin: figures.withinMin,
  };
}

/** Starting points that a manager confirms and can edit. docs/rules.md gives their sources. */
export const PRESETS: Record<PresetId, Preset> = {
  us: preset("F", { hot: 135, cold: 41, frozen: 0, reheat: 165, withinMin: 120 }),
  nyc: preset("F", { hot: 140, cold: 41, frozen: 0, reheat: 165, withinMin: 120 }),
  quebec: preset("C", { hot: 60, cold: 4, frozen: -18, reheat: 74, withinMin: 120 }),
  france: preset("C", { hot: 63, cold: 3, frozen: -18, reheat: 63, withinMin: 60 }),
  spain: preset("C", { hot: 63, cold: 4, frozen: -18, reheat: 74, withinMin: 60 }),
};
