import { endpoints } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Row,
  Sheet,
  SubmitButton,
  useSchemaForm,
  useSheets,
  useSnackbar,
} from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { Person } from "#services/auth/state.ts";

/** One's own name and password. */
export function AccountRows({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation("account");
  const sheets = useSheets<"name" | "password">();
  return (
    <>
      <Row
        icon="account-edit-outline"
        tone="muted"
        title={t("settings.account")}
        caption={person.email ?? undefined}
        onPress={() => sheets.open("name")}
      />
      <Row
        icon="key-outline"
        tone="muted"
        title={t("settings.changePassword")}
        onPress={() => sheets.open("password")}
      />
      <Sheet {...sheets.propsOf("name")} title={t("settings.account")}>
        <NameForm name={person.name} onSaved={sheets.close} />
      </Sheet>
      <Sheet
        {...sheets.propsOf("password")}
        title={t("settings.changePassword")}
        caption={t("settings.passwordCaption")}
      >
        <PasswordForm onSaved={sheets.close} />
      </Sheet>
    </>
  );
}

function NameForm({ name, onSaved }: { name: string; onSaved(): void }): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const { api, auth } = useServices();
  const form = useSchemaForm({
    schema: endpoints.updateProfile.body,
    defaultValues: { name },
    onSubmit: (body) => api.updateProfile({ body }).then(auth.refresh).then(onSaved),
  });
  return (
    <>
      <form.AppField name="name">
        {(field) => <field.Text label={t("fields.name")} kind="name" />}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}

function PasswordForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const { api } = useServices();
  const snackbar = useSnackbar();
  const form = useSchemaForm({
    schema: endpoints.changePassword.body,
    defaultValues: { currentPassword: "", newPassword: "" },
    async onSubmit(body) {
      await api.changePassword({ body });
      snackbar.success(t("settings.passwordChanged"));
      onSaved();
    },
  });
  return (
    <>
      <form.AppField name="currentPassword">
        {(field) => <field.Text label={t("fields.currentPassword")} kind="password" />}
      </form.AppField>
      <form.AppField name="newPassword">
        {(field) => <field.NewPassword label={t("fields.newPassword")} />}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
