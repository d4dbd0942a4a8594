import { msBetween, type ReadingDetail } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, Section } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useMay } from "#hooks/useAuth.ts";
import { outcomeMarkOf, toneOf } from "#services/reports/marks.ts";
import { deedsOf, dotted, momentText } from "#services/reports/wording.ts";
import { ChainLink, type Link } from "./ChainLink.tsx";

export function CorrectiveChain({ reading }: { reading: ReadingDetail }): ReactNode {
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  const format = useFormat();
  const mayCorrect = useMay("capture");
  const { correction, date } = reading;
  const failed = correction?.readings.find(({ id }) => id === correction.readingId);
  if (!correction || !failed) return null;

  const measured = correction.readings.map((one): Link => ({
    icon: "thermometer",
    tone: toneOf(one),
    text: dotted([
      t(one === failed ? "trail.failed" : "marks.retemp"),
      format.temperature(one.tempF, one.limits),
    ]),
    struck: one.voided !== null,
    authorName: one.authorName,
    at: one.capturedAt,
    photoKey: one.photoKey,
    onPress:
      one.id === reading.id
        ? undefined
        : () => navigation.navigate("Reading", { readingId: one.id }),
  }));
  const done = deedsOf(correction, failed, format).map((deed): Link => ({
    ...deed,
    icon: deed.kind === "step" ? "check" : "delete-outline",
    tone: "hot",
  }));
  const links = [...measured, ...done].sort((one, other) => msBetween(other.at, one.at));
  const finish = {
    label: t("trail.finish"),
    onPress: () => navigation.navigate("Correction", { readingId: failed.id }),
  };

  return (
    <Section title={t("trail.title")} caption={t(`marks.${outcomeMarkOf(failed) ?? "voided"}`)}>
      {(failed.outcome === "open" || failed.awaitsDiscard) && (
        <Banner
          tone="danger"
          title={t(failed.awaitsDiscard ? "trail.awaitsDiscard" : "trail.open", {
            when: momentText(correction.deadline, date, format),
          })}
          actions={mayCorrect ? [finish] : []}
        />
      )}
      <Card gap={0}>
        {links.map((link, index) => (
          <ChainLink
            key={link.at + link.text}
            link={link}
            date={date}
            last={index === links.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}
