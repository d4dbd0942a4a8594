import { endpoints } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen, SubmitButton, Text, useSchemaForm } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useOpenRestaurant } from "#hooks/useOpenRestaurant.ts";

export function JoinRestaurantScreen(): ReactNode {
  const { t } = useTranslation("account");
  const api = useApi();
  const open = useOpenRestaurant();
  const join = useMutation({ mutationFn: (code: string) => api.acceptInvite({ body: { code } }) });
  const form = useSchemaForm({
    schema: endpoints.acceptInvite.body,
    defaultValues: { code: "" },
    async onSubmit({ code }) {
      // A code works once, so a second try after a lost connection only opens the restaurant.
      const { restaurantId } = join.data ?? (await join.mutateAsync(code));
      await open(restaurantId);
    },
  });

  return (
    <Screen title={t("join.title")} footer={<SubmitButton form={form} label={t("join.submit")} />}>
      <Text tone="muted">{t("join.intro")}</Text>
      <form.AppField name="code">
        {(field) => <field.Text label={t("join.code")} kind="code" autoFocus />}
      </form.AppField>
    </Screen>
  );
}
