import { mondayOf, type LocalDate } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorBanner,
  Inline,
  QueryView,
  Screen,
  Skeleton,
  type Action,
} from "#components/index.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useToday } from "#hooks/useRecords.ts";
import { DateStepper } from "#screens/Logs/index.ts";
import { SyncNotice } from "#screens/SyncQueue/index.ts";
import type { ExportKind } from "#services/reports/shareWeek.ts";
import { Week } from "./components/Week.tsx";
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
          <Week
            key={week.from}
            report={week}
            onRefresh={report.refetch}
            notices={
              <>
                <ErrorBanner error={report.error} onRetry={report.refetch} />
                <SyncNotice />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
