import type { SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Figure, HeroCard, Icon } from "#components/index.ts";

export function Tally({ state }: { state: SessionState }): ReactNode {
  const { t } = useTranslation(["temping", "common", "logs"]);
  const { items, progress, complete } = state;
  const readings = items.flatMap((item) => item.readings);
  const passed = readings.filter(({ inRange }) => inRange).length;
  const manual = readings.filter(({ source }) => source === "manual").length;
  const tone = complete ? "primary" : "amber";

  return (
    <HeroCard
      title={t("summary.temped")}
      value={progress.done}
      target={progress.total}
      tone={tone}
      centre={<Icon name={complete ? "check-bold" : "dots-horizontal"} tone={tone} size={32} />}
    >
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
