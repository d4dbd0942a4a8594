import { endpoints, type LoggedReading } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Inline,
  Sheet,
  SubmitButton,
  useSchemaForm,
  useSnackbar,
} from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useApprove } from "#hooks/useApprove.ts";
import { useAuth } from "#hooks/useAuth.ts";
import { useRefreshRecords } from "#hooks/useRecords.ts";

export function ManagerActions({ reading }: { reading: LoggedReading }): ReactNode {
  const { t } = useTranslation("logs");
  const approve = useApprove(reading.id);
  const isOwn = useAuth().person?.id === reading.authorId;
  const [voiding, setVoiding] = useState(false);
  const close = () => setVoiding(false);
  return (
    <>
      <Inline align="stretch">
        <Button
          label={t("reading.void")}
          variant="tinted"
          tone="danger"
          grow
          onPress={() => setVoiding(true)}
        />
        {reading.awaitsApproval && !isOwn && <Button {...approve} grow />}
      </Inline>
      <Sheet
        open={voiding}
        title={t("reading.voidTitle")}
        caption={t("reading.voidText")}
        onClose={close}
      >
        <VoidForm id={reading.id} onDone={close} />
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
