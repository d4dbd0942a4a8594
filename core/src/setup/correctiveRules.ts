import { z } from "zod";
import { idSchema } from "../primitives.ts";
import type { Preset } from "./presets.ts";

export const ruleKindSchema = z.enum(["reheat", "chill", "refuse", "discard"]);
export type RuleKind = z.infer<typeof ruleKindSchema>;

/** Translation keys. The re-temp and the discard follow the steps of every rule. */
export const stepKeySchema = z.enum([
  "stop_serving",
  "reheat",
  "check_hot_unit",
  "chill",
  "check_cold_unit",
  "stir",
  "set_aside",
  "tell_driver",
  "note_invoice",
  "tell_manager",
]);
export type StepKey = z.infer<typeof stepKeySchema>;

export const correctiveRuleSchema = z.object({
  id: idSchema,
  kind: ruleKindSchema,
  steps: z.array(stepKeySchema),
  allowReheat: z.boolean(),
  reheatToF: z.number().nullable(),
  reTempWithinMin: z.int(),
});
export type CorrectiveRule = z.infer<typeof correctiveRuleSchema>;

/** The rules that a new restaurant starts with, one of each kind. */
export function readyRules(preset: Preset): Omit<CorrectiveRule, "id">[] {
  const noReheat = { allowReheat: false, reheatToF: null };
  return [
    {
      kind: "reheat",
      steps: ["stop_serving", "reheat", "check_hot_unit", "stir"],
      allowReheat: true,
      reheatToF: preset.reheatToF,
      reTempWithinMin: preset.reheatWithinMin,
    },
    {
      kind: "chill",
      steps: ["stop_serving", "chill", "check_cold_unit", "stir"],
      ...noReheat,
      reTempWithinMin: 120,
    },
    {
      kind: "refuse",
      steps: ["set_aside", "tell_driver", "note_invoice"],
      ...noReheat,
      reTempWithinMin: 30,
    },
    { kind: "discard", steps: ["stop_serving", "tell_manager"], ...noReheat, reTempWithinMin: 30 },
  ];
}
