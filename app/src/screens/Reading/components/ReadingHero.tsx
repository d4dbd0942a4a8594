import type { LoggedReading } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Degrees, Inline, Photo, Stack, VerdictBadge } from "#components/index.ts";
import { usePhotoSource } from "#hooks/usePhotoSource.ts";
import { MarkBadges } from "#screens/Logs/index.ts";
import { marksOf, toneOf } from "#services/reports/marks.ts";

export function ReadingHero({ reading }: { reading: LoggedReading }): ReactNode {
  const { t } = useTranslation("logs");
  const source = usePhotoSource(reading.photoKey);
  return (
    <Card padding={0} gap={0}>
      {reading.photoKey && (
        <Photo
          source={source}
          size="wide"
          label={t("reading.photo", { product: reading.productName })}
        />
      )}
      <Stack padding={16} gap={4} align="center">
        <Degrees
          tempF={reading.tempF}
          limits={reading.limits}
          tone={toneOf(reading)}
          struck={reading.voided !== null}
        />
        <Inline gap={4} justify="center" wrap>
          <VerdictBadge inRange={reading.inRange} />
          <MarkBadges marks={marksOf(reading).filter((mark) => mark !== "outOfRange")} />
        </Inline>
      </Stack>
    </Card>
  );
}
