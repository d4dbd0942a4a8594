import { findArea } from "@holdline/core";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "#components/index.ts";
import { useMay } from "#hooks/useAuth.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useRefreshRecords } from "#hooks/useRecords.ts";
import { CorrectiveChain } from "./components/CorrectiveChain.tsx";
import { ManagerActions } from "./components/ManagerActions.tsx";
import { ReadingFacts } from "./components/ReadingFacts.tsx";
import { ReadingHero } from "./components/ReadingHero.tsx";
import { ReadingNotices } from "./components/ReadingNotices.tsx";
import { useReading } from "./hooks/useReading.ts";

export type ReadingParams = { readingId: string };

export function ReadingScreen({ route }: StaticScreenProps<ReadingParams>): ReactNode {
  const { t } = useTranslation("logs");
  const { readingId } = route.params;
  const setup = useSetup();
  const query = useReading(readingId);
  const mayManage = useMay("manage");
  const { data } = query;

  return (
    <Screen
      key={readingId}
      title={data?.productName ?? t("reading.title")}
      subtitle={data && findArea(setup, data.areaId)?.name}
      onRefresh={useRefreshRecords()}
      footer={
        mayManage &&
        data &&
        !data.voided &&
        data.syncState === "synced" && <ManagerActions reading={data} />
      }
    >
      <QueryView query={query}>
        {(reading) => (
          <>
            <ReadingHero reading={reading} />
            <ReadingNotices reading={reading} />
            <ReadingFacts reading={reading} />
            <CorrectiveChain reading={reading} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
