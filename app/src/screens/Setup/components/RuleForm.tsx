import { endpoints, type CorrectiveRule } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { saying, SubmitButton, useSchemaForm } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { typedNumber, typedTemperature } from "../typedValues.ts";

const { reheatToF, reTempWithinMin } = endpoints.updateRule.body.shape;
const TARGETS = { minF: reheatToF.unwrap().minValue, maxF: reheatToF.unwrap().maxValue };

export function RuleForm({ rule, onSaved }: { rule: CorrectiveRule; onSaved(): void }): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const format = useFormat();
  const edit = useSetupEdit();
  const target = typedTemperature(rule.reheatToF, TARGETS, format);
  const form = useSchemaForm({
    schema: z.object({
      reheatToF: target.schema
        .refine((tempF) => tempF !== null || !rule.allowReheat, saying(t("common:form.required")))
        .transform((tempF) => tempF ?? undefined),
      reTempWithinMin: typedNumber.pipe(reTempWithinMin.unwrap()),
    }),
    defaultValues: { reheatToF: target.text, reTempWithinMin: String(rule.reTempWithinMin) },
    onSubmit: (body) =>
      edit((api) => api.updateRule({ params: { id: rule.id }, body })).then(onSaved),
  });

  return (
    <>
      {rule.allowReheat && (
        <form.AppField name="reheatToF">
          {(field) => (
            <field.Text label={t("rule.reheatTo")} kind="temperature" unit={`°${format.unit}`} />
          )}
        </form.AppField>
      )}
      <form.AppField name="reTempWithinMin">
        {(field) => (
          <field.Text
            label={t("rule.window")}
            hint={t("rule.windowHint")}
            kind="digits"
            unit={t("minutes")}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
