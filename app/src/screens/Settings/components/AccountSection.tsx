import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Section } from "#components/index.ts";
import type { Person } from "#services/auth/state.ts";
import { AccountRows } from "./AccountRows.tsx";
import { LeaveButton } from "./LeaveButton.tsx";
import { SignOutButton } from "./SignOut.tsx";

export function AccountSection({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const byPassword = person.method === "password";

  return (
    <Section title={t("settings.accountAndHelp")}>
      <Row
        icon="lifebuoy"
        title={t("settings.support")}
        caption={t("settings.supportCaption")}
        onPress={() => navigation.navigate("Support")}
      />
      {byPassword && <AccountRows person={person} />}
      <SignOutButton />
      {byPassword && <LeaveButton userId={person.id} />}
    </Section>
  );
}
