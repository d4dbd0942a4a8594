import { answersTo, type SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { match } from "ts-pattern";
import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";

/** Of several areas, the one that is left to do. Home shows them when there are more. */
function sessionToOpen(ids: string[], states: SessionState[]): string | undefined {
  const left = ids.filter(
    (id) => !states.some(({ session, submit }) => submit && answersTo(session, id)),
  );
  return [ids, left].find(({ length }) => length === 1)?.[0];
}

/** Mounted beside the tabs, so only once someone is in and a restaurant is open. */
export function NoticeTaps(): null {
  const navigation = useNavigation();
  const { alerts, log } = useServices();
  const { target } = useStore(alerts.taps.store);
  const openId = useStore(log.store, ({ setup }) => setup?.restaurantId);

  useEffect(() => {
    if (!target || (target.restaurantId ?? openId) !== openId) return;
    alerts.taps.clear();
    const [id] = target.ids;
    const goHome = () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    match(target.opens)
      .with("session", () => {
        const sessionId = sessionToOpen(target.ids, log.sessions());
        return sessionId ? navigation.navigate("Temping", { sessionId }) : goHome();
      })
      .with("correction", () =>
        id && target.ids.length === 1
          ? navigation.navigate("Correction", { readingId: id })
          : goHome(),
      )
      .with("digest", "alerts", () =>
        navigation.navigate("Tabs", { screen: "Alerts", params: { digestId: id } }, { pop: true }),
      )
      .with("support", () => navigation.navigate("Support"))
      .with("supportInbox", () => navigation.navigate("SupportInbox"))
      .exhaustive();
  }, [target, openId, alerts, log, navigation]);

  return null;
}
