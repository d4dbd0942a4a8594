import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, ErrorBanner, List, QueryView, Screen } from "#components/index.ts";
import { useNow } from "#hooks/useNow.ts";
import type { ScreenProps } from "#routes.ts";
import { withoutRepeats } from "#services/alerts/standing.ts";
import { AlertRow } from "./components/AlertRow.tsx";
import { DigestSheet } from "./components/DigestSheet.tsx";
import { DutyCard } from "./components/DutyCard.tsx";
import { NotificationsNotice } from "./components/NotificationsNotice.tsx";
import { useInbox } from "./hooks/useInbox.ts";
import { useMarkRead } from "./hooks/useMarkRead.ts";
import type { AlertsParams } from "./index.ts";

export function AlertsScreen({ route }: ScreenProps<AlertsParams>): ReactNode {
  const { t } = useTranslation("alerts");
  const navigation = useNavigation();
  const now = useNow();
  const inbox = useInbox();
  const newIds = useMarkRead(inbox.data, inbox.refetch);
  const digest = inbox.data
    ?.filter((alert) => alert.kind === "digest")
    .find(({ id }) => id === route.params?.digestId);

  return (
    <Screen title={t("title")} body="list">
      <List
        items={withoutRepeats(inbox.data ?? [], now)}
        keyOf={({ id }) => id}
        renderItem={(alert) => (
          <AlertRow alert={alert} isNew={newIds.includes(alert.id)} now={now} />
        )}
        header={
          <>
            <NotificationsNotice />
            <DutyCard />
            {inbox.data && <ErrorBanner error={inbox.error} onRetry={inbox.refetch} />}
          </>
        }
        empty={
          <QueryView query={inbox}>
            {() =>
              !inbox.error && (
                <EmptyCard icon="bell-outline" title={t("empty.title")} text={t("empty.text")} />
              )
            }
          </QueryView>
        }
        onEndReached={inbox.loadMore}
        onRefresh={inbox.refetch}
      />
      <DigestSheet
        digest={digest}
        onClose={() => navigation.navigate("Tabs", { screen: "Alerts", params: {} })}
      />
    </Screen>
  );
}
