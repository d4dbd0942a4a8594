import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Labelled, Row, SearchField } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { createFormat } from "#i18n/format.ts";
import { searchTimezones, timezoneName } from "../timezones.ts";

type TimezoneFieldProps = { value: string; onChange(timezone: string): void };

/** Shows the time in each zone, which is how people know the right one. */
export function TimezoneField({ value, onChange }: TimezoneFieldProps): ReactNode {
  const { t } = useTranslation("setup");
  const format = useFormat();
  const now = useNow();
  const [search, setSearch] = useState<string | null>(null);
  const timeIn = (timezone: string) => createFormat({ ...format, timezone }).time(now);
  const found = search === null ? null : searchTimezones(search, value);

  return (
    <Labelled label={t("restaurant.timezone")} hint={found ? t("restaurant.zoneHint") : undefined}>
      <Row
        icon="earth"
        tone="cold"
        title={timezoneName(value)}
        caption={t("restaurant.localTime", { time: timeIn(value) })}
        onPress={() => setSearch(found ? null : "")}
      />
      {search !== null && (
        <SearchField label={t("restaurant.zoneSearch")} value={search} onChange={setSearch} />
      )}
      {found?.map(({ name, mainCities }) => (
        <Row
          key={name}
          title={timezoneName(name)}
          caption={mainCities.join(", ")}
          value={timeIn(name)}
          onPress={() => {
            onChange(name);
            setSearch(null);
          }}
        />
      ))}
    </Labelled>
  );
}
