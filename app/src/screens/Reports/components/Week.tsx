import type { LoggedReading, WeeklyReport } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipBar, EmptyCard, List, Section } from "#components/index.ts";
import { marksOf } from "#services/reports/marks.ts";
import { ComplianceCard } from "./ComplianceCard.tsx";
import { HiddenCounts } from "./HiddenCounts.tsx";
import { TableHead, TableRow } from "./ReadingsTable.tsx";

const FILTERS = ["outOfRange", "manual", "voided"] as const;

/** An item, not the list's header: under a header, it mounts a screenful of rows out of sight. */
const SUMMARY = "summary";

type WeekProps = { report: WeeklyReport; notices: ReactNode; onRefresh(): Promise<unknown> };

export function Week({ report, notices, onRefresh }: WeekProps): ReactNode {
  const { t } = useTranslation(["reports", "logs"]);
  const [chosen, choose] = useState<(typeof FILTERS)[number]>();
  const filters = FILTERS.filter((mark) => report.counts[mark] > 0 || mark === chosen);
  const latestFirst = report.readings
    .filter((reading) => !chosen || marksOf(reading).includes(chosen))
    .reverse();

  const summary = (
    <>
      {notices}
      <ComplianceCard report={report} />
      <HiddenCounts counts={report.counts} />
      <Section title={t("readings")}>
        {filters.length > 0 && (
          <ChipBar
            label={t("readings")}
            options={[
              { value: undefined, label: t("all") },
              ...filters.map((value) => ({ value, label: t(`logs:marks.${value}`) })),
            ]}
            value={chosen}
            onChange={choose}
          />
        )}
        {latestFirst.length > 0 ? (
          <TableHead />
        ) : (
          <EmptyCard icon="thermometer" title={t("empty")} text={t("emptyText")} />
        )}
      </Section>
    </>
  );

  return (
    <List<LoggedReading | typeof SUMMARY>
      items={[SUMMARY, ...latestFirst]}
      keyOf={(item) => (item === SUMMARY ? item : item.id)}
      getItemType={(item) => typeof item}
      gap={0}
      renderItem={(item) =>
        item === SUMMARY ? (
          summary
        ) : (
          <TableRow reading={item} areaName={report.areaNames[item.areaId]} />
        )
      }
      onRefresh={onRefresh}
    />
  );
}
