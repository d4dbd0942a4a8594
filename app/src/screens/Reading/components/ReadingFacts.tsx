import type { LoggedReading } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Detail } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { manualReasonText } from "#services/reports/wording.ts";

export function ReadingFacts({ reading }: { reading: LoggedReading }): ReactNode {
  const { t } = useTranslation("logs");
  const format = useFormat();
  const { receivedAt, probeSerial } = reading;
  return (
    <Card>
      <Detail label={t("reading.limit")} value={format.limits(reading.limits)} />
      <Detail label={t("reading.takenBy")} value={reading.authorName} />
      <Detail
        label={t("reading.takenAt")}
        value={format.dateTime(reading.capturedAt, "withYear")}
      />
      {receivedAt && (
        <Detail label={t("reading.syncedAt")} value={format.dateTime(receivedAt, "withYear")} />
      )}
      {reading.source === "manual" ? (
        <Detail label={t("reading.manualReason")} value={manualReasonText(reading, format)} />
      ) : (
        probeSerial && <Detail label={t("reading.thermometer")} value={probeSerial} />
      )}
    </Card>
  );
}
