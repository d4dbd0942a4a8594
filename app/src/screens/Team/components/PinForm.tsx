import { PIN_LENGTH, pinSchema, type Member } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, CodeCard, saying, SubmitButton, Text, useSchemaForm } from "#components/index.ts";
import { unusedName } from "#screens/Setup/index.ts";
import { useTeam, useTeamEdit } from "../hooks/useTeam.ts";

/** Gives the member a PIN or, with no member, adds one by name. Then it shows the PIN, once. */
export function PinForm({ member, onDone }: { member?: Member; onDone(): void }): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const edit = useTeamEdit();
  const members = useTeam().data?.members ?? [];
  const [given, setGiven] = useState<{ name: string; pin: string } | null>(null);
  const form = useSchemaForm({
    schema: z.object({
      name: unusedName(members, t("addCrew.taken"), member?.name),
      pin: z
        .string()
        .transform((typed) => typed || undefined)
        .refine(
          (pin) => pinSchema.optional().safeParse(pin).success,
          saying(t("pin.invalid", { length: PIN_LENGTH })),
        ),
    }),
    defaultValues: { name: member?.name ?? "", pin: "" },
    async onSubmit({ name, pin }) {
      const answer = await edit((api, id) =>
        member
          ? api.setPin({ params: { id, userId: member.userId }, body: { pin } })
          : api.addCrew({ params: { id }, body: { name, pin } }),
      );
      setGiven({ name, pin: answer.pin });
    },
  });

  if (given) {
    return (
      <>
        <CodeCard code={given.pin} />
        <Text tone="muted">{t("pin.given", { name: given.name })}</Text>
        <Button label={t("common:actions.done")} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      {member?.hasPin && <Text tone="muted">{t("pin.replaces", { name: member.name })}</Text>}
      {!member && (
        <form.AppField name="name">
          {(field) => <field.Text label={t("addCrew.name")} kind="name" autoFocus />}
        </form.AppField>
      )}
      <form.AppField name="pin">
        {(field) => (
          <field.Text
            label={t("pin.label", { length: PIN_LENGTH })}
            hint={t("pin.hint")}
            kind="digits"
            maxLength={PIN_LENGTH}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t("common:actions.save")} />
    </>
  );
}
