import {
  AREA_HOLDING,
  defaultLimits,
  holdingOf,
  PRESETS,
  type Area,
  type Holding,
  type Product,
} from "@holdline/core";
import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Inline,
  Labelled,
  Segmented,
  Stack,
  SubmitButton,
  useSchemaForm,
} from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { HoldingField } from "#screens/Setup/index.ts";
import { productDraft, type ProductFields } from "../productDraft.ts";

type ProductFormProps = {
  area: Area;
  product?: Product;
  /** Drawn under the name as it is typed. */
  suggest?(name: string): ReactNode;
  onSave(fields: ProductFields): Promise<unknown>;
  /** Drawn above the button that saves. */
  children?: ReactNode;
};

export function ProductForm({
  area,
  product,
  suggest,
  onSave,
  children,
}: ProductFormProps): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const format = useFormat();
  const setup = useSetup();
  const draft = productDraft({ setup, area, product, format });
  const form = useSchemaForm({
    schema: draft.schema,
    defaultValues: draft.values,
    onSubmit: onSave,
  });
  const values = useStore(form.store, (state) => state.values);
  const { limits, rule, rules } = draft.preview(values);

  function takeLimitsOf(holding: Holding): void {
    const usual = defaultLimits(PRESETS[setup.preset], holding);
    for (const side of ["minF", "maxF"] as const) {
      form.setFieldValue(side, usual[side] === null ? "" : format.degrees(usual[side]));
    }
  }

  return (
    <>
      <form.AppField name="name">
        {(field) => (
          <field.Text
            label={t("product.name")}
            placeholder={t("product.example")}
            autoFocus={!product}
          />
        )}
      </form.AppField>
      {suggest?.(values.name)}
      {AREA_HOLDING[area.type] === null && (
        <HoldingField value={limits && holdingOf(limits)} onChange={takeLimitsOf} />
      )}
      <Inline gap={12} align="start">
        {(["minF", "maxF"] as const).map((side) => (
          <Stack key={side} grow>
            <form.AppField name={side}>
              {(field) => (
                <field.Text
                  label={t(`product.${side}`)}
                  kind="temperature"
                  placeholder={t("product.noLimit")}
                  unit={`°${format.unit}`}
                />
              )}
            </form.AppField>
          </Stack>
        ))}
      </Inline>
      <Labelled label={t("product.rule")}>
        <Segmented
          label={t("product.rule")}
          options={rules.map(({ id, kind }) => ({ value: id, label: t(`rule.verbs.${kind}`) }))}
          value={rule?.id}
          onChange={(id) => form.setFieldValue("correctiveRuleId", id)}
        />
      </Labelled>
      {children}
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
