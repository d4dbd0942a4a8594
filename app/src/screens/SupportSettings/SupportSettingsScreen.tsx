import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Screen } from "#components/index.ts";
import { useAuth } from "#hooks/useAuth.ts";
import { useLastKnown } from "#hooks/useLastKnown.ts";
import { AccountRows, DeviceSection, SignOutButton } from "#screens/Settings/index.ts";

export function SupportSettingsScreen(): ReactNode {
  const { t } = useTranslation("account");
  const person = useLastKnown(useAuth().person);
  return (
    <Screen title={t("settings.title")} footer={<SignOutButton />}>
      <Row icon="lifebuoy" title={person.name} caption={t("settings.support")} />
      <AccountRows person={person} />
      <DeviceSection />
    </Screen>
  );
}
