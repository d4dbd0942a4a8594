import type { LocalDate } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { pressable } from "#components/buttons/pressable.ts";
import { IconTile, Photo, Sheet, Stack, Text } from "#components/index.ts";
import type { Emblem } from "#constants/icons.ts";
import { TOUCH } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { usePhotoSource } from "#hooks/usePhotoSource.ts";
import { dotted, momentText, type Deed } from "#services/reports/wording.ts";

export type Link = Emblem & Omit<Deed, "kind"> & { struck?: boolean; onPress?(): void };

type ChainLinkProps = { link: Link; date: LocalDate; last: boolean };

/** One moment on a correction's timeline. Unless it leads somewhere, a press enlarges its photo. */
export function ChainLink({ link, date, last }: ChainLinkProps): ReactNode {
  const { surface } = useTheme();
  const format = useFormat();
  const source = usePhotoSource(link.photoKey);
  const [enlarged, setEnlarged] = useState(false);
  const onPress = link.onPress ?? (link.photoKey ? () => setEnlarged(true) : undefined);

  const content = (
    <>
      <Stack gap={0} align="center">
        <IconTile icon={link.icon} tone={link.tone} size={32} />
        {!last && <View style={[styles.thread, { backgroundColor: surface.well }]} />}
      </Stack>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant="label" struck={link.struck}>
          {link.text}
        </Text>
        <Text variant="note" tone="muted">
          {dotted([link.authorName, momentText(link.at, date, format)])}
        </Text>
      </View>
      {link.photoKey && <Photo source={source} />}
    </>
  );
  if (!onPress) return <View style={styles.link}>{content}</View>;
  return (
    <>
      <Pressable role="button" onPress={onPress} style={pressable(styles.link)}>
        {content}
      </Pressable>
      <Sheet open={enlarged} title={link.text} onClose={() => setEnlarged(false)}>
        <Photo source={source} size="wide" label={link.text} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", gap: 12, minHeight: TOUCH.min },
  thread: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: 16 },
});
