import { endpoints, passwordSchema } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ConfirmSheet,
  Row,
  Section,
  Sheet,
  SubmitButton,
  useSchemaForm,
  useSheets,
  useSnackbar,
} from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import type { Person } from "#services/auth/state.ts";
import { SignOut } from "./SignOut.tsx";

export function AccountSection({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation("account");
  const { api, auth } = useServices();
  const { restaurantId, name } = useSetup();
  const navigation = useNavigation();
  const sheets = useSheets<"account" | "password" | "leave">();

  return (
    <Section title={t("settings.accountAndHelp")}>
      <Row
        icon="lifebuoy"
        title={t("settings.support")}
        caption={t("settings.supportCaption")}
        onPress={() => navigation.navigate("Support")}
      />
      {person.method === "password" && (
        <>
          <Row
            icon="account-edit-outline"
            tone="muted"
            title={t("settings.account")}
            caption={person.email ?? undefined}
            onPress={() => sheets.open("account")}
          />
          <Row
            icon="key-outline"
            tone="muted"
            title={t("settings.changePassword")}
            onPress={() => sheets.open("password")}
          />
        </>
      )}
      <SignOut>{(action) => <Button {...action} variant="tinted" tone="muted" />}</SignOut>

      <Sheet {...sheets.propsOf("account")} title={t("settings.account")}>
        <NameForm name={person.name} onSaved={sheets.close} />
        <Button
          variant="plain"
          tone="danger"
          label={t("settings.leave")}
          onPress={() => sheets.open("leave")}
        />
      </Sheet>
      <Sheet
        {...sheets.propsOf("password")}
        title={t("settings.changePassword")}
        caption={t("settings.passwordCaption")}
      >
        <PasswordForm onSaved={sheets.close} />
      </Sheet>
      <ConfirmSheet
        {...sheets.propsOf("leave")}
        title={t("settings.leaveQuestion", { name })}
        text={t("settings.leaveText")}
        confirmLabel={t("settings.leave")}
        onConfirm={() =>
          api.removeMember({ params: { id: restaurantId, userId: person.id } }).then(auth.refresh)
        }
      />
    </Section>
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
        {(field) => (
          <field.Text
            label={t("fields.newPassword")}
            kind="newPassword"
            hint={t("fields.passwordHint", { minimum: passwordSchema.minLength })}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
