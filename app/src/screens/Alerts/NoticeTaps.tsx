import { answersTo, type SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { match, P } from "ts-pattern";
import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";

/** The only subject, or the only one that is left to do. */
function onlyOne(ids: string[], states: SessionState[]): string | undefined {
  const left = ids.filter(
    (id) => !states.some(({ session, submit }) => submit && answersTo(session, id)),
  );
  return [ids, left].find(({ length }) => length === 1)?.[0];
}

/** Follows a tap on an alert, as soon as the screen that it leads to exists. */
export function NoticeTaps(): null {
  const { navigate } = useNavigation();
  const { alerts, log } = useServices();
  const { target } = useStore(alerts.taps.store);
  const { person, restaurantId } = useAuth();
  const loadedId = useStore(log.store, ({ setup }) => setup?.restaurantId);
  const captures = useMay("capture");

  useEffect(() => {
    if (!target || !person) return;
    const isOpen = loadedId === restaurantId && loadedId === (target.restaurantId ?? loadedId);
    if (!isOpen && target.opens !== "support") return;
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
      .with(["support", P._], () =>
        navigate(person.isSupport ? "SupportInbox" : "Support", undefined, { pop: true }),
      )
      .exhaustive();
  }, [target, person, restaurantId, loadedId, captures, alerts, log, navigate]);

  return null;
}
