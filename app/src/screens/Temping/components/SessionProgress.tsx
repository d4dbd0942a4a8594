import { isUnresolved, SECOND_MS, type SessionItem, type SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Inline, Text } from "#components/index.ts";
import { RADIUS } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { useSessionWords } from "../hooks/useSessionWords.ts";

/** One notch for each product on the line, in the order that crew walk it. */
export function SessionProgress({ state }: { state: SessionState }): ReactNode {
  const { ink, surface } = useTheme();
  const words = useSessionWords(useNow(SECOND_MS));
  const onLine = state.items.filter(({ readings, offLine }) => readings.length > 0 || !offLine);
  const failing = state.corrections.filter(isUnresolved).map(({ reading }) => reading.productId);

  function colourOf({ product, readings }: SessionItem): string {
    if (failing.includes(product.id)) return ink.danger;
    return readings.length > 0 ? ink.primary : surface.well;
  }

  return (
    <>
      <Inline justify="between">
        <Text variant="label" role="status">
          {words.progress(state)}
        </Text>
        <Text variant="label" tone={state.status === "missed" ? "danger" : "muted"} tabular>
          {words.countdown(state)}
        </Text>
      </Inline>
      <View aria-hidden style={[styles.track, { gap: Math.min(4, 60 / onLine.length) }]}>
        {onLine.map((item) => (
          <View key={item.product.id} style={[styles.notch, { backgroundColor: colourOf(item) }]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: 8 },
  notch: { flex: 1, borderRadius: RADIUS.round },
});
