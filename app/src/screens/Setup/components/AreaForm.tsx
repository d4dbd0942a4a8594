import { areaTypeSchema, endpoints, type Area } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton, useSchemaForm } from "#components/index.ts";
import { AREA_EMBLEMS } from "#constants/icons.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { unusedName } from "../typedValues.ts";

type AreaFormProps = { area?: Area; onSaved(areaId: string): void };

/** Edits the area, or adds one if none is given. */
export function AreaForm({ area, onSaved }: AreaFormProps): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const { restaurantId, areas } = useSetup();
  const inUse = areas.filter(({ active }) => active);
  const edit = useSetupEdit();
  const form = useSchemaForm({
    schema: endpoints.addArea.body.extend({ name: unusedName(inUse, t("area.taken"), area?.name) }),
    // No type is chosen for them: a walk-in taken for a hot line would get the wrong limits.
    defaultValues: { name: area?.name ?? "", type: area?.type },
    onSubmit: (body) =>
      edit(async (api) => {
        if (!area) return (await api.addArea({ params: { id: restaurantId }, body })).id;
        await api.updateArea({ params: { id: area.id }, body });
        return area.id;
      }).then(onSaved),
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
