import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, Screen } from "#components/index.ts";
import { useAuth } from "#hooks/useAuth.ts";
import { useLastKnown } from "#hooks/useLastKnown.ts";
import { DeviceSection, SignOut } from "#screens/Settings/index.ts";

export function SupportSettingsScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { name, email } = useLastKnown(useAuth().person);
  return (
    <Screen
      title={t("settings.title")}
      footer={<SignOut>{(action) => <Button {...action} variant="tinted" tone="muted" />}</SignOut>}
    >
      <Row icon="lifebuoy" title={name} caption={email ?? undefined} />
      <DeviceSection />
    </Screen>
  );
}
