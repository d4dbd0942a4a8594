import { findArea, isOpen } from "@holdline/core";
import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { Screen } from "#components/index.ts";
import { useSession, useSetup } from "#hooks/useLog.ts";
import { useNow } from "#hooks/useNow.ts";
import type { ScreenProps } from "#routes.ts";
import { EarlySession } from "./components/EarlySession.tsx";
import { RunningSession } from "./components/RunningSession.tsx";
import { SessionGone } from "./components/SessionGone.tsx";
import type { TempingParams } from "./index.ts";

export function TempingScreen({ route }: ScreenProps<TempingParams>): ReactNode {
  // A tapped notification can point this same screen at another session.
  return <Temping key={route.params.sessionId} {...route.params} />;
}

function Temping({ sessionId }: TempingParams): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const setup = useSetup();
  const state = useSession(sessionId);
  const now = useNow();

  // Judged once, so that another device's submit doesn't snatch a capture from this one's hands.
  const [wasSubmitted] = useState(state?.status === "submitted");
  useEffect(() => {
    if (wasSubmitted && focused)
      navigation.dispatch(StackActions.replace("Summary", { sessionId }));
  }, [wasSubmitted, focused, navigation, sessionId]);

  if (wasSubmitted) return <Screen />;
  if (!state) return <SessionGone />;
  const Session = isOpen(state.session, now) ? RunningSession : EarlySession;
  return <Session state={state} areaName={findArea(setup, state.session.areaId)?.name} />;
}
