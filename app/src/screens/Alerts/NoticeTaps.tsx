import { answersTo, type SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { match, P } from "ts-pattern";
import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useMay, useRestaurantId } from "#hooks/useAuth.ts";

/** The only subject, or the only one that is left to do. */
function onlyOne(ids: string[], states: SessionState[]): string | undefined {
  const left = ids.filter(
    (id) => !states.some(({ session, submit }) => submit && answersTo(session, id)),
  );
  return [ids, left].find(({ length }) => length === 1)?.[0];
}

/** Mounted beside the tabs, so only once someone is in and a restaurant is open. */
export function NoticeTaps(): null {
  const { navigate } = useNavigation();
  const { alerts, log } = useServices();
  const { target } = useStore(alerts.taps.store);
  const openId = useRestaurantId();
  const captures = useMay("capture");

  useEffect(() => {
    if (!target || (target.restaurantId ?? openId) !== openId) return;
    alerts.taps.clear();
    match([target.opens, onlyOne(target.ids, log.sessions())])
      .with(["session", P.string.select()], (sessionId) =>
        navigate(captures ? "Temping" : "Summary", { sessionId }),
      )
      .with(["correction", P.string.select()], (readingId) =>
        navigate(captures ? "Correction" : "Reading", { readingId }),
      )
      .with([P.union("session", "correction"), P._], () =>
        navigate("Tabs", { screen: "Home" }, { pop: true }),
      )
      .with([P.union("digest", "alerts"), P.select()], (digestId) =>
        navigate("Tabs", { screen: "Alerts", params: { digestId } }, { pop: true }),
      )
      .with(["support", P._], () => navigate("Support"))
      .exhaustive();
  }, [target, openId, captures, alerts, log, navigate]);

  return null;
}
