import { WELL_KNOWN_EXAMPLES, type ProductKnowledge } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Icon, Inline, ProgressRing, Text } from "#components/index.ts";
import { Captioned } from "#components/typography/Captioned.tsx";

export function FamiliarityCard({ familiarity, exampleCount }: ProductKnowledge): ReactNode {
  const { t } = useTranslation("teach");
  const wellKnown = familiarity === "well_known";
  return (
    <Card>
      <Inline gap={16}>
        <Captioned
          title={t(`familiarity.${familiarity}`)}
          caption={t(`advice.${familiarity}`)}
          variant="title"
        />
        <ProgressRing
          value={Math.min(1, exampleCount / WELL_KNOWN_EXAMPLES)}
          label={t("progress")}
          tone={wellKnown ? "primary" : "amber"}
          size={72}
        >
          {wellKnown ? (
            <Icon name="check-bold" tone="primary" />
          ) : (
            <Text variant="strong" tabular>{`${exampleCount}/${WELL_KNOWN_EXAMPLES}`}</Text>
          )}
        </ProgressRing>
      </Inline>
    </Card>
  );
}
