import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Divider, Inline, Text } from "#components/index.ts";
import { GUTTER } from "#constants/theme.ts";
import { ChapterHeading, OffLineRow, ReadingRow } from "#screens/Logs/index.ts";
import type { Chapter } from "#services/reports/chapters.ts";
import { useSignOff } from "../hooks/useSignOff.ts";
import { remarkable } from "../signOffPiles.ts";

type SessionToSignProps = { chapter: Chapter; photosToCheck: string[] };

/** A session with only what was unusual about it. */
export function SessionToSign({ chapter, photosToCheck }: SessionToSignProps): ReactNode {
  const { t } = useTranslation("logs");
  const { mutate, isPending, variables } = useSignOff();
  const readings = remarkable(chapter, photosToCheck);
  return (
    <Card padding={0} gap={0}>
      <View style={styles.part}>
        <ChapterHeading chapter={chapter} />
      </View>
      {!chapter.session?.signedOffAt && (
        <>
          {readings.length + chapter.offLine.length > 0 && <Divider />}
          {readings.map((reading) => (
            <ReadingRow
              key={reading.id}
              reading={reading}
              checkPhoto={photosToCheck.includes(reading.id)}
            />
          ))}
          {chapter.offLine.map((record) => (
            <OffLineRow key={record.id} record={record} />
          ))}
          <View style={styles.part}>
            <Inline justify="between">
              <Text variant="note" tone="muted">
                {t("signOff.readings", { count: chapter.readings.length })}
              </Text>
              <Button
                label={t("signOff.one")}
                icon="draw-pen"
                variant="tinted"
                compact
                busy={isPending && variables[0]?.id === chapter.id}
                onPress={() => mutate([chapter])}
              />
            </Inline>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
});
