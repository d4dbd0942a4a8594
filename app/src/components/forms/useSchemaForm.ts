import {
  createFormHook,
  revalidateLogic,
  type AnyFormApi,
  type StandardSchemaV1,
} from "@tanstack/react-form";
import type { z } from "zod";
import { fieldComponents, fieldContext, formContext } from "./fields.tsx";

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents,
  formComponents: {},
});

/** The library has a type parameter for each moment of validation; these forms use one. */
type No = undefined;
type Validator<Values> = StandardSchemaV1<Values, unknown>;
export type SchemaForm<Values> = ReturnType<
  typeof useAppForm<Values, No, No, No, No, No, No, No, Validator<Values>, No, No, unknown>
>;

type SchemaFormOptions<Values, Parsed> = {
  schema: z.ZodType<Parsed>;
  defaultValues: Values;
  /** Gets the values as the schema parsed them. If it rejects, `SubmitButton` says why. */
  onSubmit(parsed: Parsed): unknown;
};

/** A form that stays quiet until it is first submitted, and from then on checks each change. */
export function useSchemaForm<Values, Parsed>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values, Parsed>): SchemaForm<Values> {
  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    // A half-filled form may hold what its schema would never take, such as no choice yet.
    validators: { onDynamic: schema as Validator<Values> },
    canSubmitWhenInvalid: true,
    async onSubmit({ value, formApi }) {
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        (formApi as AnyFormApi).setErrorMap({ onServer: error });
      }
    },
  });
}
