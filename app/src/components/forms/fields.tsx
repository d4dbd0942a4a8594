import { passwordSchema } from "@holdline/core";
import { createFormHookContexts, useStore, type AnyFieldApi } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../buttons/Chip.tsx";
import type { ChoiceProps } from "./choice.ts";
import { RadioGroup } from "./ChoiceRow.tsx";
import { issueText } from "./issueText.ts";
import { Labelled } from "./Labelled.tsx";
import { Segmented } from "./Segmented.tsx";
import { TextField, type Focusable, type TextFieldProps } from "./TextField.tsx";

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

function useBinding<Value>(): { field: AnyFieldApi; value: Value; error: string | undefined } {
  const { t } = useTranslation();
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const issue = useStore(field.store, (state) => state.meta.errors[0]);
  return { field, value, error: issue && issueText(issue, t) };
}

/** Each form's text inputs in the order that they first appeared, for the return key to walk. */
const inputsByForm = new WeakMap<object, Map<string, Focusable | null | undefined>>();

function keepInput({ form, name }: AnyFieldApi, input: Focusable | null | undefined): void {
  inputsByForm.set(form.store, (inputsByForm.get(form.store) ?? new Map()).set(name, input));
}

function moveOn({ form, name }: AnyFieldApi): void {
  const inputs = [...(inputsByForm.get(form.store) ?? [])].filter(([, input]) => input);
  const next = inputs[inputs.findIndex(([other]) => other === name) + 1]?.[1];
  if (next) next.focus();
  else if (!form.state.isSubmitting) void form.handleSubmit();
}

function BoundText(
  props: Omit<TextFieldProps, "value" | "error" | "onChange" | "onBlur">,
): ReactNode {
  const { field, value, error } = useBinding<string>();
  return (
    <TextField
      ref={(input) => keepInput(field, input)}
      onSubmit={() => moveOn(field)}
      {...props}
      value={value}
      error={error}
      onChange={field.handleChange}
      onBlur={field.handleBlur}
    />
  );
}

function BoundNewPassword({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const hint = t("form.passwordHint", { minimum: passwordSchema.minLength });
  return <BoundText label={label} hint={hint} kind="newPassword" />;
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
  NewPassword: BoundNewPassword,
  Radios: bindChoice(RadioGroup),
  Chips: bindChoice(ChipGroup),
  Segmented: bindChoice(Segmented),
  Custom: BoundCustom,
};
