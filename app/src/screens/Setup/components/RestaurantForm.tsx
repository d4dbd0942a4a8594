import { endpoints, unitSchema } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton, useSchemaForm } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { bestEffort } from "#services/oneAtATime.ts";
import { TimezoneField } from "./TimezoneField.tsx";

export const UNIT_OPTIONS = unitSchema.options.map((value) => ({ value, label: `°${value}` }));

export function RestaurantForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const { auth } = useServices();
  const { restaurantId, name, timezone, unit } = useSetup();
  const edit = useSetupEdit();
  const form = useSchemaForm({
    schema: endpoints.updateRestaurant.body,
    defaultValues: { name, timezone, unit },
    async onSubmit(body) {
      await edit((api) => api.updateRestaurant({ params: { id: restaurantId }, body }));
      // The picker and the PIN pad take the name from the account.
      void bestEffort(auth.refresh());
      onSaved();
    },
  });

  return (
    <>
      <form.AppField name="name">
        {(field) => <field.Text label={t("restaurant.name")} kind="name" />}
      </form.AppField>
      <form.AppField name="unit">
        {(field) => <field.Segmented label={t("restaurant.unit")} options={UNIT_OPTIONS} />}
      </form.AppField>
      <form.AppField name="timezone">
        {(field) => <TimezoneField value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
