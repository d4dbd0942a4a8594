import { endpoints } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LeaveQuestion, Screen, SubmitButton, Text, useSchemaForm } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { usePreferences } from "#hooks/usePreferences.ts";
import type { ScreenProps } from "#routes.ts";
import type { SignUpParams } from "./index.ts";

export function SignUpScreen({ route }: ScreenProps<SignUpParams>): ReactNode {
  const { t } = useTranslation("account");
  const { auth } = useServices();
  const { locale } = usePreferences();
  const form = useSchemaForm({
    schema: endpoints.signUp.body,
    defaultValues: { name: "", email: route.params?.email ?? "", password: "" },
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
        {(field) => <field.NewPassword label={t("fields.password")} />}
      </form.AppField>
      <LeaveQuestion form={form} />
    </Screen>
  );
}
