import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryView, Screen, Section, Sheet, useSheets } from "#components/index.ts";
import { useMay } from "#hooks/useAuth.ts";
import type { ScreenProps } from "#routes.ts";
import { InviteForm } from "./components/InviteForm.tsx";
import { InviteRow } from "./components/InviteRow.tsx";
import { MemberRow } from "./components/MemberRow.tsx";
import { NoDeviceNotice } from "./components/NoDeviceNotice.tsx";
import { PinForm } from "./components/PinForm.tsx";
import { useTeam } from "./hooks/useTeam.ts";
import type { TeamParams } from "./index.ts";

export function TeamScreen({ route }: ScreenProps<TeamParams>): ReactNode {
  const { t } = useTranslation("team");
  const givesPins = useMay("manage");
  const team = useTeam();
  const sheets = useSheets<"invite" | "addCrew">(route.params?.invite && "invite");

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
            {members.map((member) => (
              <MemberRow key={member.userId} member={member} />
            ))}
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
    </Screen>
  );
}
