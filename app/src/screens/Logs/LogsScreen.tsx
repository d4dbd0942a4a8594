import type { LocalDate } from "@holdline/core";
import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipBar, Screen, type IconButtonProps } from "#components/index.ts";
import { useMay } from "#hooks/useAuth.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useToday } from "#hooks/useRecords.ts";
import type { ScreenProps } from "#routes.ts";
import { DateStepper } from "./components/DateStepper.tsx";
import { DayLog } from "./components/DayLog.tsx";

export type LogsParams = { date: LocalDate | undefined } | undefined;

/** Today goes unnamed, so that the screen follows it past midnight. */
export function logsOn(date: LocalDate, today: LocalDate): NonNullable<LogsParams> {
  return { date: date === today ? undefined : date };
}

export function LogsScreen({ route }: ScreenProps<LogsParams>): ReactNode {
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  const { name, areas } = useSetup();
  const today = useToday();
  const chosen = route.params?.date;
  const [areaId, setAreaId] = useState<string>();
  const date = chosen ?? today;

  const archivedLast = [...areas].sort((one, other) => Number(other.active) - Number(one.active));
  const review: IconButtonProps = {
    icon: "clipboard-check-outline",
    label: t("review.title"),
    onPress: () => navigation.navigate("Review", chosen ? { date: chosen } : undefined),
  };
  return (
    <Screen
      title={t("title")}
      subtitle={name}
      body="list"
      right={useMay("manage") ? review : undefined}
      toolbar={
        <>
          <DateStepper
            by="day"
            value={date}
            onChange={(day) => navigation.dispatch(CommonActions.setParams(logsOn(day, today)))}
          />
          {areas.length > 0 && (
            <ChipBar
              label={t("area")}
              options={[
                { value: undefined, label: t("allAreas") },
                ...archivedLast.map((area) => ({ value: area.id, label: area.name })),
              ]}
              value={areaId}
              onChange={setAreaId}
            />
          )}
        </>
      }
    >
      <DayLog key={`${date}/${areaId}`} date={date} areaId={areaId} />
    </Screen>
  );
}
