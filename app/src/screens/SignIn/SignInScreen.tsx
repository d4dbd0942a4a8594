import { endpoints } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen, Stack, SubmitButton, useSchemaForm, Welcome } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { UnsentBanner } from "./components/UnsentBanner.tsx";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { auth } = useServices();
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: endpoints.signIn.body,
    defaultValues: { email: "", password: "" },
    onSubmit: auth.signIn,
  });
  const takeEmailTo = (screen: "SignUp" | "ResetPassword") =>
    navigation.navigate(screen, { email: form.getFieldValue("email") });

  return (
    <Screen
      footer={
        <>
          <SubmitButton form={form} label={t("signIn.submit")} />
          <Button variant="plain" label={t("signUp.title")} onPress={() => takeEmailTo("SignUp")} />
        </>
      }
    >
      <Stack grow />
      <Welcome title="Holdline" text={t("signIn.tagline")} />
      <UnsentBanner />
      <form.AppField name="email">
        {(field) => <field.Text label={t("fields.email")} kind="email" />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => <field.Text label={t("fields.password")} kind="password" />}
      </form.AppField>
      <Button
        variant="plain"
        tone="muted"
        compact
        label={t("signIn.forgot")}
        onPress={() => takeEmailTo("ResetPassword")}
      />
      <Stack grow />
    </Screen>
  );
}
