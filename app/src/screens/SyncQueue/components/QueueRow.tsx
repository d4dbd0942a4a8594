import { localDateOf, photoKeyOf, type FactKind } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";
import { Badge, Card, Divider, Inline, Photo, Row, Text } from "#components/index.ts";
import type { IconName } from "#constants/icons.ts";
import { useErrorText, useFormat } from "#contexts/LocaleProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { usePhotoSource } from "#hooks/usePhotoSource.ts";
import { dotted, momentText } from "#services/reports/wording.ts";
import type { QueueItem } from "#services/sync/sync.ts";

const ICONS: Record<FactKind, IconName> = {
  pairing: "bluetooth",
  start: "play-outline",
  reading: "thermometer",
  step: "checkbox-marked-outline",
  batch: "pot-steam-outline",
  discard: "trash-can-outline",
  off_line: "food-off-outline",
  submit: "send-outline",
  approval: "check",
  void: "cancel",
  sign_off: "draw",
};

export function QueueRow({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation("sync");
  const format = useFormat();
  const { fact, label, state } = item;
  const photo = usePhotoSource(photoKeyOf(fact));
  const isReading = fact.kind === "reading";
  const today = localDateOf(useNow(), format.timezone);

  return (
    <Card padding={0} gap={0}>
      <Row
        leading={<Photo source={photo} icon={ICONS[fact.kind]} />}
        title={dotted([!isReading && t(`kinds.${fact.kind}`), label.productName])}
        caption={dotted([label.place?.areaName, label.authorName])}
        value={isReading ? format.temperature(fact.tempF) : undefined}
        detail={momentText(fact.at, today, format)}
      />
      {state !== "waiting" && (
        <>
          <Divider />
          <Card gap={4}>
            <Trouble item={item} state={state} />
          </Card>
        </>
      )}
    </Card>
  );
}

type TroubleProps = { item: QueueItem; state: Exclude<QueueItem["state"], "waiting"> };

function Trouble({ item, state }: TroubleProps): ReactNode {
  const { t } = useTranslation("sync");
  const why = useErrorText()(item);
  if (item.reason === "follows_parked") return <Text variant="note">{why}</Text>;

  const advice = match([state, item.fact.kind] as const)
    .with(["refused", "reading"], () => t("advice.tempAgain"))
    .with(["refused", "submit"], () => t("advice.submitAgain"))
    .with(["refused", P._], () => t("advice.tellManager"))
    .with(["parked", P._], () => t("advice.parked"))
    .with(["held", P._], () => null)
    .exhaustive();
  return (
    <>
      <Inline>
        <Badge label={t(`states.${state}`)} tone={state === "refused" ? "danger" : "amber"} />
      </Inline>
      <Text variant="note">{why}</Text>
      {advice ? <Text variant="label">{advice}</Text> : null}
    </>
  );
}
