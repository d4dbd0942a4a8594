import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER, TOUCH } from "#constants/theme.ts";
import { IconButton, type IconButtonProps } from "../buttons/IconButton.tsx";
import { Stack } from "../layout/Stack.tsx";
import { Text } from "../typography/Text.tsx";

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  /** Back by default, on a screen that covers another. Null for nothing. */
  left?: IconButtonProps | null;
  right?: IconButtonProps | null;
};

/** Beyond this, a title at full size wraps on a small phone. */
const SHORT_TITLE = 20;

export function Header({ title, subtitle, left, right }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const coversAnother = useNavigationState(
    (state) => state.type === "stack" && state.routes[0]?.key !== key,
  );
  const back: IconButtonProps = {
    icon: "arrow-left",
    label: t("actions.back"),
    onPress: () => navigation.goBack(),
  };
  const leading = left === undefined && coversAnother ? back : left;

  if (!title && !leading && !right) return null;
  return (
    <View style={styles.header}>
      <View style={styles.slot}>{leading && <IconButton {...leading} />}</View>
      <Stack gap={0} grow>
        {title ? (
          <Text
            variant={title.length > SHORT_TITLE ? "strong" : "title"}
            role="heading"
            align="center"
            lines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="note" tone="muted" align="center" lines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.slot}>{right && <IconButton {...right} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  slot: { width: TOUCH.min, height: TOUCH.min },
});
