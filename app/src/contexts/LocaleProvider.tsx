import type { Locale } from "@holdline/core";
import { createContext, use, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { errorText } from "#i18n/errorText.ts";
import { createFormat, type Format, type FormatStyle } from "#i18n/format.ts";
import { I18N } from "#i18n/index.ts";

const FormatContext = createContext<Format | null>(null);

type LocaleProviderProps = Partial<FormatStyle> & { locale: Locale; children: ReactNode };

export function LocaleProvider({
  locale,
  timezone = "UTC",
  unit = "F",
  children,
}: LocaleProviderProps): ReactNode {
  return (
    <I18nextProvider i18n={I18N[locale]}>
      <FormatContext value={createFormat({ locale, timezone, unit })}>{children}</FormatContext>
    </I18nextProvider>
  );
}

/** Formats in the reader's language and the open restaurant's zone and unit. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (format === null) throw new Error("There is no LocaleProvider above this component.");
  return format;
}

export function useErrorText(): (error: unknown) => string {
  const { locale } = useFormat();
  return (error) => errorText(error, locale);
}
