import { createFormHookContexts, useStore, type AnyFieldApi } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../buttons/Chip.tsx";
import type { ChoiceProps } from "./choice.ts";
import { RadioGroup } from "./ChoiceRow.tsx";
import { issueText } from "./issueText.ts";
import { Labelled } from "./Labelled.tsx";
import { Segmented } from "./Segmented.tsx";
import { TextField, type TextFieldProps } from "./TextField.tsx";

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

function useBinding<Value>(): { field: AnyFieldApi; value: Value; error: string | undefined } {
  const { t } = useTranslation();
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const issue = useStore(field.store, (state) => state.meta.errors[0]);
  return { field, value, error: issue && issueText(issue, t) };
}

function BoundText(
  props: Omit<TextFieldProps, "value" | "error" | "onChange" | "onBlur">,
): ReactNode {
  const { field, value, error } = useBinding<string>();
  const submit = () => !field.form.state.isSubmitting && field.form.handleSubmit();
  return (
    <TextField
      onSubmit={submit}
      {...props}
      value={value}
      error={error}
      onChange={field.handleChange}
      onBlur={field.handleBlur}
    />
  );
}

type BoundCustomProps = { label: string; hint?: string; children: ReactNode };

/** The label and the error around a control of the screen's own. */
function BoundCustom(props: BoundCustomProps): ReactNode {
  const { error } = useBinding();
  return <Labelled {...props} error={error} />;
}

type BoundChoiceProps = Pick<ChoiceProps<unknown>, "label" | "options"> & { hint?: string };

function bindChoice(Control: typeof RadioGroup): (props: BoundChoiceProps) => ReactNode {
  return function BoundChoice({ label, hint, options }) {
    const { field, value } = useBinding();
    return (
      <BoundCustom label={label} hint={hint}>
        <Control label={label} options={options} value={value} onChange={field.handleChange} />
      </BoundCustom>
    );
  };
}

export const fieldComponents = {
  Text: BoundText,
  Radios: bindChoice(RadioGroup),
  Chips: bindChoice(ChipGroup),
  Segmented: bindChoice(Segmented),
  Custom: BoundCustom,
};
