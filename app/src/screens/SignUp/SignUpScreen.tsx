import { endpoints, passwordSchema } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen, SubmitButton, Text, useSchemaForm } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { usePreferences } from "#hooks/usePreferences.ts";

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { auth } = useServices();
  const { locale } = usePreferences();
  const form = useSchemaForm({
    schema: endpoints.signUp.body,
    defaultValues: { name: "", email: "", password: "" },
    onSubmit: (account) => auth.signUp({ ...account, locale }),
  });

  return (
    <Screen
      title={t("signUp.title")}
      footer={<SubmitButton form={form} label={t("signUp.submit")} />}
    >
      <Text tone="muted">{t("signUp.intro")}</Text>
      <form.AppField name="name">
        {(field) => <field.Text label={t("fields.name")} kind="name" />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.Text label={t("fields.email")} kind="email" />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.Text
            label={t("fields.password")}
            kind="newPassword"
            hint={t("fields.passwordHint", { minimum: passwordSchema.minLength })}
          />
        )}
      </form.AppField>
    </Screen>
  );
}
