import { standingReadings, type SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Figure, HeroCard } from "#components/index.ts";

export function Tally({ state }: { state: SessionState }): ReactNode {
  const { t } = useTranslation(["temping", "common", "logs"]);
  const { entries, progress, remaining, corrections } = state;
  const readings = standingReadings(entries).filter(({ correctsId }) => correctsId === null);
  const passed = readings.filter(({ inRange }) => inRange).length;
  const manual = readings.filter(({ source }) => source === "manual").length;
  // The ring shows no tick while a correction still holds the submit back.
  const toGo = remaining.length || corrections.filter(({ outcome }) => outcome === "open").length;

  return (
    <HeroCard title={t("summary.temped")} value={progress.done} target={progress.total} toGo={toGo}>
      <Figure label={t("common:verdict.inRange")} value={passed} tone="primary" />
      <Figure
        label={t("common:verdict.outOfRange")}
        value={readings.length - passed}
        tone="danger"
      />
      <Figure label={t("logs:marks.manual")} value={manual} tone="amber" />
    </HeroCard>
  );
}
