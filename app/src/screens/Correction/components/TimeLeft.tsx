import { msBetween, type Correction, type Instant } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Inline, ProgressBar, Text } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";

export function TimeLeft({ correction, now }: { correction: Correction; now: Instant }): ReactNode {
  const { t } = useTranslation(["correction", "temping"]);
  const format = useFormat();
  const { reading, deadline } = correction;
  const leftMs = msBetween(now, deadline);
  const label = t("deadline", { time: format.time(deadline) });
  return (
    <>
      <Inline justify="between">
        <Text variant="label">{label}</Text>
        <Text variant="label" tone="hot" tabular>
          {t("temping:session.left", { duration: format.duration(leftMs) })}
        </Text>
      </Inline>
      <ProgressBar value={leftMs / msBetween(reading.at, deadline)} label={label} tone="hot" />
    </>
  );
}
