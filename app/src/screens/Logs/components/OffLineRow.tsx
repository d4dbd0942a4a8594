import type { OffLineRecord } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Photo, Row } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { dotted, momentText, offLineReasonText } from "#services/reports/wording.ts";

export function OffLineRow({ record }: { record: OffLineRecord }): ReactNode {
  const { t } = useTranslation("logs");
  const format = useFormat();
  return (
    <Row
      leading={<Photo source={null} icon="food-off-outline" />}
      title={record.productNames.join(", ")}
      caption={dotted([offLineReasonText(record, format), record.authorName])}
      detail={momentText(record.at, record.date, format)}
    >
      <Badge label={t(`offLine.${record.scope}`)} />
    </Row>
  );
}
