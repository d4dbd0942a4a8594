import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  EmptyCard,
  ErrorBanner,
  IconTile,
  Inline,
  ProgressBar,
  Text,
} from "#components/index.ts";
import { Captioned } from "#components/typography/Captioned.tsx";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";
import { useWaitingWords } from "../hooks/useWaitingWords.ts";

export function QueueSummary(): ReactNode {
  const { t } = useTranslation("sync");
  const { waiting, sent, setAside, lastError } = useSyncStatus();
  const { icon, title, text } = useWaitingWords();
  if (waiting === 0) {
    return (
      setAside === 0 && (
        <EmptyCard icon="cloud-check-outline" title={t("settled.title")} text={t("settled.text")} />
      )
    );
  }

  const total = sent + waiting;
  const progress = t("progress", { sent, total });
  return (
    <>
      <Card>
        <Inline gap={12}>
          <IconTile icon={icon} tone="amber" size={56} />
          <Captioned title={title} caption={text} variant="title" />
        </Inline>
        <ProgressBar value={sent / total} label={progress} />
        <Text variant="note" tone="muted" tabular>
          {progress}
        </Text>
      </Card>
      <ErrorBanner error={lastError} />
    </>
  );
}
