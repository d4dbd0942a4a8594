import {
  AREA_HOLDING,
  defaultLimits,
  defaultRuleKind,
  holdingOf,
  isInRange,
  PLAUSIBLE,
  PRESETS,
  productsOf,
  ruleFits,
  type Area,
  type CorrectiveRule,
  type Limits,
  type Product,
  type Setup,
} from "@holdline/core";
import { z } from "zod";
import { saying } from "#components/forms/issueText.ts";
import type { Format } from "#i18n/format.ts";
import { translatorFor } from "#i18n/index.ts";
import { typedTemperature, unusedName } from "#screens/Setup/typedValues.ts";

export type ProductFields = Limits & { name: string; correctiveRuleId?: string };

type Typed = { name: string; minF: string; maxF: string; correctiveRuleId: string | undefined };

/** `limits` is null until one can be read. `rules` are those that suit them. */
type Preview = { limits: Limits | null; rules: CorrectiveRule[]; rule: CorrectiveRule | undefined };

type ProductDraft = {
  values: Typed;
  schema: z.ZodType<ProductFields>;
  preview(typed: Typed): Preview;
};

type DraftParts = { setup: Setup; area: Area; product?: Product; format: Format };

const LUKEWARM_F = 90;

/** What comes of a limit typed in the wrong unit or the wrong field, such as at most 41 °C. */
function passesLukewarmFood(limits: Limits): boolean {
  const isLone = (limits.minF === null) !== (limits.maxF === null);
  return isLone && isInRange(LUKEWARM_F, limits);
}

/** What a product's form starts with, and how it is read back. The rule follows the limits. */
export function productDraft({ setup, area, product, format }: DraftParts): ProductDraft {
  const t = translatorFor(format.locale, "setup");
  const holding = AREA_HOLDING[area.type];
  const stored = product ?? (holding && defaultLimits(PRESETS[setup.preset], holding));
  const min = typedTemperature(stored?.minF ?? null, PLAUSIBLE, format);
  const max = typedTemperature(stored?.maxF ?? null, PLAUSIBLE, format);
  const lukewarm = t("product.lukewarm", { unit: format.unit });

  function rulesFor(limits: Limits, chosenId: string | undefined): Preview {
    const known = limits.minF !== null || limits.maxF !== null;
    const rules = setup.rules.filter(({ kind }) => !known || ruleFits(kind, limits));
    const usual = known && defaultRuleKind(area.type, holdingOf(limits));
    const rule =
      rules.find(({ id }) => id === chosenId) ?? rules.find(({ kind }) => kind === usual);
    return { limits: known ? limits : null, rules, rule };
  }

  return {
    values: {
      name: product?.name ?? "",
      minF: min.text,
      maxF: max.text,
      correctiveRuleId: product?.correctiveRuleId,
    },
    schema: z
      .object({
        name: unusedName(productsOf(setup, area.id), t("product.taken"), product?.name),
        minF: min.schema,
        maxF: max.schema,
        correctiveRuleId: z.string().optional(),
      })
      .refine(
        (limits) => limits.minF === null || !passesLukewarmFood(limits),
        saying(lukewarm, "minF"),
      )
      .refine(
        (limits) => limits.maxF === null || !passesLukewarmFood(limits),
        saying(lukewarm, "maxF"),
      )
      .transform((fields) => ({
        ...fields,
        correctiveRuleId: rulesFor(fields, fields.correctiveRuleId).rule?.id,
      })),
    preview: ({ minF, maxF, correctiveRuleId }) =>
      rulesFor(
        { minF: min.schema.catch(null).parse(minF), maxF: max.schema.catch(null).parse(maxF) },
        correctiveRuleId,
      ),
  };
}
