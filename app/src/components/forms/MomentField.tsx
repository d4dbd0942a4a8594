import type { ReactNode } from "react";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import type { MomentPickerProps } from "#platform/ui.ts";

/** The system's date or time picker, in the reader's language. */
export function MomentField(props: Omit<MomentPickerProps, "text" | "language">): ReactNode {
  const { MomentPicker } = usePlatform().ui;
  const format = useFormat();
  const text = props.mode === "date" ? format.date(props.value) : format.timeOfDay(props.value);
  return <MomentPicker {...props} text={text} language={format.locale} />;
}
