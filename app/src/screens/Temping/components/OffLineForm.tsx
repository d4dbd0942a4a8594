import {
  checkReason,
  factSchemas,
  offLineReasonSchema,
  type Fact,
  type FactDraft,
  type OffLineReason,
  type SessionState,
} from "@holdline/core";
import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Inline, saying, SubmitButton, useSchemaForm } from "#components/index.ts";
import { noteFor, typedNoteSchema } from "../typed.ts";

export type OffLineDraft = FactDraft<Fact<"off_line">>;

const typedSchema = factSchemas.off_line
  .pick({ productIds: true, scope: true, reason: true })
  .extend({ note: typedNoteSchema });

type OffLineFormProps = {
  state: SessionState;
  ticked: string[];
  label: string;
  onSubmit(draft: OffLineDraft): unknown;
};

export function OffLineForm({ state, ticked, label, onSubmit }: OffLineFormProps): ReactNode {
  const { t } = useTranslation(["temping", "common"]);
  const form = useSchemaForm({
    schema: typedSchema.refine(
      ({ reason, note }) => !checkReason(reason, note),
      saying(t("common:form.required"), "note"),
    ),
    defaultValues: {
      productIds: ticked,
      reason: null as OffLineReason | null,
      note: "",
      scope: "session",
    },
    onSubmit: ({ note, ...rest }) =>
      onSubmit({
        kind: "off_line",
        sessionId: state.session.id,
        ...rest,
        note: noteFor(rest.reason, note),
      }),
  });
  const { productIds, reason } = useStore(form.store, ({ values }) => values);
  const toggled = (id: string) =>
    productIds.includes(id) ? productIds.filter((other) => other !== id) : [...productIds, id];

  return (
    <>
      <form.AppField name="productIds">
        {(field) => (
          <field.Custom label={t("pick.products")} hint={t("offLine.caption")}>
            <Inline wrap>
              {state.remaining.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  checked={productIds.includes(id)}
                  onPress={() => field.handleChange(toggled(id))}
                />
              ))}
            </Inline>
          </field.Custom>
        )}
      </form.AppField>
      <form.AppField name="reason">
        {(field) => (
          <field.Chips
            label={t("manual.reason")}
            options={offLineReasonSchema.options.map((value) => ({
              value,
              label: t(`offLine.reasons.${value}`),
            }))}
          />
        )}
      </form.AppField>
      {reason === "other" && (
        <form.AppField name="note">
          {(field) => <field.Text label={t("manual.note")} />}
        </form.AppField>
      )}
      <form.AppField name="scope">
        {(field) => (
          <field.Segmented
            label={t("offLine.scope")}
            options={typedSchema.shape.scope.options.map((value) => ({
              value,
              label: t(`offLine.scopes.${value}`),
            }))}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={label} />
    </>
  );
}
