import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, List, QueryView, Screen, Section, Text, useSnackbar } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";
import type { QueueItem } from "#services/sync/sync.ts";
import { QueueRow } from "./components/QueueRow.tsx";
import { QueueSummary } from "./components/QueueSummary.tsx";
import { MOST_LISTED, useQueueItems } from "./hooks/useQueueItems.ts";

function sectionOf({ state }: QueueItem): "setAside" | "unsent" {
  return state === "refused" || state === "held" ? "setAside" : "unsent";
}

export function SyncQueueScreen(): ReactNode {
  const { t } = useTranslation("sync");
  const { sync } = useServices();
  const snackbar = useSnackbar();
  const { waiting, setAside, sending } = useSyncStatus();
  const query = useQueueItems();
  const gotIt = { label: t("gotIt"), onPress: () => sync.markSeen().catch(snackbar.error) };

  function renderItem(item: QueueItem, previous: QueueItem | undefined): ReactNode {
    const section = sectionOf(item);
    if (previous && sectionOf(previous) === section) return <QueueRow item={item} />;
    const unseen = section === "setAside" && setAside > 0;
    return (
      <Section title={t(`sections.${section}`)} action={unseen ? gotIt : undefined}>
        <QueueRow item={item} />
      </Section>
    );
  }

  return (
    <Screen
      title={t("title")}
      body="list"
      footer={
        waiting > 0 && (
          <Button label={t("tryNow")} icon="sync" busy={sending} onPress={sync.drain} />
        )
      }
    >
      <QueryView query={query} inset>
        {(items) => (
          <List
            items={items}
            keyOf={({ fact }) => fact.id}
            renderItem={(item, index) => renderItem(item, items[index - 1])}
            header={<QueueSummary />}
            footer={
              waiting > MOST_LISTED ? (
                <Text tone="muted" align="center">
                  {t("more", { more: waiting - MOST_LISTED })}
                </Text>
              ) : null
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
