import type { LoggedReading, SessionState } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Section } from "#components/index.ts";
import { OffLineRow, ReadingRow } from "#screens/Logs/index.ts";
import { OffLineSheet } from "#screens/Temping/index.ts";

type ItemsProps = { state: SessionState; readings: LoggedReading[]; editable: boolean };

export function Items({ state, readings, editable }: ItemsProps): ReactNode {
  const { t } = useTranslation("temping");
  const [takingOff, setTakingOff] = useState(false);
  const takeOff = { label: t("offLine.title"), onPress: () => setTakingOff(true) };
  const absent = state.items.flatMap(({ product, readings: taken, offLine }) =>
    offLine && taken.length === 0
      ? [{ ...offLine, key: product.id, productNames: [product.name] }]
      : [],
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
      {readings.length + absent.length > 0 && (
        <Section title={t("summary.items")}>
          {readings.map((reading) => (
            <ReadingRow key={reading.id} reading={reading} />
          ))}
          {absent.map((record) => (
            <OffLineRow key={record.key} record={record} />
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
