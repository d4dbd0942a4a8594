import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "#constants/theme.ts";
import { Button, type Action } from "../buttons/Button.tsx";
import { Captioned } from "../typography/Captioned.tsx";
import { Inline } from "./Stack.tsx";

type SectionProps = { title: string; caption?: string; action?: Action; children?: ReactNode };

export function Section({ title, caption, action, children }: SectionProps): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Inline>
        <Captioned title={title} caption={caption} role="heading" />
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
