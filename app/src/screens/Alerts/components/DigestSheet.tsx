import type { Alert, DigestPart } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Section, Sheet } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { createFormat } from "#i18n/format.ts";
import type { Target } from "#services/alerts/target.ts";
import { wordAlert } from "#services/alerts/wording.ts";

type DigestSheetProps = { digest: Alert<"digest"> | undefined; onClose(): void };

export function DigestSheet({ digest, onClose }: DigestSheetProps): ReactNode {
  const { locale } = useFormat();
  const { taps } = useServices().alerts;
  function open(target: Target): void {
    onClose();
    taps.open(target);
  }

  return (
    <Sheet
      open={digest !== undefined}
      title={digest ? wordAlert(digest, locale).title : ""}
      onClose={onClose}
    >
      {digest?.restaurants.map((part) => (
        <Part key={part.restaurantId} part={part} onOpen={open} />
      ))}
    </Sheet>
  );
}

function Part({ part, onOpen }: { part: DigestPart; onOpen(target: Target): void }): ReactNode {
  const { t } = useTranslation("alerts", { keyPrefix: "digest" });
  const { restaurantId, restaurantName, timezone, missed, unresolved } = part;
  const { time } = createFormat({ ...useFormat(), timezone });

  return (
    <Section title={restaurantName}>
      {unresolved.map(({ readingId, productName, areaName }) => (
        <Row
          key={readingId}
          icon="thermometer-alert"
          tone="hot"
          title={productName}
          caption={areaName}
          value={t("open")}
          valueTone="hot"
          onPress={() => onOpen({ opens: "correction", ids: [readingId], restaurantId })}
        />
      ))}
      {missed.map(({ id, areaName, dueAt, submittedAt }) => (
        <Row
          key={id}
          icon="clock-alert-outline"
          tone={submittedAt ? "amber" : "danger"}
          title={areaName}
          caption={t("dueAt", { time: time(dueAt) })}
          value={t(submittedAt ? "late" : "notDone")}
          valueTone={submittedAt ? "amber" : "danger"}
          onPress={() => onOpen({ opens: "session", ids: [id], restaurantId })}
        />
      ))}
    </Section>
  );
}
