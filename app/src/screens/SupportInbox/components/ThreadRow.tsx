import type { Instant, ThreadSummary } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Card, Icon, IconTile, Inline, Stack, Text } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { WaitingBadge } from "./WaitingBadge.tsx";

export function ThreadRow({ thread, now }: { thread: ThreadSummary; now: Instant }): ReactNode {
  const { id, customer, lastText, lastSentAt, waitingSince } = thread;
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("Support", { threadId: id })}>
      <Inline gap={12}>
        <IconTile icon="chat-outline" tone={waitingSince ? "amber" : "muted"} />
        <Stack gap={4} grow>
          <Text variant="strong">{customer.name}</Text>
          <Text variant="note" tone="muted" lines={2}>
            {lastText}
          </Text>
          <Inline>
            {waitingSince ? (
              <WaitingBadge since={waitingSince} now={now} />
            ) : (
              <Text variant="caption" tone="muted">
                {format.ago(lastSentAt, now)}
              </Text>
            )}
          </Inline>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Inline>
    </Card>
  );
}
