import { MANAGED_ROLES, type Member } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, ConfirmSheet, Row, Sheet, useSheets } from "#components/index.ts";
import { ROLE_EMBLEMS } from "#constants/icons.ts";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { useTeamEdit } from "../hooks/useTeam.ts";
import { PinForm } from "./PinForm.tsx";
import { RoleForm } from "./RoleForm.tsx";

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const { person, role } = useAuth();
  const givesPins = useMay("manage");
  const edit = useTeamEdit();
  const sheets = useSheets<"member" | "pin" | "remove">();
  const managedRoles = role ? MANAGED_ROLES[role] : [];
  const isMe = member.userId === person?.id;
  const editable = isMe ? givesPins : managedRoles.includes(member.role);

  return (
    <>
      <Row
        {...ROLE_EMBLEMS[member.role]}
        title={isMe ? t("you", { name: member.name }) : member.name}
        caption={member.email ?? undefined}
        onPress={editable ? () => sheets.open(isMe ? "pin" : "member") : undefined}
      >
        <Badge label={t(`common:roles.${member.role}`)} />
        {member.hasPin && <Badge icon="dialpad" label={t("pin.badge")} />}
      </Row>
      <Sheet {...sheets.propsOf("member")} title={member.name} caption={member.email ?? undefined}>
        <RoleForm member={member} roles={managedRoles} onSaved={sheets.close} />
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
      <Sheet {...sheets.propsOf("pin")} title={t("pin.new")} caption={member.name}>
        <PinForm member={member} onDone={sheets.close} />
      </Sheet>
      <ConfirmSheet
        {...sheets.propsOf("remove")}
        title={t("remove.question", { name: member.name })}
        text={t("remove.text")}
        confirmLabel={t("common:actions.remove")}
        onConfirm={() =>
          edit((api, id) => api.removeMember({ params: { id, userId: member.userId } }))
        }
      />
    </>
  );
}
