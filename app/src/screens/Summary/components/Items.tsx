import type { LoggedReading, SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row, Section, VerdictBadge } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { OffLineSheet, Thumbnail } from "#screens/Temping/index.ts";

type ItemsProps = { state: SessionState; readings: LoggedReading[]; editable: boolean };

export function Items({ state, readings, editable }: ItemsProps): ReactNode {
  const { t } = useTranslation("temping");
  const [takingOff, setTakingOff] = useState(false);
  const takeOff = { label: t("offLine.title"), onPress: () => setTakingOff(true) };
  const absent = state.items.flatMap(({ product, readings: taken, offLine }) =>
    offLine && taken.length === 0 ? [{ product, offLine }] : [],
  );

  return (
    <>
      {state.remaining.length > 0 && (
        <Section title={t("summary.notTemped")} action={editable ? takeOff : undefined}>
          {state.remaining.map(({ id, name }) => (
            <Row key={id} icon="thermometer" tone="amber" title={name} />
          ))}
        </Section>
      )}
      {readings.length > 0 && (
        <Section title={t("summary.items")}>
          {readings.map((reading) => (
            <ItemRow key={reading.id} reading={reading} />
          ))}
        </Section>
      )}
      {absent.length > 0 && (
        <Section title={t("offLine.list")}>
          {absent.map(({ product, offLine: { reason, note, scope, authorName } }) => (
            <Row
              key={product.id}
              icon="food-off-outline"
              tone="muted"
              title={product.name}
              caption={[
                note ?? t(`offLine.reasons.${reason}`),
                t(`offLine.scopes.${scope}`),
                authorName,
              ].join(" · ")}
            />
          ))}
        </Section>
      )}
      <OffLineSheet
        open={takingOff}
        state={state}
        ticked={[]}
        onClose={() => setTakingOff(false)}
      />
    </>
  );
}

function ItemRow({ reading }: { reading: LoggedReading }): ReactNode {
  const { t } = useTranslation("temping");
  const navigation = useNavigation();
  const format = useFormat();
  const { id, inRange, voided, refusal } = reading;
  return (
    <Row
      leading={<Thumbnail photoKey={reading.photoKey} />}
      title={reading.productName}
      value={format.temperature(reading.tempF, reading.limits)}
      valueTone={inRange ? "primary" : "danger"}
      detail={format.time(reading.capturedAt)}
      struck={Boolean(voided ?? refusal)}
      onPress={() => navigation.navigate("Reading", { readingId: id })}
    >
      <VerdictBadge inRange={inRange} />
      {reading.source === "manual" && <Badge tone="amber" label={t("result.manual")} />}
      {reading.awaitsApproval && <Badge tone="amber" label={t("result.awaitsApproval")} />}
      {voided && <Badge label={t("summary.voided")} />}
      {refusal && <Badge tone="danger" label={t("summary.refused")} />}
    </Row>
  );
}
