import { endpoints } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, SubmitButton, useSchemaForm, useSnackbar } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useRefreshRecords } from "#hooks/useRecords.ts";

export function VoidButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation("logs");
  const [voiding, setVoiding] = useState(false);
  const close = () => setVoiding(false);
  return (
    <>
      <Button
        label={t("reading.void")}
        icon="cancel"
        variant="plain"
        tone="danger"
        onPress={() => setVoiding(true)}
      />
      <Sheet
        open={voiding}
        title={t("reading.voidTitle")}
        caption={t("reading.voidText")}
        onClose={close}
      >
        <VoidForm id={id} onDone={close} />
      </Sheet>
    </>
  );
}

function VoidForm({ id, onDone }: { id: string; onDone(): void }): ReactNode {
  const { t } = useTranslation("logs");
  const api = useApi();
  const snackbar = useSnackbar();
  const refresh = useRefreshRecords();
  const form = useSchemaForm({
    schema: endpoints.voidReading.body,
    defaultValues: { reason: "" },
    async onSubmit(body) {
      await api.voidReading({ params: { id }, body });
      onDone();
      snackbar.success(t("reading.voided"));
      await refresh();
    },
  });
  return (
    <>
      <form.AppField name="reason">
        {(field) => <field.Text label={t("reading.voidReason")} kind="multiline" />}
      </form.AppField>
      <SubmitButton form={form} label={t("reading.void")} tone="danger" />
    </>
  );
}
