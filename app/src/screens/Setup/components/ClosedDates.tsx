import { daysAfter, type LocalDate } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorBanner,
  IconButton,
  Inline,
  MomentField,
  Row,
  Stack,
} from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useRestaurantId } from "#hooks/useAuth.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";

export function ClosedDates({ dates, today }: { dates: LocalDate[]; today: LocalDate }): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const format = useFormat();
  const id = useRestaurantId();
  const edit = useSetupEdit();
  const [picked, setPicked] = useState(daysAfter(today, 1));
  const change = useMutation({
    mutationFn: (body: { add?: LocalDate[]; remove?: LocalDate[] }) =>
      edit((api) => api.updateClosedDates({ params: { id }, body })),
  });
  // Moving on a day makes a week's closure seven taps.
  const add = () =>
    change.mutate({ add: [picked] }, { onSuccess: () => setPicked(daysAfter(picked, 1)) });

  return (
    <>
      {dates.map((date) => (
        <Row
          key={date}
          title={format.date(date, "full")}
          trailing={
            <IconButton
              icon="close"
              label={t("closed.reopen", { date: format.date(date, "full") })}
              disabled={change.isPending}
              onPress={() => change.mutate({ remove: [date] })}
            />
          }
        />
      ))}
      <ErrorBanner error={change.error} />
      <Inline>
        <Stack grow>
          <MomentField
            mode="date"
            label={t("closed.date")}
            value={picked}
            min={today}
            onChange={setPicked}
          />
        </Stack>
        <Button
          compact
          icon="plus"
          label={t("common:actions.add")}
          busy={change.isPending}
          onPress={add}
        />
      </Inline>
    </>
  );
}
