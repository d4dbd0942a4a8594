import { entriesAbout, type Entry } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Degrees, Inline, Stack, Text, VerdictBadge } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useEntries } from "#hooks/useLog.ts";
import { MarkBadges } from "#screens/Logs/index.ts";
import { Thumbnail } from "./Thumbnail.tsx";

export function ResultCard({ reading }: { reading: Entry<"reading"> }): ReactNode {
  const { t } = useTranslation("temping");
  const format = useFormat();
  const { id, productName, tempF, limits, inRange, photoKey, source } = reading;
  const tone = inRange ? "primary" : "danger";
  const approved = entriesAbout(useEntries(), "approval", id).length > 0;

  return (
    <View role="status" aria-label={t("result.title")} aria-live="polite">
      <Card tone={tone} gap={2} padding={12}>
        <Inline gap={12}>
          <Stack gap={0} grow>
            <Text variant="strong">{productName}</Text>
            <Degrees tempF={tempF} limits={limits} tone={tone} />
          </Stack>
          {photoKey && <Thumbnail photoKey={photoKey} size={64} label={productName} />}
        </Inline>
        <Inline justify="between" wrap>
          <VerdictBadge inRange={inRange} large />
          <Stack gap={0} align="end">
            <Text variant="caption">{t("result.limit")}</Text>
            <Text variant="label">{format.limits(limits)}</Text>
          </Stack>
        </Inline>
        {source === "manual" && (
          <Inline gap={4} wrap>
            <MarkBadges marks={["manual", approved ? "approved" : "awaitsApproval"]} />
          </Inline>
        )}
      </Card>
    </View>
  );
}
