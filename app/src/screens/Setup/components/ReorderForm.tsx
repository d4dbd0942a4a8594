import { idSchema } from "@holdline/core";
import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { IconButton, Row, SubmitButton, useSchemaForm } from "#components/index.ts";

const orderSchema = z.object({ order: z.array(z.object({ id: idSchema })) });

type ReorderFormProps = {
  items: { id: string; name: string }[];
  onSave(ids: string[]): Promise<unknown>;
};

export function ReorderForm({ items, onSave }: ReorderFormProps): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const form = useSchemaForm({
    schema: orderSchema,
    defaultValues: { order: items },
    onSubmit: (saved) => onSave(saved.order.map(({ id }) => id)),
  });
  const order = useStore(form.store, (state) => state.values.order);

  return (
    <>
      {order.map(({ id, name }, index) => (
        <Row
          key={id}
          title={name}
          trailing={
            <>
              <IconButton
                icon="arrow-up"
                label={t("reorder.up", { name })}
                disabled={index === 0}
                onPress={() => form.swapFieldValues("order", index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={t("reorder.down", { name })}
                disabled={index === order.length - 1}
                onPress={() => form.swapFieldValues("order", index, index + 1)}
              />
            </>
          }
        />
      ))}
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
