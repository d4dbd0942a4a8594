import { endpoints } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton, useSchemaForm } from "#components/index.ts";

type DeviceNameFormProps = {
  name: string;
  submitLabel: string;
  onSave(name?: string): Promise<unknown>;
};

export function DeviceNameForm({ name, submitLabel, onSave }: DeviceNameFormProps): ReactNode {
  const { t } = useTranslation("team");
  const form = useSchemaForm({
    schema: endpoints.linkDevice.body,
    defaultValues: { name },
    onSubmit: (body) => onSave(body.name),
  });
  return (
    <>
      <form.AppField name="name">
        {(field) => <field.Text label={t("devices.name")} />}
      </form.AppField>
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
