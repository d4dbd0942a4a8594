import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "#constants/theme.ts";
import { Button, type Action } from "../buttons/Button.tsx";
import { Text } from "../typography/Text.tsx";
import { Inline, Stack } from "./Stack.tsx";

type SectionProps = { title: string; caption?: string; action?: Action; children?: ReactNode };

export function Section({ title, caption, action, children }: SectionProps): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Inline>
        <Stack gap={2} grow>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          {caption ? (
            <Text variant="note" tone="muted">
              {caption}
            </Text>
          ) : null}
        </Stack>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="plain" compact />
          </View>
        )}
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP, marginTop: 16 },
  // The button keeps its touch area without making its heading taller than the others.
  action: { marginVertical: -12, marginRight: -8, maxWidth: "60%" },
});
