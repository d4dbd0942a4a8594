import { SUPPORT_MESSAGE_LENGTH } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBanner, IconButton, Inline, Input, Stack, Text } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useDraft, type Draft } from "../hooks/useDraft.ts";
import { useSupportRefresh } from "../hooks/useSupportPages.ts";

type ComposerProps = { authorId: string; threadId: string };

export function Composer({ authorId, threadId }: ComposerProps): ReactNode {
  const { t } = useTranslation(["support", "common"]);
  const api = useApi();
  const refresh = useSupportRefresh();
  const { draft, type, written, clear } = useDraft(authorId, threadId);
  const send = useMutation({
    async mutationFn(body: Draft) {
      await written();
      return api.sendSupportMessage({ params: { id: threadId }, body });
    },
    onSuccess(_, sent) {
      clear(sent);
      void refresh();
    },
  });
  const length = draft?.text.trim().length ?? 0;
  const tooLong = length > SUPPORT_MESSAGE_LENGTH;

  return (
    <>
      <ErrorBanner error={send.error} />
      <Inline align="end">
        <Stack grow>
          <Input
            kind="message"
            label={t("chat.message")}
            placeholder={t("chat.message")}
            value={draft?.text ?? ""}
            invalid={tooLong}
            onChange={type}
          />
        </Stack>
        <IconButton
          icon="send"
          tone="primary"
          label={t("chat.send")}
          disabled={length === 0 || tooLong || send.isPending}
          onPress={() => draft && send.mutate(draft)}
        />
      </Inline>
      {tooLong && (
        <Text variant="note" tone="danger" role="alert">
          {t("common:form.tooLong", { maximum: SUPPORT_MESSAGE_LENGTH })}
        </Text>
      )}
    </>
  );
}
