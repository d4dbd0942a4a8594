import { MINUTE_MS, OPENS_EARLY_MIN, type SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, Screen } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { useExtraCheck } from "../hooks/useExtraCheck.ts";
import { useSessionWords } from "../hooks/useSessionWords.ts";

type EarlySessionProps = { state: SessionState; areaName?: string };

/** Says when the session opens, and offers to check its area meanwhile. */
export function EarlySession({ state, areaName }: EarlySessionProps): ReactNode {
  const { t } = useTranslation("temping");
  const format = useFormat();
  const words = useSessionWords(useNow());
  const extraCheck = useExtraCheck();
  return (
    <Screen title={areaName}>
      <EmptyCard
        icon="clock-outline"
        title={t("session.notOpen")}
        text={t("session.notOpenText", {
          duration: format.duration(OPENS_EARLY_MIN * MINUTE_MS),
          when: words.name(state),
        })}
        action={{
          label: t("session.extra"),
          icon: "thermometer-plus",
          onPress: () => extraCheck(state.session.areaId),
        }}
      />
    </Screen>
  );
}
