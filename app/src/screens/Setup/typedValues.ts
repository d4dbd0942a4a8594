import { isInRange, nameSchema, parseTemperature, type Limits } from "@holdline/core";
import { z } from "zod";
import { saying } from "#components/forms/issueText.ts";
import type { Format } from "#i18n/format.ts";
import { translatorFor } from "#i18n/index.ts";
import { readAlike } from "#i18n/search.ts";

/** Lists and the log tell things apart by name alone. A thing may always keep its `own`. */
export function unusedName(taken: { name: string }[], refusal: string, own?: string): z.ZodString {
  return nameSchema.refine(
    (typed) => typed === own || !taken.some(({ name }) => readAlike(name, typed)),
    saying(refusal),
  );
}

export const typedNumber = z.string().trim().min(1).transform(Number);

export type TypedTemperature = { text: string; schema: z.ZodType<number | null, string> };

/** A stored °F value as a field's text, and the schema that reads it back. An empty field is null. */
export function typedTemperature(
  storedF: number | null,
  allowed: Limits,
  format: Format,
): TypedTemperature {
  const t = translatorFor(format.locale, "setup");
  const text = storedF === null ? "" : format.degrees(storedF);
  // Tenths of °C are coarser than tenths of °F, so an untouched field must not be converted back.
  const read = (typed: string) => (typed === text ? storedF : parseTemperature(typed, format.unit));
  const isAllowed = (tempF: number | null) => tempF !== null && isInRange(tempF, allowed);
  return {
    text,
    schema: z
      .string()
      .trim()
      .refine(
        (typed) => typed === "" || isAllowed(read(typed)),
        saying(t("enterTemperature", { range: format.limits(allowed) })),
      )
      .transform(read),
  };
}
