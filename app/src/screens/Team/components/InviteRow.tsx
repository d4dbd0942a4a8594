import type { Invite } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Row, useSnackbar } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTeamEdit } from "../hooks/useTeam.ts";

export function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const format = useFormat();
  const snackbar = useSnackbar();
  const edit = useTeamEdit();
  const revoke = () =>
    edit((api, id) => api.revokeInvite({ params: { id, inviteId: invite.id } })).catch(
      snackbar.error,
    );
  return (
    <Row
      icon="ticket-confirmation-outline"
      tone="amber"
      title={t(`common:roles.${invite.role}`)}
      caption={t("invite.expires", { when: format.dateTime(invite.expiresAt) })}
      trailing={<IconButton icon="trash-can-outline" label={t("invite.revoke")} onPress={revoke} />}
    />
  );
}
