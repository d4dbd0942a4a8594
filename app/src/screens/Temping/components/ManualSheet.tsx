import {
  checkReason,
  entriesOf,
  isInRange,
  manualReasonSchema,
  parseTemperature,
  PLAUSIBLE,
  unitSchema,
  type Entry,
} from "@holdline/core";
import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Inline, saying, Sheet, Stack, SubmitButton, useSchemaForm } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useEntries } from "#hooks/useLog.ts";
import type { Subject } from "#services/capture/index.ts";
import { noteFor, switchSign, typedNoteSchema } from "../typed.ts";

type ManualSheetProps = {
  /** Null keeps it shut. */
  of: { name: string; subject: Subject } | null;
  onLogged(reading: Entry<"reading">): void;
  onClose(): void;
};

export function ManualSheet({ of, onLogged, onClose }: ManualSheetProps): ReactNode {
  const { t } = useTranslation("temping");
  return (
    <Sheet
      open={of !== null}
      title={of?.name ?? ""}
      caption={t("manual.caption")}
      onClose={onClose}
    >
      {of && <ManualForm subject={of.subject} onLogged={onLogged} />}
    </Sheet>
  );
}

const EXAMPLE_F = 38.5;

const typedSchema = z.object({
  degrees: z.string(),
  unit: unitSchema,
  reason: manualReasonSchema.nullable(),
  note: typedNoteSchema,
});

type ManualFormProps = Pick<ManualSheetProps, "onLogged"> & { subject: Subject };

function ManualForm({ subject, onLogged }: ManualFormProps): ReactNode {
  const { t } = useTranslation(["temping", "common"]);
  const { log } = useServices();
  const format = useFormat();
  // A broken thermometer is still broken at the next pan.
  const previous = entriesOf(useEntries(), "reading")
    .filter(({ sessionId, source }) => sessionId === subject.sessionId && source === "manual")
    .pop();

  const form = useSchemaForm({
    schema: typedSchema
      .transform(({ degrees, unit, ...why }) => ({
        tempF: parseTemperature(degrees, unit),
        ...why,
      }))
      .refine(
        ({ tempF }) => tempF === null || isInRange(tempF, PLAUSIBLE),
        saying(t("manual.implausible", { range: format.limits(PLAUSIBLE) }), "degrees"),
      )
      .refine(({ reason }) => reason !== null, saying(t("common:form.chooseOne"), "reason"))
      .refine(
        ({ reason, note }) => reason === null || !checkReason(reason, note),
        saying(t("common:form.required"), "note"),
      )
      .refine(
        (entry): entry is typeof entry & { tempF: number } => entry.tempF !== null,
        saying(t("manual.notANumber", { example: format.degrees(EXAMPLE_F) }), "degrees"),
      ),
    defaultValues: {
      degrees: "",
      unit: format.unit,
      reason: previous?.manualReason ?? null,
      note: previous?.manualNote ?? "",
    },
    onSubmit: ({ tempF, reason, note }) =>
      log
        .record({
          kind: "reading",
          source: "manual",
          ...subject,
          tempF,
          manualReason: reason,
          manualNote: noteFor(reason, note),
        })
        .then(onLogged),
  });
  const { unit, reason } = useStore(form.store, (state) => state.values);

  return (
    <>
      <Inline gap={12} align="start">
        <Stack grow>
          <form.AppField name="degrees">
            {(field) => (
              <field.Text
                label={t("manual.temperature")}
                kind="temperature"
                unit={`°${unit}`}
                autoFocus
                button={{
                  icon: "plus-minus-variant",
                  tone: "primary",
                  label: t("manual.sign"),
                  onPress: () => field.handleChange(switchSign),
                }}
              />
            )}
          </form.AppField>
        </Stack>
        <form.AppField name="unit">
          {(field) => (
            <View style={styles.unit}>
              <field.Segmented
                label={t("manual.unit")}
                options={unitSchema.options.map((value) => ({ value, label: `°${value}` }))}
              />
            </View>
          )}
        </form.AppField>
      </Inline>
      <form.AppField name="reason">
        {(field) => (
          <field.Radios
            label={t("manual.reason")}
            options={manualReasonSchema.options.map((value) => ({
              value,
              label: t(`manual.reasons.${value}`),
            }))}
          />
        )}
      </form.AppField>
      {reason === "other" && (
        <form.AppField name="note">
          {(field) => <field.Text label={t("manual.note")} />}
        </form.AppField>
      )}
      <SubmitButton form={form} label={t("manual.save")} />
    </>
  );
}

const styles = StyleSheet.create({ unit: { width: 112 } });
