import { problemSchema, SECOND_MS, type Locale } from "@holdline/core";
import { formatDuration } from "./format.ts";
import { I18N, RESOURCES, translatorFor } from "./index.ts";

const explainedSchema = problemSchema.pick({ reason: true, details: true });

export function reasonTemplate(reason: string, locale: Locale): string | undefined {
  return Object.values(RESOURCES[locale])
    .flatMap((namespace) =>
      "reasons" in namespace ? Object.entries<string>(namespace.reasons) : [],
    )
    .find(([code]) => code === reason)?.[1];
}

/** Words for anything with a `reason` code, whose `details` fill the blanks. The rest get an apology. */
export function errorText(error: unknown, locale: Locale): string {
  const explained = explainedSchema.safeParse(error).data;
  const template = explained && reasonTemplate(explained.reason, locale);
  if (!template) return translatorFor(locale, "common")("errors.unexpected");

  const waitMs = Number(explained.details?.retryAfterSeconds ?? 60) * SECOND_MS;
  const values = { wait: formatDuration(waitMs, locale), ...explained.details };
  return I18N[locale].services.interpolator.interpolate(template, values, locale, {});
}
