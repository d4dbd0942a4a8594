import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { IconName } from "#constants/icons.ts";
import { GUTTER, RADIUS, TOUCH, type Ink, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { pressable } from "../buttons/pressable.ts";
import { Icon, IconTile } from "../media/Icon.tsx";
import { Captioned } from "../typography/Captioned.tsx";
import { Text } from "../typography/Text.tsx";

type RowProps = {
  icon?: IconName;
  tone?: Tone;
  /** Washes the whole row in its tone, for what can't wait. */
  urgent?: boolean;
  /** In the icon tile's place, such as a photo. */
  leading?: ReactNode;
  title: string;
  caption?: string;
  value?: string;
  valueTone?: Ink;
  /** Under the value, such as its time. */
  detail?: string;
  struck?: boolean;
  /** At the right, outside the part that is pressed, so it may hold buttons. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Under the caption, such as badges. */
  children?: ReactNode;
};

export function Row({
  icon,
  tone,
  urgent,
  leading,
  title,
  caption,
  value,
  valueTone,
  detail,
  struck,
  trailing,
  onPress,
  children,
}: RowProps): ReactNode {
  const { surface, tint } = useTheme();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Captioned title={title} caption={caption} struck={struck}>
        {children ? <View style={styles.badges}>{children}</View> : null}
      </Captioned>
      {value || detail ? (
        <View style={styles.figures}>
          {value ? (
            <Text variant="strong" tone={valueTone} align="right" struck={struck} tabular>
              {value}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="note" tone="muted" align="right">
              {detail}
            </Text>
          ) : null}
        </View>
      ) : null}
      {onPress && !value && !trailing && <Icon name="chevron-right" tone="muted" />}
    </>
  );
  return (
    <View style={[styles.card, { backgroundColor: urgent && tone ? tint[tone] : surface.card }]}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} style={pressable(styles.body)}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.lg },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TOUCH.main,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4, marginTop: 2 },
  figures: { maxWidth: "40%", gap: 2 },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -8,
    paddingRight: 12,
    paddingVertical: 8,
  },
});
