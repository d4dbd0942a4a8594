import { photoKeyOf, type FactKind } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";
import { Badge, Inline, Photo, Row, Stack, Text } from "#components/index.ts";
import type { IconName } from "#constants/icons.ts";
import { useErrorText, useFormat } from "#contexts/LocaleProvider.tsx";
import { usePhotoSource } from "#hooks/usePhotoSource.ts";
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
  const subject = [!isReading && t(`kinds.${fact.kind}`), label.productName];
  const context = [label.place?.areaName, label.authorName, format.dateTime(fact.at)];

  return (
    <Row
      leading={<Photo source={photo} icon={ICONS[fact.kind]} />}
      title={subject.filter(Boolean).join(" · ")}
      caption={context.filter(Boolean).join(" · ")}
      value={isReading ? format.temperature(fact.tempF) : undefined}
    >
      {state !== "waiting" && <Trouble item={item} state={state} />}
    </Row>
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
    <Stack gap={4} grow>
      <Inline>
        <Badge label={t(`states.${state}`)} tone={state === "refused" ? "danger" : "amber"} />
      </Inline>
      <Text variant="note">{why}</Text>
      {advice ? <Text variant="label">{advice}</Text> : null}
    </Stack>
  );
}
