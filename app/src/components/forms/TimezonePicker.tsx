import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { matchesSearch } from "#i18n/search.ts";
import { Row } from "../layout/Row.tsx";
import { Stack } from "../layout/Stack.tsx";
import { Text } from "../typography/Text.tsx";
import { Input } from "./TextField.tsx";

const MOST_SHOWN = 4;

export function findTimezone(timezone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(({ name }) => name === timezone) ??
    rawTimeZones.find(({ group }) => group.includes(timezone))
  );
}

export function timezoneName(timezone: string): string {
  return timezone.replace(/.*\//, "").replaceAll("_", " ");
}

type TimezonePickerProps = { value: string; caption?: string; onChange(timezone: string): void };

export function TimezonePicker({ value, caption, onChange }: TimezonePickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string | null>(null);
  if (search === null) {
    return (
      <Row
        icon="earth"
        tone="cold"
        title={timezoneName(value)}
        caption={caption}
        onPress={() => setSearch("")}
      />
    );
  }

  const found = rawTimeZones.filter(
    (zone) =>
      search.trim() !== "" &&
      matchesSearch(
        [zone.name, zone.alternativeName, zone.countryName, ...zone.mainCities].join(" "),
        search,
      ),
  );
  return (
    <Stack gap={8}>
      <Input
        kind="search"
        icon="magnify"
        label={t("timezone.search")}
        placeholder={t("timezone.search")}
        value={search}
        onChange={setSearch}
        button={{ icon: "close", label: t("actions.cancel"), onPress: () => setSearch(null) }}
        autoFocus
      />
      {found.length === 0 && (
        <Text variant="note" tone="muted">
          {t("timezone.hint")}
        </Text>
      )}
      {found.slice(0, MOST_SHOWN).map(({ name, mainCities }) => (
        <Row
          key={name}
          title={timezoneName(name)}
          caption={mainCities.join(", ")}
          onPress={() => {
            onChange(name);
            setSearch(null);
          }}
        />
      ))}
    </Stack>
  );
}
