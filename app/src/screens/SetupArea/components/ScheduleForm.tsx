import { endpoints, localTimeOf, type Area, type TimeOfDay } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  IconButton,
  Inline,
  MomentField,
  Stack,
  SubmitButton,
  Text,
  useSchemaForm,
  WeekdayPicker,
} from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { typedNumber } from "#screens/Setup/index.ts";

const contract = endpoints.setSchedule.body;
const schema = contract.extend({ graceMin: typedNumber.pipe(contract.shape.graceMin.unwrap()) });

/** Food that is checked every two hours can still be saved when it fails. */
const USUAL_GAP_HOURS = 2;

function hoursAfter(time: TimeOfDay, hours: number): TimeOfDay {
  return time.replace(/^\d\d/, (hour) => String((Number(hour) + hours) % 24).padStart(2, "0"));
}

export function ScheduleForm({ area, onSaved }: { area: Area; onSaved(): void }): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const { clock } = useServices();
  const { areas, timezone } = useSetup();
  const edit = useSetupEdit();
  const [nextHour] = useState(() =>
    hoursAfter(localTimeOf(clock.now(), timezone).replace(/\d\d$/, "00"), 1),
  );
  const isNew = area.schedule.timesOfDay.length === 0;
  // Most kitchens walk all their areas in one round.
  const model = isNew
    ? areas.findLast(({ active, schedule }) => active && schedule.timesOfDay.length > 0)
    : undefined;
  const { timesOfDay, weekdays, graceMin } = (model ?? area).schedule;
  const form = useSchemaForm({
    schema,
    defaultValues: {
      timesOfDay: timesOfDay.length > 0 ? timesOfDay : [nextHour],
      weekdays,
      graceMin: String(graceMin),
    },
    onSubmit: (body) =>
      edit((api) => api.setSchedule({ params: { id: area.id }, body })).then(onSaved),
  });

  return (
    <>
      <form.AppField name="timesOfDay">
        {(field) => (
          <field.Custom
            label={t("schedule.times")}
            hint={model && t("schedule.copied", { area: model.name })}
          >
            <Times value={field.state.value} first={nextHour} onChange={field.handleChange} />
          </field.Custom>
        )}
      </form.AppField>
      <form.AppField name="weekdays">
        {(field) => (
          <field.Custom label={t("schedule.days")}>
            <WeekdayPicker value={field.state.value} onChange={field.handleChange} />
          </field.Custom>
        )}
      </form.AppField>
      <form.AppField name="graceMin">
        {(field) => (
          <field.Text
            label={t("schedule.grace")}
            hint={t("schedule.graceHint")}
            kind="digits"
            unit={t("minutes")}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
      {!isNew && (
        <Text variant="note" tone="muted" align="center">
          {t("schedule.appliesLater")}
        </Text>
      )}
    </>
  );
}

type TimesProps = { value: TimeOfDay[]; first: TimeOfDay; onChange(times: TimeOfDay[]): void };

function Times({ value, first, onChange }: TimesProps): ReactNode {
  const { t } = useTranslation("setup");
  const format = useFormat();
  const last = value.at(-1);
  return (
    <Stack gap={8}>
      {value.map((time, index) => (
        <Inline key={index}>
          <Stack grow>
            <MomentField
              mode="time"
              label={t("schedule.time", { number: index + 1 })}
              value={time}
              onChange={(picked) =>
                onChange(value.map((other, at) => (at === index ? picked : other)))
              }
            />
          </Stack>
          <IconButton
            icon="trash-can-outline"
            label={t("schedule.remove", { time: format.timeOfDay(time) })}
            onPress={() => onChange(value.filter((_, at) => at !== index))}
          />
        </Inline>
      ))}
      <Button
        compact
        variant="tinted"
        icon="plus"
        label={t("schedule.addTime")}
        onPress={() => onChange([...value, last ? hoursAfter(last, USUAL_GAP_HOURS) : first])}
      />
    </Stack>
  );
}
