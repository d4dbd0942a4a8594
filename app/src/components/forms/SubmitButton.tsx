import { useStore, type AnyFormApi } from "@tanstack/react-form";
import { use, useEffect, type ReactNode } from "react";
import type { Tone } from "#constants/theme.ts";
import { Button } from "../buttons/Button.tsx";
import { ErrorBanner } from "../feedback/ErrorCard.tsx";
import { SheetContext } from "../sheets/SheetContext.ts";

type SubmitButtonProps = { form: AnyFormApi; label: string; tone?: Tone };

/** Submits, and says why that failed. In a sheet, it also has the sheet ask before changes are lost. */
export function SubmitButton({ form, label, tone }: SubmitButtonProps): ReactNode {
  const busy = useStore(form.store, (state) => state.isSubmitting);
  const failure = useStore(form.store, (state) => state.errorMap.onServer);
  const changed = useStore(form.store, (state) => !state.isDefaultValue);
  const setUnsaved = use(SheetContext);

  useEffect(() => {
    setUnsaved?.(changed);
    return () => setUnsaved?.(false);
  }, [changed, setUnsaved]);

  return (
    <>
      <ErrorBanner error={failure} />
      <Button label={label} tone={tone} busy={busy} onPress={() => form.handleSubmit()} />
    </>
  );
}
