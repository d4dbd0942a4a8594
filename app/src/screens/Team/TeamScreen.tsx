import { MANAGED_ROLES, type Invite, type Member } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Button,
  ConfirmSheet,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
  Sheet,
  useSheets,
  useSnackbar,
} from "#components/index.ts";
import { ROLE_EMBLEMS } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import type { ScreenProps } from "#routes.ts";
import { InviteForm } from "./components/InviteForm.tsx";
import { NoDeviceNotice } from "./components/NoDeviceNotice.tsx";
import { PinForm } from "./components/PinForm.tsx";
import { RoleForm } from "./components/RoleForm.tsx";
import { useTeam, useTeamEdit } from "./hooks/useTeam.ts";
import type { TeamParams } from "./index.ts";

export function TeamScreen({ route }: ScreenProps<TeamParams>): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const { person, role } = useAuth();
  const givesPins = useMay("manage");
  const team = useTeam();
  const edit = useTeamEdit();
  const sheets = useSheets<"invite" | "addCrew" | "member" | "pin" | "remove">(
    route.params?.invite && "invite",
  );
  const [chosen, setChosen] = useState<Member | null>(null);
  const managedRoles = role ? MANAGED_ROLES[role] : [];

  function rowOf(member: Member): ReactNode {
    const isMe = member.userId === person?.id;
    const editable = isMe ? givesPins : managedRoles.includes(member.role);
    function open(): void {
      setChosen(member);
      sheets.open(isMe ? "pin" : "member");
    }
    return (
      <Row
        key={member.userId}
        {...ROLE_EMBLEMS[member.role]}
        title={isMe ? t("you", { name: member.name }) : member.name}
        caption={member.email ?? undefined}
        onPress={editable ? open : undefined}
      >
        <Badge label={t(`common:roles.${member.role}`)} />
        {member.hasPin && <Badge icon="dialpad" label={t("pin.badge")} />}
      </Row>
    );
  }

  const footer = team.data && (
    <>
      {givesPins && (
        <Button icon="plus" label={t("addCrew.title")} onPress={() => sheets.open("addCrew")} />
      )}
      <Button
        variant={givesPins ? "tinted" : "filled"}
        icon="ticket-confirmation-outline"
        label={t("invite.title")}
        onPress={() => sheets.open("invite")}
      />
    </>
  );

  return (
    <Screen title={t("title")} footer={footer} onRefresh={team.refetch}>
      <QueryView query={team}>
        {({ members, invites, invitableRoles }) => (
          <>
            {givesPins && members.some(({ hasPin }) => hasPin) && <NoDeviceNotice />}
            {members.map(rowOf)}
            {invites.length > 0 && (
              <Section title={t("invite.open")}>
                {invites.map((invite) => (
                  <InviteRow key={invite.id} invite={invite} />
                ))}
              </Section>
            )}
            <Sheet
              {...sheets.propsOf("invite")}
              title={t("invite.title")}
              caption={t("invite.caption")}
            >
              <InviteForm roles={invitableRoles} onDone={sheets.close} />
            </Sheet>
          </>
        )}
      </QueryView>

      <Sheet
        {...sheets.propsOf("addCrew")}
        title={t("addCrew.title")}
        caption={t("addCrew.caption")}
      >
        <PinForm onDone={sheets.close} />
      </Sheet>
      {chosen && (
        <>
          <Sheet
            {...sheets.propsOf("member")}
            title={chosen.name}
            caption={chosen.email ?? undefined}
          >
            <RoleForm member={chosen} roles={managedRoles} onSaved={sheets.close} />
            {givesPins && (
              <Button
                variant="tinted"
                icon="dialpad"
                label={t("pin.new")}
                onPress={() => sheets.open("pin")}
              />
            )}
            <Button
              variant="plain"
              tone="danger"
              label={t("remove.action")}
              onPress={() => sheets.open("remove")}
            />
          </Sheet>
          <Sheet
            {...sheets.propsOf("pin")}
            title={t("pin.new")}
            caption={chosen.hasPin ? t("pin.replaces", { name: chosen.name }) : chosen.name}
          >
            <PinForm member={chosen} onDone={sheets.close} />
          </Sheet>
          <ConfirmSheet
            {...sheets.propsOf("remove")}
            title={t("remove.question", { name: chosen.name })}
            text={t("remove.text")}
            confirmLabel={t("common:actions.remove")}
            onConfirm={() =>
              edit((api, id) => api.removeMember({ params: { id, userId: chosen.userId } }))
            }
          />
        </>
      )}
    </Screen>
  );
}

function InviteRow({ invite }: { invite: Invite }): ReactNode {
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
