import { findArea, type LoggedReading } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, EmptyCard, List, Row, Section, VerdictBadge } from "#components/index.ts";
import { GUTTER } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useApprove } from "#hooks/useApprove.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useRefreshRecords, useToday } from "#hooks/useRecords.ts";
import { toneOf } from "#services/reports/marks.ts";
import { dotted, manualReasonText, momentText } from "#services/reports/wording.ts";
import type { Agenda } from "../hooks/useReview.ts";

export function Approvals({ agenda: { toApprove, own } }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation("logs");
  return (
    <List
      items={[...toApprove, ...own]}
      keyOf={({ id }) => id}
      renderItem={(reading, index) => (
        <>
          {index === toApprove.length && (
            <Section title={t("review.yours")} caption={t("review.yoursText")} />
          )}
          <ManualReading reading={reading} approvable={index < toApprove.length} />
        </>
      )}
      onRefresh={useRefreshRecords()}
      empty={
        <EmptyCard
          icon="check-all"
          title={t("review.noApprovals")}
          text={t("review.noApprovalsText")}
        />
      }
    />
  );
}

type ManualReadingProps = { reading: LoggedReading; approvable: boolean };

function ManualReading({ reading, approvable }: ManualReadingProps): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const area = findArea(useSetup(), reading.areaId);
  const approve = useApprove(reading.id);
  return (
    <Card padding={0} gap={0}>
      <Row
        title={reading.productName}
        caption={`${dotted([area?.name, reading.authorName])}\n${manualReasonText(reading, format)}`}
        value={format.temperature(reading.tempF, reading.limits)}
        valueTone={toneOf(reading)}
        detail={momentText(reading.capturedAt, today, format)}
        onPress={() => navigation.navigate("Reading", { readingId: reading.id })}
      />
      <View style={styles.foot}>
        <VerdictBadge inRange={reading.inRange} />
        {approvable && <Button {...approve} compact />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
  },
});
