import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { RADIUS } from "#constants/theme.ts";
import { useErrorText } from "#contexts/LocaleProvider.tsx";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { pressable } from "../buttons/pressable.ts";
import { Inline, Stack } from "../layout/Stack.tsx";
import { Icon } from "../media/Icon.tsx";
import { Text } from "../typography/Text.tsx";

type PinKeypadProps = {
  length: number;
  /** Called at the last digit. If it rejects, the keypad says why and starts again. */
  onComplete(pin: string): Promise<unknown>;
};

export function PinKeypad({ length, onComplete }: PinKeypadProps): ReactNode {
  const { t } = useTranslation();
  const { ink, surface } = useTheme();
  const { ui } = usePlatform();
  const errorText = useErrorText();
  const [pin, setPin] = useState("");
  const check = useMutation({
    mutationFn: (typed: string) => onComplete(typed),
    onError: () => ui.haptic("error"),
    onSettled: () => setPin(""),
    gcTime: 0,
  });
  const full = pin.length === length;

  function type(next: string): void {
    ui.haptic("tap");
    setPin(next);
    if (next.length === length) check.mutate(next);
  }

  const digitKey = (digit: string) => (
    <Pressable
      key={digit}
      role="button"
      disabled={full}
      onPress={() => type(pin + digit)}
      style={pressable([styles.key, { backgroundColor: surface.card }], full)}
    >
      <Text variant="heading">{digit}</Text>
    </Pressable>
  );

  return (
    <View style={styles.keypad}>
      <View
        accessible
        role="img"
        aria-label={t("pin.progress", { typed: pin.length, length })}
        style={styles.dots}
      >
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < pin.length
                ? { borderColor: ink.primary, backgroundColor: ink.primary }
                : { borderColor: ink.muted },
            ]}
          />
        ))}
      </View>
      <View aria-live="polite" style={styles.message}>
        {check.error && pin === "" && (
          <Text variant="label" tone="danger" align="center" role="alert">
            {errorText(check.error)}
          </Text>
        )}
      </View>
      {["123", "456", "789"].map((digits) => (
        <Inline key={digits} gap={12}>
          {[...digits].map(digitKey)}
        </Inline>
      ))}
      <Inline gap={12}>
        <Stack grow />
        {digitKey("0")}
        <Pressable
          role="button"
          aria-label={t("pin.erase")}
          disabled={full}
          onPress={() => type(pin.slice(0, -1))}
          style={pressable(styles.key, full)}
        >
          <Icon name="backspace-outline" tone="muted" size={28} />
        </Pressable>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 12, width: "100%", maxWidth: 340, alignSelf: "center" },
  dots: { flexDirection: "row", justifyContent: "center", gap: 16, paddingTop: 8 },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: RADIUS.round },
  // Room is kept for the error, so that the keys never move under the thumb.
  message: { minHeight: 40, justifyContent: "center", marginVertical: -4 },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.lg,
  },
});
