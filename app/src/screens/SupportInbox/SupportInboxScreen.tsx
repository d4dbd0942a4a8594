import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, Screen, Segmented } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useNow } from "#hooks/useNow.ts";
import { useSupportPages } from "#screens/Support/index.ts";
import { CallBackCard } from "./components/CallBackCard.tsx";
import { InboxList } from "./components/InboxList.tsx";
import { ThreadRow } from "./components/ThreadRow.tsx";
import { usePresence } from "./hooks/usePresence.ts";

const TABS = ["chats", "callBacks"] as const;

function nextPage(_last: unknown, pages: unknown[]): number {
  return pages.length;
}

export function SupportInboxScreen(): ReactNode {
  const { t } = useTranslation(["support", "account"]);
  const api = useApi();
  const navigation = useNavigation();
  const now = useNow();
  const [tab, setTab] = useState<(typeof TABS)[number]>("chats");
  const chats = useSupportPages(
    "chats",
    (page?: number) => api.listSupportThreads({ query: { page } }),
    nextPage,
  );
  const callBacks = useSupportPages(
    "call-backs",
    (page?: number) => api.listCallBacks({ query: { page } }),
    nextPage,
  );
  // This screen stays mounted under the staff's other screens.
  usePresence();

  const options = TABS.map((value) => {
    const waiting = { chats, callBacks }[value].data?.waiting;
    return { value, label: t(`inbox.${value}`) + (waiting ? ` (${waiting})` : "") };
  });

  return (
    <Screen
      title={t("inbox.title")}
      body="list"
      right={{
        icon: "cog-outline",
        label: t("account:settings.title"),
        onPress: () => navigation.navigate("SupportSettings"),
      }}
      toolbar={
        <Segmented label={t("inbox.title")} options={options} value={tab} onChange={setTab} />
      }
    >
      {tab === "chats" && (
        <InboxList
          pages={chats}
          renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
          empty={
            <EmptyCard icon="chat-outline" title={t("inbox.noChats")} text={t("inbox.staysLive")} />
          }
        />
      )}
      {tab === "callBacks" && (
        <InboxList
          pages={callBacks}
          renderItem={(callBack) => (
            <CallBackCard key={callBack.id} callBack={callBack} now={now} />
          )}
          empty={
            <EmptyCard
              icon="phone-outline"
              title={t("inbox.noCallBacks")}
              text={t("inbox.staysLive")}
            />
          }
        />
      )}
    </Screen>
  );
}
