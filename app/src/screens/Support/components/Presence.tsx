import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Inline, Text } from "#components/index.ts";

const LOOKS = {
  live: { icon: "circle", tone: "primary" },
  away: { icon: "clock-outline", tone: "muted" },
} as const;

export function Presence({ live }: { live: boolean }): ReactNode {
  const { t } = useTranslation("support");
  const state = live ? "live" : "away";
  return (
    <Inline justify="center">
      <Badge {...LOOKS[state]} label={t(`chat.${state}`)} />
      <Text variant="note" tone="muted" role="status">
        {t(`chat.${state}Text`)}
      </Text>
    </Inline>
  );
}
