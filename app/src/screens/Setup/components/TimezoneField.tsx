import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Input, Labelled, Row } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { createFormat } from "#i18n/format.ts";
import { searchTimezones, timezoneName } from "../timezones.ts";

type TimezoneFieldProps = { value: string; onChange(timezone: string): void };

/** Shows the time in each zone, which is how people know the right one. */
export function TimezoneField({ value, onChange }: TimezoneFieldProps): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const format = useFormat();
  const now = useNow();
  const [search, setSearch] = useState<string | null>(null);
  const timeIn = (timezone: string) => createFormat({ ...format, timezone }).time(now);

  if (search === null) {
    return (
      <Labelled label={t("restaurant.timezone")}>
        <Row
          icon="earth"
          tone="cold"
          title={timezoneName(value)}
          caption={t("restaurant.localTime", { time: timeIn(value) })}
          onPress={() => setSearch("")}
        />
      </Labelled>
    );
  }
  return (
    <Labelled label={t("restaurant.timezone")} hint={t("restaurant.zoneHint")}>
      <Input
        kind="search"
        icon="magnify"
        label={t("restaurant.zoneSearch")}
        placeholder={t("restaurant.zoneSearch")}
        value={search}
        onChange={setSearch}
        button={{
          icon: "close",
          label: t("common:actions.cancel"),
          onPress: () => setSearch(null),
        }}
      />
      {searchTimezones(search, value).map(({ name, mainCities }) => (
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
