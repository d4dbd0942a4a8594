import { MINUTE_MS, reheatTargetF, type FailedReading, type StepKey } from "@holdline/core";
import type { Format } from "./format.ts";
import { translatorFor } from "./index.ts";

/** A corrective step in words, with its rule's figures in the restaurant's unit. */
export function stepText(
  step: StepKey,
  { rule, limits }: Pick<FailedReading, "rule" | "limits">,
  format: Format,
): string {
  return translatorFor(format.locale, "correction")(`steps.${step}`, {
    target: rule.allowReheat ? format.temperature(reheatTargetF(rule, limits)) : "",
    limits: format.limits(limits),
    window: format.duration(rule.reTempWithinMin * MINUTE_MS),
  });
}
