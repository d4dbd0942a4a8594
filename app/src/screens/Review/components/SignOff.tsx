import type { LocalDate, Review } from "@holdline/core";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ConfirmSheet, EmptyCard, List, QueryView, Section } from "#components/index.ts";
import { GUTTER } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useLogbook } from "#hooks/useLogbook.ts";
import { useNow } from "#hooks/useNow.ts";
import { usePhotosToCheck, useRefreshRecords, useToday } from "#hooks/useRecords.ts";
import { DateStepper } from "#screens/Logs/index.ts";
import { chaptersOf } from "#services/reports/chapters.ts";
import { dotted } from "#services/reports/wording.ts";
import { useSignOff } from "../hooks/useSignOff.ts";
import { pilesOf, type Piles } from "../signOffPiles.ts";
import { SessionToSign } from "./SessionToSign.tsx";

const PILES = ["exceptions", "routine", "signed"] as const;

type SignOffProps = { firstDate?: LocalDate; unsigned: Review["unsigned"] };

export function SignOff({ firstDate, unsigned }: SignOffProps): ReactNode {
  const { t } = useTranslation("logs");
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const [date, setDate] = useState(firstDate ?? unsigned[0]?.date ?? today);
  const { data, error, refetch, loadMore } = useLogbook({ date });
  const photosToCheck = usePhotosToCheck(date);
  const refresh = useRefreshRecords();

  // An exception could be on any page, so nothing is offered for signing until all are in.
  const loaded = data?.readings.length;
  useEffect(() => {
    if (!error) loadMore?.();
  }, [loaded, error, loadMore]);
  const piles = data && !loadMore ? pilesOf(chaptersOf(data, now), photosToCheck) : undefined;
  const other = unsigned.find((day) => day.date !== date);

  return (
    <>
      <View style={styles.stepper}>
        <DateStepper by="day" value={date} onChange={setDate} />
      </View>
      <QueryView query={{ data: piles, error, refetch }} inset>
        {(day) => (
          <>
            <List
              key={date}
              items={PILES.flatMap((pile) => day[pile].map((chapter) => ({ pile, chapter })))}
              keyOf={({ chapter }) => chapter.id}
              renderItem={({ pile, chapter }) => (
                <>
                  {chapter === day[pile][0] && <Section title={t(`signOff.${pile}`)} />}
                  <SessionToSign chapter={chapter} photosToCheck={photosToCheck} />
                </>
              )}
              onRefresh={refresh}
              empty={
                <EmptyCard
                  icon="draw-pen"
                  title={t("signOff.empty")}
                  text={t("signOff.emptyText")}
                />
              }
            />
            <View style={styles.footer}>
              {day.exceptions.length + day.routine.length > 0 ? (
                <SignOffDay piles={day} />
              ) : (
                other && (
                  <Button
                    label={dotted([
                      format.day(other.date, today),
                      t("review.toSignOff", { count: other.sessions }),
                    ])}
                    variant="tinted"
                    onPress={() => setDate(other.date)}
                  />
                )
              )}
            </View>
          </>
        )}
      </QueryView>
    </>
  );
}

function SignOffDay({ piles: { exceptions, routine } }: { piles: Piles }): ReactNode {
  const { t } = useTranslation("logs");
  const { mutate, isPending } = useSignOff();
  const [confirming, setConfirming] = useState(false);
  const all = [...exceptions, ...routine];
  return (
    <>
      <Button
        label={t("signOff.day", { count: all.length })}
        busy={isPending}
        onPress={() => (exceptions.length > 0 ? setConfirming(true) : mutate(all))}
      />
      <ConfirmSheet
        open={confirming}
        title={t("signOff.confirmTitle")}
        text={t("signOff.confirm", { count: exceptions.length })}
        confirmLabel={t("signOff.one")}
        tone="primary"
        onConfirm={() => mutate(all)}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  footer: { padding: GUTTER, paddingTop: 8 },
});
