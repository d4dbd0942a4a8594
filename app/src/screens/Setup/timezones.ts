import { timezoneSchema } from "@holdline/core";
import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { matchesSearch } from "#i18n/search.ts";

const MOST_SHOWN = 15;

/** Its two-letter code, such as US. A zone such as UTC has none. */
export function countryOf(timezone: string): string | undefined {
  const zone =
    rawTimeZones.find(({ name }) => name === timezone) ??
    rawTimeZones.find(({ group }) => group.includes(timezone));
  return zone?.countryCode;
}

export function timezoneName(timezone: string): string {
  return timezone.replace(/.*\//, "").replaceAll("_", " ");
}

/** Those of the `current` zone's country come first, and stand alone until something is typed. */
export function searchTimezones(search: string, current: string): RawTimeZone[] {
  const country = countryOf(current);
  const isNear = ({ countryCode }: RawTimeZone) => countryCode === country;
  const matches = ({ alternativeName, countryName, mainCities, group }: RawTimeZone) =>
    matchesSearch([alternativeName, countryName, ...mainCities, ...group].join(" "), search);
  return (
    rawTimeZones
      .filter(search.trim() === "" ? isNear : matches)
      .sort((one, other) => Number(isNear(other)) - Number(isNear(one)))
      .slice(0, MOST_SHOWN)
      // The list can be newer than the rules that tell the time.
      .filter(({ name }) => timezoneSchema.safeParse(name).success)
  );
}
