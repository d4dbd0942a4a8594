import type { LoggedReading } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Photo, Row } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { usePhotoSource } from "#hooks/usePhotoSource.ts";
import { marksOf, toneOf } from "#services/reports/marks.ts";
import { momentText } from "#services/reports/wording.ts";
import { MarkBadges } from "./MarkBadges.tsx";

type ReadingRowProps = {
  reading: LoggedReading;
  /** In place of who took it. */
  caption?: string;
  checkPhoto?: boolean;
};

export function ReadingRow({ reading, caption, checkPhoto }: ReadingRowProps): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const source = usePhotoSource(reading.photoKey);
  const marks = marksOf(reading, checkPhoto);
  return (
    <Row
      leading={
        reading.source === "manual" ? (
          <Photo source={source} icon="pencil-outline" tone="amber" />
        ) : (
          <Photo source={source} />
        )
      }
      title={reading.productName}
      caption={caption ?? reading.authorName}
      value={format.temperature(reading.tempF, reading.limits)}
      valueTone={toneOf(reading)}
      detail={momentText(reading.capturedAt, reading.date, format)}
      struck={reading.voided !== null}
      onPress={() => navigation.navigate("Reading", { readingId: reading.id })}
    >
      {marks.length > 0 && <MarkBadges marks={marks} />}
    </Row>
  );
}
