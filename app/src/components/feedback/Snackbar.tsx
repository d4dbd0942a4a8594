import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  GUTTER,
  MAX_CONTENT_WIDTH,
  MOTION_MS,
  RADIUS,
  THEMES,
  TOUCH,
  type Tone,
} from "#constants/theme.ts";
import { useErrorText } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Text } from "../typography/Text.tsx";

type Message = { text: string; tone: Tone };

type Snackbar = {
  success(text: string): void;
  warn(text: string): void;
  /** Takes whatever was thrown, and puts it into words. */
  error(error: unknown): void;
};

const SHOWN_MS = { success: 3000, other: 6000 };

const ShowContext = createContext<((message: Message) => void) | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      message.tone === "primary" ? SHOWN_MS.success : SHOWN_MS.other,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      {children}
      {message && <Bar key={message.text} {...message} />}
    </ShowContext>
  );
}

export function useSnackbar(): Snackbar {
  const show = use(ShowContext);
  const errorText = useErrorText();
  if (show === null) throw new Error("There is no SnackbarProvider above this component.");
  return {
    success: (text) => show({ text, tone: "primary" }),
    warn: (text) => show({ text, tone: "amber" }),
    error: (error) => show({ text: errorText(error), tone: "danger" }),
  };
}

/** At the top, where neither the keyboard nor the main action is. It wears the opposite theme. */
function Bar({ text, tone }: Message): ReactNode {
  const { scheme, ink } = useTheme();
  const insets = useSafeAreaInsets();
  const stripe = THEMES[scheme === "light" ? "dark" : "light"].ink[tone];
  return (
    <View style={[styles.place, { top: insets.top + 8 }]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(MOTION_MS)}
        style={[styles.bar, { backgroundColor: ink.text }]}
      >
        <View style={[styles.stripe, { backgroundColor: stripe }]} />
        <Text variant="label" tone="inverse">
          {text}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "none",
  },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TOUCH.main,
    padding: 12,
    borderRadius: RADIUS.md,
  },
  stripe: { alignSelf: "stretch", width: 4, borderRadius: RADIUS.round },
});
