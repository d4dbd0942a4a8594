import { findArea } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryView, Screen } from "#components/index.ts";
import { useApprove } from "#hooks/useApprove.ts";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useRefreshRecords } from "#hooks/useRecords.ts";
import type { ScreenProps } from "#routes.ts";
import { CorrectiveChain } from "./components/CorrectiveChain.tsx";
import { ReadingFacts } from "./components/ReadingFacts.tsx";
import { ReadingHero } from "./components/ReadingHero.tsx";
import { ReadingNotices } from "./components/ReadingNotices.tsx";
import { VoidButton } from "./components/VoidButton.tsx";
import { useReading } from "./hooks/useReading.ts";

export type ReadingParams = { readingId: string };

export function ReadingScreen({ route }: ScreenProps<ReadingParams>): ReactNode {
  const { t } = useTranslation("logs");
  const { readingId } = route.params;
  const setup = useSetup();
  const query = useReading(readingId);
  const approve = useApprove(readingId);
  const { data } = query;
  const mayManage = useMay("manage") && data?.syncState === "synced";
  const isOwn = useAuth().person?.id === data?.authorId;

  return (
    <Screen
      key={readingId}
      title={data?.productName ?? t("reading.title")}
      subtitle={data && findArea(setup, data.areaId)?.name}
      onRefresh={useRefreshRecords()}
      footer={mayManage && data.awaitsApproval && !isOwn && <Button {...approve} />}
    >
      <QueryView query={query}>
        {(reading) => (
          <>
            <ReadingHero reading={reading} />
            <ReadingNotices reading={reading} />
            <ReadingFacts reading={reading} />
            <CorrectiveChain reading={reading} />
            {mayManage && !reading.voided && <VoidButton id={reading.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
