import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Tone } from "#constants/theme.ts";
import { Button } from "../buttons/Button.tsx";
import { ErrorBanner } from "../feedback/ErrorCard.tsx";
import { Text } from "../typography/Text.tsx";
import { Sheet } from "./Sheet.tsx";

type QuestionProps = {
  text: string;
  confirmLabel: string;
  tone?: Tone;
  /** The sheet closes once this is done, or shows why it failed. */
  onConfirm(): unknown;
  onClose(): void;
};

export function ConfirmSheet({
  open,
  title,
  ...question
}: QuestionProps & { open: boolean; title: string }): ReactNode {
  return (
    <Sheet open={open} title={title} onClose={question.onClose}>
      <Question {...question} />
    </Sheet>
  );
}

function Question({
  text,
  confirmLabel,
  tone = "danger",
  onConfirm,
  onClose,
}: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });
  return (
    <>
      <Text tone="muted">{text}</Text>
      <ErrorBanner error={confirm.error} />
      <Button label={confirmLabel} tone={tone} busy={confirm.isPending} onPress={confirm.mutate} />
      <Button label={t("actions.cancel")} variant="plain" tone="muted" onPress={onClose} />
    </>
  );
}
