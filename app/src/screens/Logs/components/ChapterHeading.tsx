import { findArea } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Icon, Inline, Text } from "#components/index.ts";
import { AREA_EMBLEMS } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import type { Chapter } from "#services/reports/chapters.ts";
import { STANDING_TONES, standingOf } from "#services/reports/marks.ts";
import { dotted, historyText, slotText, standingText } from "#services/reports/wording.ts";

export function ChapterHeading({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation("logs");
  const format = useFormat();
  const area = findArea(useSetup(), chapter.areaId);
  const history = dotted([
    chapter.readings.length === 0 && t("noReadings"),
    historyText(chapter, format),
  ]);
  return (
    <View style={styles.heading}>
      <Inline gap={4} justify="between" wrap>
        <View style={styles.name}>
          {area && (
            <Icon
              name={AREA_EMBLEMS[area.type].icon}
              tone={AREA_EMBLEMS[area.type].tone}
              size={20}
            />
          )}
          <Text variant="strong" role="heading">
            {dotted([area?.name, slotText(chapter, format)])}
          </Text>
        </View>
        {chapter.session && (
          <Badge
            label={standingText(chapter, format)}
            tone={STANDING_TONES[standingOf(chapter.session)]}
          />
        )}
      </Inline>
      {history ? (
        <Text variant="note" tone="muted">
          {history}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingTop: 8 },
  name: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
});
