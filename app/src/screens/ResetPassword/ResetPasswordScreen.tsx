import { endpoints } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  LeaveQuestion,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
} from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { ScreenProps } from "#routes.ts";
import type { ResetPasswordParams } from "./index.ts";

export function ResetPasswordScreen({ route }: ScreenProps<ResetPasswordParams>): ReactNode {
  const { t } = useTranslation("account");
  const { auth } = useServices();
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: endpoints.resetPassword.body,
    defaultValues: { email: route.params?.email ?? "", code: "", password: "" },
    onSubmit: auth.resetPassword,
  });

  return (
    <Screen
      title={t("reset.title")}
      footer={<SubmitButton form={form} label={t("reset.submit")} />}
    >
      <Card>
        <Text>{t("reset.intro")}</Text>
        <Button
          variant="tinted"
          icon="phone-outline"
          label={t("reset.callBack")}
          onPress={() => navigation.navigate("CallBack")}
        />
      </Card>
      <form.AppField name="email">
        {(field) => <field.Text label={t("fields.email")} kind="email" />}
      </form.AppField>
      <form.AppField name="code">
        {(field) => <field.Text label={t("reset.code")} kind="code" />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => <field.NewPassword label={t("fields.newPassword")} />}
      </form.AppField>
      <LeaveQuestion form={form} />
    </Screen>
  );
}
