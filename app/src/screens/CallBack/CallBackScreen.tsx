import { endpoints, phoneNumberSchema, type CallBackRequest } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  Button,
  EmptyCard,
  LeaveQuestion,
  saying,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
} from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useAuth } from "#hooks/useAuth.ts";
import { usePreferences } from "#hooks/usePreferences.ts";
import { unbroken } from "#i18n/format.ts";

export function CallBackScreen(): ReactNode {
  const { t } = useTranslation(["support", "account", "common"]);
  const api = useApi();
  const navigation = useNavigation();
  const { person } = useAuth();
  const { locale } = usePreferences();
  const request = useMutation({
    mutationFn: (body: CallBackRequest) =>
      api.requestCallBack({ body, as: person ? "user" : undefined }),
  });
  const form = useSchemaForm({
    schema: endpoints.requestCallBack.body.extend({
      phone: z
        .string()
        .refine(
          (typed) => phoneNumberSchema.safeParse(typed).success,
          saying(t("callBack.notPhone")),
        ),
    }),
    defaultValues: { name: person?.name ?? "", phone: "", note: "", locale },
    onSubmit: request.mutateAsync,
  });

  if (request.isSuccess) {
    return (
      <Screen
        title={t("callBack.title")}
        footer={<Button label={t("common:actions.done")} onPress={navigation.goBack} />}
      >
        <EmptyCard
          icon="phone-check-outline"
          title={t("callBack.requested", { phone: unbroken(request.variables.phone.trim()) })}
          text={t(request.data.live ? "callBack.live" : "callBack.away")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("callBack.title")}
      footer={<SubmitButton form={form} label={t("callBack.submit")} />}
    >
      <Text tone="muted">{t("callBack.intro")}</Text>
      <form.AppField name="name">
        {(field) => <field.Text label={t("account:fields.name")} kind="name" />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.Text label={t("callBack.phone")} kind="phone" />}
      </form.AppField>
      <form.AppField name="note">
        {(field) => (
          <field.Text
            label={t("callBack.note")}
            kind="multiline"
            hint={person ? undefined : t("callBack.signedOutHint")}
          />
        )}
      </form.AppField>
      <LeaveQuestion form={form} />
    </Screen>
  );
}
