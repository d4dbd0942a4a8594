import type { Role } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, CodeCard, ErrorBanner, RadioGroup, Text } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useRoleOptions } from "../hooks/useRoleOptions.ts";
import { useTeamEdit } from "../hooks/useTeam.ts";

export function InviteForm({ roles, onDone }: { roles: Role[]; onDone(): void }): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const format = useFormat();
  const edit = useTeamEdit();
  const options = useRoleOptions(roles);
  const [role, setRole] = useState(roles[0] ?? "manager");
  const invite = useMutation({
    mutationFn: () => edit((api, id) => api.createInvite({ params: { id }, body: { role } })),
  });

  if (invite.data) {
    return (
      <>
        <CodeCard code={invite.data.code} copyable />
        <Text tone="muted">
          {t("invite.how", { when: format.dateTime(invite.data.expiresAt) })}
        </Text>
        <Button label={t("common:actions.done")} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <RadioGroup label={t("role")} options={options} value={role} onChange={setRole} />
      <ErrorBanner error={invite.error} />
      <Button label={t("invite.create")} busy={invite.isPending} onPress={invite.mutate} />
    </>
  );
}
