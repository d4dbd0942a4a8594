import type { FailedReading } from "@holdline/core";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { stepText } from "#i18n/stepText.ts";

export function useStepTexts(reading: FailedReading): string[] {
  const format = useFormat();
  return reading.rule.steps.map(
    (step, index) => `${index + 1}. ${stepText(step, reading, format)}`,
  );
}
