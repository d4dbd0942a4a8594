import { daysAfter, earlierOf, mondayOf, type LocalDate } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Inline } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useToday } from "#hooks/useRecords.ts";

type DateStepperProps = { by: "day" | "week"; value: LocalDate; onChange(date: LocalDate): void };

/** The system's date picker between two arrows. It goes no further than today. */
export function DateStepper({ by, value, onChange }: DateStepperProps): ReactNode {
  const { t } = useTranslation("logs");
  const { MomentPicker } = usePlatform().ui;
  const format = useFormat();
  const today = useToday();
  const [first, length] = by === "day" ? [value, 1] : [mondayOf(value), 7];
  const last = daysAfter(first, length - 1);
  const goTo = (date: LocalDate) => onChange(earlierOf(date, today));

  return (
    <Inline justify="between">
      <IconButton
        icon="chevron-left"
        label={t(`stepper.${by}.earlier`)}
        onPress={() => goTo(daysAfter(value, -length))}
      />
      <MomentPicker
        mode="date"
        label={t(`stepper.${by}.pick`)}
        text={by === "day" ? format.day(value, today) : format.days(first, last, today)}
        language={format.locale}
        value={value}
        max={today}
        onChange={goTo}
      />
      <IconButton
        icon="chevron-right"
        label={t(`stepper.${by}.later`)}
        disabled={last >= today}
        onPress={() => goTo(daysAfter(value, length))}
      />
    </Inline>
  );
}
