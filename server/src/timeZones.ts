// The zone rules that the phones carry, in place of Node's, which are as old as its release. With
// different rules, the two would put the same session an hour apart.
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/locale-data/es.js";
import "@formatjs/intl-datetimeformat/locale-data/fr.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
