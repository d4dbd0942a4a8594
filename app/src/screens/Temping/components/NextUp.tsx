import type { Product, SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Inline, Stack, Text } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import type { ThumbnailKeys } from "../hooks/useThumbnailKeys.ts";
import { Thumbnail } from "./Thumbnail.tsx";

type NextUpProps = {
  state: SessionState;
  thumbnails: ThumbnailKeys;
  onMissing(product: Product): void;
};

export function NextUp({ state, thumbnails, onMissing }: NextUpProps): ReactNode {
  const { t } = useTranslation("temping");
  const format = useFormat();
  const { submit, session, remaining } = state;
  const [next] = remaining;

  if (submit) {
    const by = t("summary.by", { name: submit.authorName, time: format.time(submit.at) });
    return <Banner tone="primary" title={t("summary.submitted")} text={by} />;
  }
  if (session.dueAt === null) return <Banner tone="muted" title={t("aim.anyProduct")} />;
  if (!next) {
    return state.progress.done > 0 ? (
      <Banner tone="primary" title={t("aim.allDone")} />
    ) : (
      <Banner title={t("summary.needsOne")} />
    );
  }
  return (
    <Card padding={8}>
      <Inline gap={12}>
        <Thumbnail photoKey={thumbnails.get(next.id)} />
        <Stack gap={0} grow>
          <Text variant="caption" tone="muted">
            {t("aim.next")}
          </Text>
          <Text variant="strong" lines={2}>
            {next.name}
          </Text>
        </Stack>
        <Button label={t("offLine.open")} variant="plain" compact onPress={() => onMissing(next)} />
      </Inline>
    </Card>
  );
}
