import { endpoints, type Member, type Role } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton, useSchemaForm } from "#components/index.ts";
import { useRoleOptions } from "../hooks/useRoleOptions.ts";
import { useTeamEdit } from "../hooks/useTeam.ts";

type RoleFormProps = { member: Member; roles: Role[]; onSaved(): void };

export function RoleForm({ member: { userId, role }, roles, onSaved }: RoleFormProps): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const edit = useTeamEdit();
  const options = useRoleOptions(roles);
  const form = useSchemaForm({
    schema: endpoints.changeRole.body,
    defaultValues: { role },
    onSubmit: (body) =>
      edit((api, id) => api.changeRole({ params: { id, userId }, body })).then(onSaved),
  });
  return (
    <>
      <form.AppField name="role">
        {(field) => <field.Radios label={t("role")} options={options} />}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
