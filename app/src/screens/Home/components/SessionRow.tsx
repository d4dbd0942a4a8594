import { SECOND_MS, type Instant, type SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { pressable } from "#components/buttons/pressable.ts";
import { Icon, Stack, Text } from "#components/index.ts";
import { RADIUS, TOUCH, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { PHASE_EMBLEMS, phaseOf, useSessionWords } from "#screens/Temping/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { useOpenSession } from "../hooks/useOpenSession.ts";

/** A session that needs doing, or the one that comes next. */
export function SessionRow({ state, now }: { state: SessionState; now: Instant }): ReactNode {
  const { t } = useTranslation("temping");
  const { surface, tint } = useTheme();
  const words = useSessionWords(now);
  const open = useOpenSession();
  const phase = phaseOf(state, now);
  const { icon, tone } = PHASE_EMBLEMS[phase];
  const caption = [t(`phases.${phase}`), state.progress.done > 0 && words.progress(state)];

  return (
    <Pressable
      role="button"
      onPress={() => open(state)}
      style={pressable([
        styles.row,
        { backgroundColor: phase === "upcoming" ? surface.ground : tint[tone] },
      ])}
    >
      <Icon name={icon} tone={tone} />
      <Stack gap={0} grow>
        <Text variant="strong">{words.name(state)}</Text>
        <Text variant="note">{dotted(caption)}</Text>
      </Stack>
      <Countdown state={state} tone={tone} />
    </Pressable>
  );
}

function Countdown({ state, tone }: { state: SessionState; tone: Tone }): ReactNode {
  const words = useSessionWords(useNow(SECOND_MS));
  return (
    <View style={styles.countdown}>
      <Text variant="label" tone={tone} align="right" tabular>
        {words.countdown(state)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 24,
    minHeight: TOUCH.main,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.md,
  },
  countdown: { maxWidth: "40%", marginLeft: -16 },
});
