import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import {
  Banner,
  EmptyCard,
  ErrorBanner,
  List,
  QueryView,
  Section,
  SkeletonRows,
} from "#components/index.ts";
import { useLogbook } from "#hooks/useLogbook.ts";
import { useNow } from "#hooks/useNow.ts";
import { usePhotosToCheck, useRefreshRecords, useToday } from "#hooks/useRecords.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";
import type { DayFilter } from "#services/reports/localLogbook.ts";
import { linesOf, type Line } from "../lines.ts";
import { ChapterHeading } from "./ChapterHeading.tsx";
import { OffLineRow } from "./OffLineRow.tsx";
import { ReadingRow } from "./ReadingRow.tsx";

export function DayLog({ date, areaId }: DayFilter): ReactNode {
  const { t } = useTranslation("logs");
  const now = useNow();
  const today = useToday();
  const logbook = useLogbook({ date, areaId });
  const photosToCheck = usePhotosToCheck(date);
  const refresh = useRefreshRecords();
  const { online, pullError } = useSyncStatus();
  const { error, refetch, loadMore } = logbook;

  const renderLine = (line: Line) =>
    match(line)
      .with({ kind: "chapter" }, ({ chapter }) => <ChapterHeading chapter={chapter} />)
      .with({ kind: "reading" }, ({ reading }) => (
        <ReadingRow reading={reading} checkPhoto={photosToCheck.includes(reading.id)} />
      ))
      .with({ kind: "offLine" }, ({ record }) => <OffLineRow record={record} />)
      .with({ kind: "refusedHeading" }, () => (
        <Section title={t("refusedTitle")} caption={t("refusedText")} />
      ))
      .exhaustive();

  return (
    <QueryView query={logbook} inset>
      {(day) => (
        <List
          items={linesOf(day, now, !loadMore)}
          keyOf={({ id }) => id}
          getItemType={({ kind }) => kind}
          renderItem={renderLine}
          onRefresh={refresh}
          onEndReached={loadMore}
          header={
            !online || pullError ? <Banner icon="cloud-off-outline" title={t("offline")} /> : null
          }
          footer={
            error ? (
              <ErrorBanner error={error} onRetry={loadMore ?? refetch} />
            ) : (
              loadMore && <SkeletonRows />
            )
          }
          empty={
            <EmptyCard
              icon="thermometer"
              title={t(date === today ? "emptyToday" : "empty")}
              text={t("emptyText")}
            />
          }
        />
      )}
    </QueryView>
  );
}
