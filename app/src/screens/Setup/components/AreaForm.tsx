import { areaTypeSchema, endpoints, type Area } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton, useSchemaForm } from "#components/index.ts";
import { AREA_EMBLEMS } from "#constants/icons.ts";
import { useRestaurantId } from "#hooks/useAuth.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";

/** Edits the area, or adds one if none is given. */
export function AreaForm({
  area,
  onSaved,
}: {
  area?: Area;
  onSaved(areaId: string): void;
}): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const restaurantId = useRestaurantId();
  const edit = useSetupEdit();
  const form = useSchemaForm({
    schema: endpoints.addArea.body,
    defaultValues: { name: area?.name ?? "", type: area?.type ?? "hot_hold" },
    async onSubmit(body) {
      if (area) await edit((api) => api.updateArea({ params: { id: area.id }, body }));
      const saved =
        area ?? (await edit((api) => api.addArea({ params: { id: restaurantId }, body })));
      onSaved(saved.id);
    },
  });
  const types = areaTypeSchema.options.map((value) => ({
    value,
    label: t(`common:areaTypes.${value}`),
    ...AREA_EMBLEMS[value],
  }));

  return (
    <>
      <form.AppField name="name">
        {(field) => (
          <field.Text label={t("area.name")} placeholder={t("area.example")} autoFocus={!area} />
        )}
      </form.AppField>
      <form.AppField name="type">
        {(field) => (
          <field.Radios label={t("area.type")} hint={area && t("area.typeHint")} options={types} />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
