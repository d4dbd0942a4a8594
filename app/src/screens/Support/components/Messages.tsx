import type { ChatMessage, Instant } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Card, Text } from "#components/index.ts";
import { CARD_GAP, GUTTER } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { dotted } from "#services/reports/wording.ts";

type MessagesProps = { newestFirst: ChatMessage[]; asStaff: boolean; onOldestReached(): void };

export function Messages({ newestFirst, asStaff, onOldestReached }: MessagesProps): ReactNode {
  const now = useNow();
  return (
    // Unlike `List`, this can hang from its foot, so the newest stays in sight above the keyboard.
    <FlatList
      inverted
      data={newestFirst}
      renderItem={({ item }) => (
        <Bubble message={item} ours={item.fromStaff === asStaff} now={now} />
      )}
      onEndReached={onOldestReached}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

type BubbleProps = { message: ChatMessage; ours: boolean; now: Instant };

function Bubble({ message, ours, now }: BubbleProps): ReactNode {
  const { t } = useTranslation("support");
  const format = useFormat();
  const byline = [
    (message.fromStaff || !ours) && message.authorName,
    message.byPin && !ours && t("chat.byPin"),
    format.ago(message.sentAt, now),
  ];
  return (
    <View style={[styles.message, ours ? styles.ours : styles.theirs]}>
      <View style={styles.bubble}>
        <Card tone={ours ? "primary" : undefined} padding={12}>
          <Text selectable>{message.text}</Text>
        </Card>
      </View>
      <Text variant="caption" tone="muted">
        {dotted(byline)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: CARD_GAP },
  message: { gap: 4, paddingVertical: CARD_GAP / 2 },
  ours: { alignItems: "flex-end" },
  theirs: { alignItems: "flex-start" },
  bubble: { maxWidth: "85%" },
});
