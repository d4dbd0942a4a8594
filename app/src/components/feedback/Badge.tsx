import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { IconName } from "#constants/icons.ts";
import { RADIUS, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Icon } from "../media/Icon.tsx";
import { Text } from "../typography/Text.tsx";

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Solid, and readable at arm's length. */
  large?: boolean;
};

export function Badge({ label, tone = "muted", icon, large }: BadgeProps): ReactNode {
  const { ink, tint } = useTheme();
  const labelTone = large ? "inverse" : tone;
  return (
    <View
      style={[styles.badge, large && styles.large, { backgroundColor: (large ? ink : tint)[tone] }]}
    >
      {icon && <Icon name={icon} tone={labelTone} size={large ? 22 : 14} />}
      <Text variant={large ? "strong" : "caption"} tone={labelTone}>
        {label}
      </Text>
    </View>
  );
}

export function VerdictBadge({ inRange, large }: { inRange: boolean; large?: boolean }): ReactNode {
  const { t } = useTranslation();
  return inRange ? (
    <Badge label={t("verdict.inRange")} tone="primary" icon="check-circle" large={large} />
  ) : (
    <Badge label={t("verdict.outOfRange")} tone="danger" icon="alert" large={large} />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.sm,
  },
  large: { gap: 8, paddingHorizontal: 16, paddingVertical: 8, borderRadius: RADIUS.round },
});
