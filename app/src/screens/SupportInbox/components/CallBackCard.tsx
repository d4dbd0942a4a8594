import { dialStringOf, type CallBack, type Instant } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import {
  Badge,
  Button,
  Card,
  IconTile,
  Inline,
  Stack,
  Text,
  useSnackbar,
} from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useApi } from "#hooks/useApi.ts";
import { LANGUAGE_NAMES } from "#i18n/index.ts";
import { useCustomerWords, useSupportRefresh } from "#screens/Support/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { WaitingBadge } from "./WaitingBadge.tsx";

export function CallBackCard({ callBack, now }: { callBack: CallBack; now: Instant }): ReactNode {
  const { id, name, phone, note, locale, customer, requestedAt, closedAt, closedBy } = callBack;
  const { t } = useTranslation("support", { keyPrefix: "inbox" });
  const api = useApi();
  const format = useFormat();
  const snackbar = useSnackbar();
  const describe = useCustomerWords();
  const close = useMutation({
    mutationFn: () => api.closeCallBack({ params: { id } }),
    onSuccess: useSupportRefresh(),
    onError: snackbar.error,
  });
  const dial = () =>
    Linking.openURL(`tel:${dialStringOf(phone)}`).catch(() =>
      snackbar.error({ reason: "cannot_dial" }),
    );

  return (
    <Card>
      <Inline gap={12}>
        <IconTile icon="phone-outline" tone={closedAt ? "muted" : "amber"} />
        <Stack gap={2} grow>
          <Text variant="strong">{name}</Text>
          <Text selectable>{phone}</Text>
        </Stack>
      </Inline>
      {note ? <Text selectable>{note}</Text> : null}
      <Text variant="note" tone="muted" selectable>
        {customer
          ? dotted([t("signedIn", { name: customer.name }), describe(customer)])
          : t("signedOut")}
      </Text>
      <Inline gap={4} wrap>
        {closedAt ? (
          <Badge
            tone="primary"
            icon="check"
            label={t("closed", { name: closedBy, ago: format.ago(closedAt, now) })}
          />
        ) : (
          <WaitingBadge since={requestedAt} now={now} />
        )}
        <Badge icon="translate" label={LANGUAGE_NAMES[locale]} />
      </Inline>
      {closedAt === null && (
        <Inline align="stretch">
          <Button compact grow icon="phone" label={t("call")} onPress={dial} />
          <Button
            compact
            grow
            variant="tinted"
            label={t("close")}
            busy={close.isPending}
            onPress={close.mutate}
          />
        </Inline>
      )}
    </Card>
  );
}
