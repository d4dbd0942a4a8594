import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyCard, QueryView, Screen } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useAuth } from "#hooks/useAuth.ts";
import { useLastKnown } from "#hooks/useLastKnown.ts";
import type { ScreenProps } from "#routes.ts";
import { useReadSupportAlerts } from "#screens/Alerts/index.ts";
import { Composer } from "./components/Composer.tsx";
import { CustomerBar } from "./components/CustomerBar.tsx";
import { Messages } from "./components/Messages.tsx";
import { Presence } from "./components/Presence.tsx";
import { useSupportPages } from "./hooks/useSupportPages.ts";

/** Staff name the thread. Anyone else gets their own. */
export type SupportParams = { threadId: string } | undefined;

export function SupportScreen({ route }: ScreenProps<SupportParams>): ReactNode {
  const { t } = useTranslation("support");
  const api = useApi();
  const navigation = useNavigation();
  const { id: personId, isSupport } = useLastKnown(useAuth().person);
  const threadId = route.params?.threadId ?? personId;
  const thread = useSupportPages(
    threadId,
    (before?: string) => api.getSupportThread({ params: { id: threadId }, query: { before } }),
    ({ items }) => items.at(-1)?.id,
  );
  const { data, error } = thread;
  useReadSupportAlerts();

  const forStaff = data && (
    <CustomerBar
      threadId={threadId}
      customer={data.customer}
      unansweredId={data.waiting ? data.items[0]?.id : undefined}
    />
  );
  const forCustomer = (
    <>
      <Button
        variant="tinted"
        compact
        icon="phone-outline"
        label={t("callBack.title")}
        onPress={() => navigation.navigate("CallBack")}
      />
      {data && !error && <Presence live={data.live} />}
    </>
  );

  return (
    <Screen
      title={isSupport && data ? data.customer.name : t("chat.title")}
      body={data?.items.length ? "list" : "scroll"}
      toolbar={
        <>
          {isSupport ? forStaff : forCustomer}
          {data && error && <Banner icon="cloud-off-outline" title={t("stale")} />}
        </>
      }
      footer={<Composer key={threadId} authorId={personId} threadId={threadId} />}
    >
      <QueryView query={thread}>
        {({ items }) =>
          items.length > 0 ? (
            <Messages newestFirst={items} asStaff={isSupport} onOldestReached={thread.loadMore} />
          ) : (
            <EmptyCard icon="lifebuoy" title={t("chat.empty")} text={t("chat.emptyText")} />
          )
        }
      </QueryView>
    </Screen>
  );
}
