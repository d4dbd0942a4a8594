import { SECOND_MS, type Instant, type SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { pressable } from "#components/buttons/pressable.ts";
import { Icon, Inline, Stack, Text } from "#components/index.ts";
import { RADIUS, TOUCH, type Tone } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { PHASE_EMBLEMS, phaseOf, useSessionWords } from "#screens/Temping/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { useOpenSession } from "../hooks/useOpenSession.ts";

type SessionProps = { state: SessionState; now: Instant };

/** A session that needs doing, or the one that comes next. */
export function SessionRow({ state, now }: SessionProps): ReactNode {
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

/** The rest of an area's day at a glance. */
export function SessionTiles({ states, now }: { states: SessionState[]; now: Instant }): ReactNode {
  return (
    <View style={styles.tiles}>
      {states.map((state) => (
        <Tile key={state.session.id} state={state} now={now} alone={states.length === 1} />
      ))}
    </View>
  );
}

function Tile({ state, now, alone }: SessionProps & { alone: boolean }): ReactNode {
  const { t } = useTranslation(["temping", "home"]);
  const { surface } = useTheme();
  const format = useFormat();
  const open = useOpenSession();
  const { session, startedAt, submit } = state;
  const phase = phaseOf(state, now);
  const { icon, tone } = PHASE_EMBLEMS[phase];

  return (
    <View style={styles.cell}>
      <Pressable
        role="button"
        onPress={() => open(state)}
        style={pressable([styles.tile, alone && styles.alone, { backgroundColor: surface.ground }])}
      >
        <Text variant="label" tabular>
          {format.time(session.dueAt ?? startedAt ?? now)}
        </Text>
        <Inline gap={4}>
          <Icon
            name={submit?.receivedAt === null ? "cloud-upload-outline" : icon}
            tone={tone}
            size={14}
          />
          <Text variant="caption" tone={tone}>
            {session.dueAt ? t(`phases.${phase}`) : t("home:extra")}
          </Text>
        </Inline>
      </Pressable>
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
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { flexGrow: 1, flexBasis: "33.33%", padding: 4 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH.min,
    padding: 4,
    borderRadius: RADIUS.md,
  },
  alone: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 12 },
});
