import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, Screen } from "#components/index.ts";

export function SessionGone(): ReactNode {
  const { t } = useTranslation("temping");
  return (
    <Screen>
      <EmptyCard
        icon="calendar-remove-outline"
        tone="muted"
        title={t("session.gone")}
        text={t("session.goneText")}
      />
    </Screen>
  );
}
