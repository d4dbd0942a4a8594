import { EVERY_WEEKDAY, type Schedule } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { unbroken } from "#i18n/format.ts";

type ScheduleRowProps = { schedule: Schedule; onPress(): void };

export function ScheduleRow({ schedule, onPress }: ScheduleRowProps): ReactNode {
  const { t } = useTranslation("setup");
  const format = useFormat();
  const { timesOfDay, weekdays, graceMin } = schedule;
  if (timesOfDay.length === 0) {
    return (
      <Row
        icon="clock-outline"
        tone="amber"
        title={t("schedule.none")}
        caption={t("schedule.noneText")}
        onPress={onPress}
      />
    );
  }

  const days =
    weekdays.length === EVERY_WEEKDAY.length
      ? t("schedule.everyDay")
      : weekdays.map((day) => format.weekday(day)).join(", ");
  return (
    <Row
      icon="clock-outline"
      title={timesOfDay.map(format.timeOfDay).map(unbroken).join(", ")}
      caption={t("schedule.caption", { days, minutes: graceMin })}
      onPress={onPress}
    />
  );
}
