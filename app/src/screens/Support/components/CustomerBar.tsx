import type { Customer } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text, useSnackbar } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { LANGUAGE_NAMES } from "#i18n/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { useCustomerWords } from "../hooks/useCustomerWords.ts";
import { useSupportRefresh } from "../hooks/useSupportPages.ts";

type CustomerBarProps = { threadId: string; customer: Customer; unansweredId: string | undefined };

export function CustomerBar({ threadId, customer, unansweredId }: CustomerBarProps): ReactNode {
  const { t } = useTranslation("support");
  const api = useApi();
  const describe = useCustomerWords();
  const close = useMutation({
    mutationFn: (lastMessageId: string) =>
      api.closeSupportThread({ params: { id: threadId }, body: { lastMessageId } }),
    onSuccess: useSupportRefresh(),
    onError: useSnackbar().error,
  });
  return (
    <>
      <Text variant="note" tone="muted" align="center" selectable>
        {dotted([describe(customer), LANGUAGE_NAMES[customer.locale]])}
      </Text>
      {unansweredId !== undefined && (
        <Button
          variant="tinted"
          tone="muted"
          compact
          icon="check"
          label={t("chat.noReplyNeeded")}
          busy={close.isPending}
          onPress={() => close.mutate(unansweredId)}
        />
      )}
    </>
  );
}
