import { msBetween, type Instant } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";

export function WaitingBadge({ since, now }: { since: Instant; now: Instant }): ReactNode {
  const { t } = useTranslation("support");
  const duration = useFormat().duration(msBetween(since, now));
  return <Badge tone="amber" icon="clock-outline" label={t("inbox.waiting", { duration })} />;
}
