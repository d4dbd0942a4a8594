import { mondayOf, type LocalDate } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyCard,
  ErrorBanner,
  Inline,
  List,
  QueryView,
  Screen,
  Section,
  Skeleton,
  Stack,
  type Action,
} from "#components/index.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useToday } from "#hooks/useRecords.ts";
import { DateStepper } from "#screens/Logs/index.ts";
import { SyncNotice } from "#screens/SyncQueue/index.ts";
import type { ExportKind } from "#services/reports/shareWeek.ts";
import { ComplianceCard } from "./components/ComplianceCard.tsx";
import { HiddenCounts } from "./components/HiddenCounts.tsx";
import { TableHead, TableRow } from "./components/ReadingsTable.tsx";
import { useWeeklyReport } from "./hooks/useWeeklyReport.ts";

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation("reports");
  const today = useToday();
  // Null follows this week into the next.
  const [chosen, choose] = useState<LocalDate | null>(null);
  const date = chosen ?? today;
  const { report, share } = useWeeklyReport(date);

  const exportAs = (kind: ExportKind): Omit<Action, "label"> => ({
    busy: share.isPending && share.variables === kind,
    disabled: !report.data || (share.isPending && share.variables !== kind),
    onPress: () => share.mutate(kind),
  });

  return (
    <Screen
      title={t("title")}
      subtitle={useSetup().name}
      body="list"
      toolbar={
        <DateStepper
          by="week"
          value={date}
          onChange={(day) => choose(day < mondayOf(today) ? day : null)}
        />
      }
      footer={
        <Inline align="stretch">
          <Button label={t("exportPdf")} icon="export-variant" grow {...exportAs("pdf")} />
          <Button label={t("exportCsv")} variant="tinted" {...exportAs("csv")} />
        </Inline>
      }
    >
      <QueryView
        query={report}
        skeleton={
          <>
            <Skeleton height={280} />
            <Skeleton height={200} />
          </>
        }
        inset
      >
        {(week) => (
          <List
            key={week.from}
            items={[...week.readings].reverse()}
            keyOf={({ id }) => id}
            gap={0}
            renderItem={(reading) => (
              <TableRow reading={reading} areaName={week.areaNames[reading.areaId]} />
            )}
            onRefresh={report.refetch}
            header={
              <Stack>
                <ErrorBanner error={report.error} onRetry={report.refetch} />
                <SyncNotice />
                <ComplianceCard report={week} />
                <HiddenCounts counts={week.counts} />
                <Section title={t("readings")}>
                  {week.readings.length > 0 ? (
                    <TableHead />
                  ) : (
                    <EmptyCard icon="thermometer" title={t("empty")} text={t("emptyText")} />
                  )}
                </Section>
              </Stack>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
