// Hermes lacks plural rules, and the zone offsets that @date-fns/tz reads. Each builds on the last.
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-numberformat/locale-data/es.js";
import "@formatjs/intl-numberformat/locale-data/fr.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/locale-data/es.js";
import "@formatjs/intl-datetimeformat/locale-data/fr.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
import { getCalendars } from "expo-localization";

type Polyfilled = { __setDefaultTimeZone?(zone: string): void };

// The polyfill would ask Hermes for the phone's zone, and Hermes misses some of iOS's names.
const [{ timeZone }] = getCalendars();
try {
  if (timeZone) (Intl.DateTimeFormat as Polyfilled).__setDefaultTimeZone?.(timeZone);
} catch (error) {
  // A zone newer than the polyfill's data must not stop the app: restaurants name their own.
  if (!(error instanceof RangeError)) throw error;
}
