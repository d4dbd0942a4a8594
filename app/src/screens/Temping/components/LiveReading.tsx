import { isInRange, type Limits } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Degrees, Stack, Text } from "#components/index.ts";
import { RADIUS } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useThermometer } from "#hooks/useThermometer.ts";
import { isBatteryLow } from "#services/thermometer/index.ts";

type LiveReadingProps = {
  /** While a logged temperature has the stage. */
  small?: boolean;
  /** What a re-temp must reach. */
  target?: Limits;
};

export function LiveReading({ small, target }: LiveReadingProps): ReactNode {
  const { t } = useTranslation("temping");
  const { surface } = useTheme();
  const format = useFormat();
  const { status, liveF, battery } = useThermometer((state) => state);
  if (status !== "connected") return null;

  return (
    <Stack gap={8} align="center">
      <View
        role="group"
        aria-label={t("aim.live")}
        style={[styles.plate, { backgroundColor: surface.ground }]}
      >
        {liveF === null ? (
          <Text variant="strong">{t("aim.waiting")}</Text>
        ) : (
          <>
            <Degrees tempF={liveF} limits={target} small={small} />
            {target && <TargetBadge reached={isInRange(liveF, target)} />}
          </>
        )}
      </View>
      {isBatteryLow(battery) && (
        <Badge
          tone="amber"
          icon="battery-alert-variant-outline"
          label={t("thermometer.lowBattery", { percent: format.percent(battery) })}
        />
      )}
    </Stack>
  );
}

function TargetBadge({ reached }: { reached: boolean }): ReactNode {
  const { t } = useTranslation("correction");
  return reached ? (
    <Badge large tone="primary" icon="check-circle" label={t("retemp.reached")} />
  ) : (
    <Badge large tone="amber" icon="timer-sand" label={t("retemp.short")} />
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: "center",
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.lg,
  },
});
