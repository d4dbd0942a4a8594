import { findArea, isOpen, MINUTE_MS, OPENS_EARLY_MIN } from "@holdline/core";
import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, Screen } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSession, useSetup } from "#hooks/useLog.ts";
import { useNow } from "#hooks/useNow.ts";
import { RunningSession } from "./components/RunningSession.tsx";
import { SessionGone } from "./components/SessionGone.tsx";
import { useSessionWords } from "./hooks/useSessionWords.ts";
import type { TempingParams } from "./index.ts";

export function TempingScreen({ route }: StaticScreenProps<TempingParams>): ReactNode {
  // A tapped notification can point this same screen at another session.
  return <Temping key={route.params.sessionId} {...route.params} />;
}

function Temping({ sessionId }: TempingParams): ReactNode {
  const { t } = useTranslation("temping");
  const format = useFormat();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const setup = useSetup();
  const state = useSession(sessionId);
  const now = useNow();
  const words = useSessionWords(now);

  // Judged once, so that another device's submit doesn't snatch a capture from this one's hands.
  const [wasSubmitted] = useState(state?.status === "submitted");
  useEffect(() => {
    if (wasSubmitted && focused)
      navigation.dispatch(StackActions.replace("Summary", { sessionId }));
  }, [wasSubmitted, focused, navigation, sessionId]);

  if (wasSubmitted) return <Screen />;
  if (!state) return <SessionGone />;
  const areaName = findArea(setup, state.session.areaId)?.name;
  if (isOpen(state.session, now)) return <RunningSession state={state} areaName={areaName} />;
  return (
    <Screen title={areaName}>
      <EmptyCard
        icon="clock-outline"
        title={t("session.notOpen")}
        text={t("session.notOpenText", {
          duration: format.duration(OPENS_EARLY_MIN * MINUTE_MS),
          when: words.name(state),
        })}
      />
    </Screen>
  );
}
