import type { Instant, SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { pressable } from "#components/buttons/pressable.ts";
import { Icon, Inline, Text } from "#components/index.ts";
import { RADIUS, TOUCH } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { PHASE_EMBLEMS, phaseOf } from "#screens/Temping/index.ts";
import { useOpenSession } from "../hooks/useOpenSession.ts";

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

type TileProps = { state: SessionState; now: Instant; alone: boolean };

function Tile({ state, now, alone }: TileProps): ReactNode {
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
